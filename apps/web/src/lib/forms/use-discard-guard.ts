import { useBlocker } from "@tanstack/react-router";
import { confirmAction } from "@/components/ui/confirm";

export function confirmDiscard(
  message = "What you entered here hasn’t been saved."
): Promise<boolean> {
  return confirmAction({
    title: "Discard your changes?",
    message,
    confirmLabel: "Discard",
    cancelLabel: "Keep editing",
    isDestructive: true,
  });
}

/** Closes a form's dialog on navigation, asking first when isDirty. Returns the same action for its buttons. */
export function useDiscardGuard(
  isDirty: boolean,
  onClose: () => void
): () => Promise<boolean> {
  async function requestClose() {
    const canClose = !isDirty || (await confirmDiscard());
    if (canClose) {
      onClose();
    }
    return canClose;
  }

  useBlocker({
    shouldBlockFn: async () => !(await requestClose()),
    enableBeforeUnload: isDirty,
  });

  return requestClose;
}
