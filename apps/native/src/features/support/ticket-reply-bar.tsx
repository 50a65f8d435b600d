import { readData } from "@sutura/api/client";
import { FIELD_LIMITS } from "@sutura/api/limits.gen";
import { useMutation } from "@tanstack/react-query";
import { MessageBar } from "@/components/ui/message-bar";
import { type Draft, useDraft } from "@/features/drafts/use-draft";
import { submitCheckedTexts } from "@/features/patient-identifiers/submit-checked-texts";
import { apiClient } from "@/lib/api/client";
import { useIsOnline } from "@/lib/api/connectivity";
import { cacheTicket } from "./ticket-queries";

export function TicketReplyBar({ ticketId }: { ticketId: string }) {
  const isOnline = useIsOnline();
  const { draft, setText, discardDraft } = useDraft(`ticket-reply:${ticketId}`);
  const reply = useMutation({
    mutationFn: ({ text, clientId }: Draft) =>
      submitCheckedTexts({
        texts: { text },
        submitVerb: "send",
        submit: (fields) =>
          readData(
            apiClient.POST("/support-tickets/{ticket_id}/replies", {
              params: { path: { ticket_id: ticketId } },
              body: { ...fields, clientId },
            })
          ),
      }),
    onSuccess(ticket, sentDraft) {
      if (!ticket) {
        return;
      }
      cacheTicket(ticket);
      // Text that was typed while the request ran stays in the field.
      if (sentDraft.clientId === draft.clientId) {
        discardDraft();
      }
    },
  });

  return (
    <MessageBar
      characterLimit={FIELD_LIMITS.TicketReplyRequest.text.maxLength}
      isSendDisabled={!(isOnline && draft.text.trim()) || reply.isPending}
      label="Write a reply"
      onChange={setText}
      onSend={() => reply.mutate(draft)}
      text={draft.text}
    />
  );
}
