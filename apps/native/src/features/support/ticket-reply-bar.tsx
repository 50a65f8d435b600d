import { readData } from "@sutura/api/client";
import { FIELD_LIMITS } from "@sutura/api/limits.gen";
import { CheckedMessageBar } from "@/features/patient-identifiers/checked-message-bar";
import { apiClient } from "@/lib/api/client";
import { cacheTicket } from "./ticket-queries";

export function TicketReplyBar({ ticketId }: { ticketId: string }) {
  return (
    <CheckedMessageBar
      characterLimit={FIELD_LIMITS.TicketReplyRequest.text.maxLength}
      draftKey={`ticket-reply:${ticketId}`}
      label="Write a reply"
      onSent={cacheTicket}
      submit={(body) =>
        readData(
          apiClient.POST("/support-tickets/{ticket_id}/replies", {
            params: { path: { ticket_id: ticketId } },
            body,
          })
        )
      }
    />
  );
}
