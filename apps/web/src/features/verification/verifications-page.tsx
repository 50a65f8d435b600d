import { formatAge } from "@sutura/domain/time";
import { VERIFICATION_STATUS_TAGS } from "@sutura/domain/verification";
import { getRouteApi } from "@tanstack/react-router";
import { Search, ShieldCheck } from "lucide-react";
import { useRef } from "react";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Select } from "@/components/ui/input";
import { PageHeader } from "@/components/ui/page-header";
import { SearchInput } from "@/components/ui/search-input";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { Tag } from "@/components/ui/tag";
import { UserRow } from "@/components/ui/user-name";
import {
  formatQueueSummary,
  QueueLayout,
} from "@/features/review-queue/queue-layout";
import { QUEUE_QUERY_OPTIONS } from "@/features/review-queue/queue-query-options";
import { useReviewQueue } from "@/features/review-queue/use-review-queue";
import { useShortcut } from "@/features/review-queue/use-shortcut";
import { api } from "@/lib/api/client";
import { useCurrentUser } from "@/lib/auth/current-user";
import { useUpdateFilters } from "@/lib/search-params";
import { ReviewPanel } from "./review-panel";
import {
  useVerificationSummary,
  type VerificationReview,
} from "./review-queries";

const route = getRouteApi("/_app/_shell/staff/verifications");

const STATUS_OPTIONS = (["pending", "verified", "rejected"] as const).map(
  (value) => ({
    value,
    label: VERIFICATION_STATUS_TAGS[value].label,
  })
);

const FLAG_OPTIONS = [
  { value: "duplicate", label: "Duplicate", tone: "destructive" },
  { value: "mismatch", label: "Mismatch", tone: "warning" },
  { value: "not_checked", label: "Not checked", tone: "muted" },
  { value: "resubmitted", label: "Resubmitted", tone: "info" },
  { value: "match", label: "Match", tone: "primary" },
] as const;

function ReviewRow({ request, applicant, flags }: VerificationReview) {
  const age = formatAge(
    request.reviewedAt ?? request.createdAt,
    useCurrentUser().timezone
  );
  const flagOption = FLAG_OPTIONS.find(({ value }) => value === flags[0]);
  return (
    <>
      <UserRow
        caption={`${request.countryName} · ${age}`}
        user={{ ...applicant, displayName: request.legalName }}
      />
      {flagOption ? <Tag tone={flagOption.tone}>{flagOption.label}</Tag> : null}
    </>
  );
}

function ReviewFilters() {
  const { q, flag } = route.useSearch();
  const updateFilters = useUpdateFilters();
  const searchRef = useRef<HTMLInputElement>(null);
  useShortcut("/", () => searchRef.current?.focus());

  return (
    <div className="flex gap-2">
      <SearchInput
        aria-keyshortcuts="/"
        className="min-w-0 flex-1"
        label="Name or number"
        onChange={(text) => updateFilters({ q: text, id: undefined })}
        // Leaving the field turns the shortcuts on again.
        onKeyDown={(event) =>
          event.key === "Enter" && event.currentTarget.blur()
        }
        placeholder="Search"
        ref={searchRef}
        value={q}
      />
      <Select
        aria-label="Flag"
        className="w-2/5 max-w-40"
        emptyLabel="Any flag"
        onChange={(value) => updateFilters({ flag: value, id: undefined })}
        options={FLAG_OPTIONS}
        value={flag}
      />
    </div>
  );
}

function EmptyQueue() {
  const { status = "pending", q, flag } = route.useSearch();
  const updateFilters = useUpdateFilters();

  if (q || flag) {
    return (
      <EmptyState
        icon={Search}
        message={`No ${status} request matches these filters.`}
        title="No results"
      >
        <Button
          onClick={() => updateFilters({ q: undefined, flag: undefined })}
          variant="secondary"
        >
          Clear filters
        </Button>
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={ShieldCheck}
      message={`Requests appear here once they are ${status === "pending" ? "submitted" : status}.`}
      title={`No ${status} requests`}
    />
  );
}

export function VerificationsPage() {
  const { id, ...filters } = route.useSearch();
  const updateFilters = useUpdateFilters();
  const summary = useVerificationSummary();
  const queue = useReviewQueue(
    api.useInfiniteQuery(
      "get",
      "/staff/verification-requests",
      { params: { query: filters } },
      QUEUE_QUERY_OPTIONS
    ),
    id
  );

  return (
    <QueueLayout
      emptyState={<EmptyQueue />}
      filters={<ReviewFilters />}
      header={
        <PageHeader
          overline={formatQueueSummary(
            "pending",
            summary?.pendingCount,
            summary?.oldestCreatedAt
          )}
          title="Verifications"
        >
          <SegmentedControl
            label="Status"
            onChange={(status) => updateFilters({ status, id: undefined })}
            options={STATUS_OPTIONS}
            value={filters.status ?? "pending"}
          />
        </PageHeader>
      }
      label="Requests"
      queue={queue}
      renderDetails={(requestId) => (
        <ReviewPanel
          listedReview={queue.selectedItem}
          onDecided={queue.selectAdjacentItem}
          requestId={requestId}
        />
      )}
      renderItem={(review) => <ReviewRow {...review} />}
    />
  );
}
