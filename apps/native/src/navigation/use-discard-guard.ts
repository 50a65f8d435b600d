import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { confirmAction } from "@/components/ui/dialog";

/** Asks before a changed form is left. Call the returned function after a save, before navigating away. */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const navigation = useNavigation();
  const isReleased = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const canLeave =
      isReleased.current ||
      (await confirmAction({
        icon: "edit-3",
        title: "Discard your changes?",
        message: "What you’ve entered here hasn’t been saved.",
        confirmLabel: "Discard",
        cancelLabel: "Keep editing",
        isDestructive: true,
      }));
    if (canLeave) {
      navigation.dispatch(data.action);
    }
  });

  return function releaseGuard() {
    isReleased.current = true;
  };
}
