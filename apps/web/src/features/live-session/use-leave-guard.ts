import {
  END_SESSION_CONFIRMATION,
  END_SESSION_FAILURE,
  LEAVE_CONFIRMATION,
} from "@sutura/live-session/labels";
import { useBlocker, useNavigate } from "@tanstack/react-router";
import { toast } from "sonner";
import { confirmAction } from "@/components/ui/confirm";
import { api } from "@/lib/api/client";
import { invalidateRoutes } from "@/lib/api/query-client";

/** Asks before any navigation leaves the call, and returns the Leave button's action. */
export function useLeaveGuard(sessionId: string, isHost: boolean): () => void {
  const navigate = useNavigate();
  const { mutate: endSession } = api.useMutation(
    "post",
    "/sessions/{session_id}/end",
    {
      onSuccess: () => invalidateRoutes("/sessions/upcoming"),
      onError: () => toast.error(END_SESSION_FAILURE),
      meta: { hasInlineError: true },
    }
  );

  useBlocker({
    async shouldBlockFn({ next }) {
      if (next.fullPath === "/sign-in") {
        return false;
      }
      const confirmation = isHost
        ? END_SESSION_CONFIRMATION
        : LEAVE_CONFIRMATION;
      const isConfirmed = await confirmAction({
        ...confirmation,
        cancelLabel: "Stay",
        isDestructive: true,
      });
      if (isConfirmed && isHost) {
        endSession({ params: { path: { session_id: sessionId } } });
      }
      return !isConfirmed;
    },
  });

  return () => navigate({ to: "/sessions" });
}
