import { confirmAction } from "@/components/ui/dialog";
import { createUserStore } from "@/lib/storage/user-stores";
import { useServices } from "@/services/app-services";
import { requestPushPermission } from "./push-permission";

const PROMPT_TEXTS = {
  messages: {
    title: "Know when they reply",
    message:
      "Sutura can notify you of new messages. A notification shows who wrote, never what they wrote.",
  },
  reminders: {
    title: "Get a reminder",
    message:
      "Sutura can remind you 15 minutes before a session starts. A reminder never shows its title or procedure.",
  },
};

const usePromptStore = createUserStore({
  name: "push-prompt",
  initialState: { hasPrompted: false },
});

/** Returns a function that explains push and then asks for the permission, once per sign-in at most. */
export function usePushPermissionPrompt() {
  const { push } = useServices();

  return async function promptForPush(
    purpose: keyof typeof PROMPT_TEXTS
  ): Promise<void> {
    if (usePromptStore.getState().hasPrompted) {
      return;
    }
    usePromptStore.setState({ hasPrompted: true });
    if ((await push.getPermission()) !== "undetermined") {
      return;
    }
    const isConfirmed = await confirmAction({
      ...PROMPT_TEXTS[purpose],
      icon: "bell",
      confirmLabel: "Turn on notifications",
      cancelLabel: "Not now",
    });
    if (isConfirmed) {
      await requestPushPermission(push);
    }
  };
}
