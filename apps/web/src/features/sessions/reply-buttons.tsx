import type { Schemas } from "@sutura/api/types";
import { Button } from "@/components/ui/button";
import { confirmAction } from "@/components/ui/confirm";
import { api } from "@/lib/api/client";
import { invalidateRoutes } from "@/lib/api/query-client";

interface ReplyButtonsProps {
  session: Schemas["SessionSummary"];
}

export function ReplyButtons({ session }: ReplyButtonsProps) {
  const replyMutation = api.useMutation(
    "put",
    "/sessions/{session_id}/response",
    {
      onSettled: () => invalidateRoutes("/sessions/upcoming"),
    }
  );
  const pendingResponse =
    replyMutation.isPending && replyMutation.variables.body.response;

  function sendReply(body: Schemas["SessionReplyRequest"]) {
    replyMutation.mutate({
      params: { path: { session_id: session.id } },
      body,
    });
  }

  async function declineInvitation() {
    const isConfirmed = await confirmAction({
      title: "Decline this invitation?",
      message: `“${session.title}” will leave this list.`,
      confirmLabel: "Decline",
      isDestructive: true,
    });
    if (isConfirmed) {
      sendReply({ response: "declined" });
    }
  }

  return (
    <fieldset className="flex gap-2" disabled={replyMutation.isPending}>
      <Button
        aria-label={`Decline ${session.title}`}
        isLoading={pendingResponse === "declined"}
        onClick={declineInvitation}
        variant="secondary"
      >
        Decline
      </Button>
      <Button
        aria-label={`Accept ${session.title}`}
        isLoading={pendingResponse === "accepted"}
        onClick={() => sendReply({ response: "accepted" })}
      >
        Accept
      </Button>
    </fieldset>
  );
}
