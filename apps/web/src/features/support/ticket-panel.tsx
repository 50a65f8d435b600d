import { TICKET_STATUS_TAGS, TICKET_TYPE_LABELS } from "@sutura/domain/support";
import { QueryFallback } from "@/components/ui/query-fallback";
import { Tag } from "@/components/ui/tag";
import { UserName } from "@/components/ui/user-name";
import { QUEUE_POLLING_OPTIONS } from "@/features/review-queue/queue-query-options";
import { api } from "@/lib/api/client";
import type { StaffTicket } from "./ticket-queries";
import {
  TicketReplyForm,
  type TicketReplyFormProps,
} from "./ticket-reply-form";
import { TicketThread } from "./ticket-thread";

interface TicketPanelProps extends Omit<TicketReplyFormProps, "ticket"> {
  listedTicket: StaffTicket | undefined;
  ticketId: string;
}

export function TicketPanel({
  ticketId,
  listedTicket,
  ...formProps
}: TicketPanelProps) {
  const ticketQuery = api.useQuery(
    "get",
    "/staff/support-tickets/{ticket_id}",
    { params: { path: { ticket_id: ticketId } } },
    { ...QUEUE_POLLING_OPTIONS, initialData: listedTicket, staleTime: 0 }
  );
  const ticket = ticketQuery.data;

  if (!ticket) {
    return <QueryFallback query={ticketQuery} />;
  }
  const statusTag = TICKET_STATUS_TAGS[ticket.status];
  return (
    <>
      <header className="flex items-start justify-between gap-4 border-b pb-3">
        <div className="min-w-0">
          <h2 className="font-serif text-section">
            <UserName user={ticket.user} />
          </h2>
          <p className="wrap-anywhere text-caption text-muted-foreground">
            {TICKET_TYPE_LABELS[ticket.type]} · {ticket.userEmail}
          </p>
        </div>
        <Tag tone={statusTag.tone}>{statusTag.label}</Tag>
      </header>
      <TicketThread ticket={ticket} />
      <TicketReplyForm ticket={ticket} {...formProps} />
    </>
  );
}
