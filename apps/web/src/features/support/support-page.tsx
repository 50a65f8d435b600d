import { TICKET_STATUS_TAGS, TICKET_TYPE_LABELS } from "@sutura/domain/support";
import { formatAge } from "@sutura/domain/time";
import { getRouteApi } from "@tanstack/react-router";
import { LifeBuoy } from "lucide-react";
import { EmptyState } from "@/components/ui/empty-state";
import { buildOptions, Select } from "@/components/ui/input";
import { PageHeader } from "@/components/ui/page-header";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { UserRow } from "@/components/ui/user-name";
import {
  formatQueueSummary,
  QueueLayout,
} from "@/features/review-queue/queue-layout";
import { QUEUE_QUERY_OPTIONS } from "@/features/review-queue/queue-query-options";
import { useReviewQueue } from "@/features/review-queue/use-review-queue";
import { api } from "@/lib/api/client";
import { useCurrentUser } from "@/lib/auth/current-user";
import { useUpdateFilters } from "@/lib/search-params";
import { TicketPanel } from "./ticket-panel";
import { type StaffTicket, useTicketSummary } from "./ticket-queries";
import { useReplyDrafts } from "./use-reply-drafts";

const route = getRouteApi("/_app/_shell/staff/support");

const STATUS_OPTIONS = (["open", "answered", "closed"] as const).map(
  (value) => ({
    value,
    label: TICKET_STATUS_TAGS[value].label,
  })
);

function TicketRow({ ticket }: { ticket: StaffTicket }) {
  const { timezone } = useCurrentUser();
  return (
    <>
      <UserRow caption={ticket.message} user={ticket.user} />
      <span className="flex shrink-0 flex-col items-end text-muted-foreground text-xs leading-5">
        <span className="font-medium text-accent-text">
          {TICKET_TYPE_LABELS[ticket.type]}
        </span>
        {formatAge(ticket.statusChangedAt, timezone)}
      </span>
    </>
  );
}

export function SupportPage() {
  const { id, status = "open", type } = route.useSearch();
  const updateFilters = useUpdateFilters();
  const summary = useTicketSummary();
  const { draftsByTicketId, setDraft } = useReplyDrafts();
  const queue = useReviewQueue(
    api.useInfiniteQuery(
      "get",
      "/staff/support-tickets",
      { params: { query: { status, type } } },
      QUEUE_QUERY_OPTIONS
    ),
    id
  );

  return (
    <QueueLayout
      emptyState={
        <EmptyState
          icon={LifeBuoy}
          message={
            type
              ? "Choose another type to see the rest."
              : "Members write to us from the Support Center in the app."
          }
          title={`No ${status} tickets`}
        />
      }
      filters={
        <Select
          aria-label="Type"
          emptyLabel="All types"
          onChange={(value) => updateFilters({ type: value, id: undefined })}
          options={buildOptions(TICKET_TYPE_LABELS)}
          value={type}
        />
      }
      header={
        <PageHeader
          overline={formatQueueSummary(
            "open",
            summary?.openCount,
            summary?.oldestOpenedAt
          )}
          title="Support"
        >
          <SegmentedControl
            label="Status"
            onChange={(value) =>
              updateFilters({ status: value, id: undefined })
            }
            options={STATUS_OPTIONS}
            value={status}
          />
        </PageHeader>
      }
      label="Tickets"
      queue={queue}
      renderDetails={(ticketId) => (
        <TicketPanel
          draft={draftsByTicketId[ticketId]}
          listedTicket={queue.selectedItem}
          onDraftChange={(draft) => setDraft(ticketId, draft)}
          onStatusChange={queue.selectAdjacentItem}
          ticketId={ticketId}
        />
      )}
      renderItem={(ticket) => <TicketRow ticket={ticket} />}
    />
  );
}
