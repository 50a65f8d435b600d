import { useNavigation, usePreventRemove } from "@react-navigation/native";
import {
  END_SESSION_CONFIRMATION,
  END_SESSION_FAILURE,
  LEAVE_CONFIRMATION,
} from "@sutura/live-session/labels";
import { confirmAction } from "@/components/ui/dialog";
import { showToast } from "@/components/ui/toast";
import {
  buildSessionParams,
  invalidateSession,
} from "@/features/surgical-sessions/session-queries";
import { api } from "@/lib/api/client";

/** Asks before any navigation leaves the call. The host's confirmation ends the session. */
export function useLeaveGuard(sessionId: string, isHost: boolean): void {
  const navigation = useNavigation();
  const endMutation = api.useMutation("post", "/sessions/{session_id}/end", {
    meta: { hasInlineError: true },
    onSuccess: () => invalidateSession(sessionId),
    onError: () => showToast(END_SESSION_FAILURE, "destructive"),
  });

  usePreventRemove(true, async ({ data }) => {
    const isConfirmed = await confirmAction({
      ...(isHost ? END_SESSION_CONFIRMATION : LEAVE_CONFIRMATION),
      icon: "phone-off",
      cancelLabel: "Stay",
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    if (isHost) {
      endMutation.mutate({ params: buildSessionParams(sessionId) });
    }
    navigation.dispatch(data.action);
  });
}
