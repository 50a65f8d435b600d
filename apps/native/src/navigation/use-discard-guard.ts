import {
  CommonActions,
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from "@react-navigation/native";
import { useRef } from "react";
import { confirmAction } from "@/components/ui/dialog";

/** Asks before a changed form is left. After a save, leaveScreen leaves without asking. */
export function useDiscardGuard(hasChanges: boolean) {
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

  function leaveScreen(action: NavigationAction = CommonActions.goBack()) {
    isReleased.current = true;
    // A slow save can finish after the user has left. The action would then remove the screen that they are on.
    if (navigation.isFocused()) {
      navigation.dispatch(action);
    }
  }

  return { leaveScreen };
}
