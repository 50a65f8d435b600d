import { REPORT_TARGET_NAMES } from "@sutura/domain/reports";
import { formatNumber } from "@sutura/domain/text";
import { formatAge } from "@sutura/domain/time";
import { getRouteApi } from "@tanstack/react-router";
import { Flag } from "lucide-react";
import { EmptyState } from "@/components/ui/empty-state";
import { buildOptions, Select } from "@/components/ui/input";
import { PageHeader } from "@/components/ui/page-header";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { UserRow } from "@/components/ui/user-name";
import { QueueLayout } from "@/features/review-queue/queue-layout";
import { QUEUE_QUERY_OPTIONS } from "@/features/review-queue/queue-query-options";
import { useReviewQueue } from "@/features/review-queue/use-review-queue";
import { api } from "@/lib/api/client";
import { useCurrentUser } from "@/lib/auth/current-user";
import { useUpdateFilters } from "@/lib/search-params";
import { ReportDetail } from "./report-detail";
import {
  REASON_OPTIONS,
  type Report,
  useOpenReportCount,
} from "./report-queries";
import { DecisionTag, ReasonTag } from "./report-tags";

const route = getRouteApi("/_app/_shell/staff/reports");

const STATUS_OPTIONS = buildOptions({ open: "Open", decided: "Decided" });

function ReportRow({ report }: { report: Report }) {
  const { timezone } = useCurrentUser();
  return (
    <>
      <UserRow
        caption={
          <>
            <span className="capitalize">
              {REPORT_TARGET_NAMES[report.targetType]}
            </span>
            {` · ${formatAge(report.decidedAt ?? report.createdAt, timezone)}`}
          </>
        }
        user={report.author}
      />
      {report.decision ? (
        <DecisionTag decision={report.decision} />
      ) : (
        <ReasonTag reason={report.reason} />
      )}
    </>
  );
}

export function ReportQueuePage() {
  const { id, status = "open", reason } = route.useSearch();
  const updateFilters = useUpdateFilters();
  const openCount = useOpenReportCount();
  const queue = useReviewQueue(
    api.useInfiniteQuery(
      "get",
      "/staff/reports",
      { params: { query: { status, reason } } },
      QUEUE_QUERY_OPTIONS
    ),
    id
  );

  // A decision also closes the other reports of its target.
  function selectNextTarget(decidedReport: Report) {
    const isStillOpen = (report: Report) =>
      report.targetId !== decidedReport.targetId;
    const laterReports = queue.items.slice(
      queue.items.findIndex((report) => report.id === id) + 1
    );
    queue.selectItem(
      laterReports.find(isStillOpen) ?? queue.items.find(isStillOpen)
    );
  }

  return (
    <QueueLayout
      emptyState={
        <EmptyState
          icon={Flag}
          message={
            reason
              ? "Choose another reason to see the rest."
              : "Members can report posts, comments, messages, profiles and groups."
          }
          title={`No ${status} reports`}
        />
      }
      filters={
        <Select
          aria-label="Reason"
          emptyLabel="All reasons"
          onChange={(value) => updateFilters({ reason: value, id: undefined })}
          options={REASON_OPTIONS}
          value={reason}
        />
      }
      header={
        <PageHeader
          overline={
            openCount && status === "open"
              ? `${formatNumber(openCount)} open · patient identifiers first`
              : "Staff console"
          }
          title="Reports"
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
      label="Reports"
      queue={queue}
      renderDetails={(reportId) => (
        <ReportDetail onDecided={selectNextTarget} reportId={reportId} />
      )}
      renderItem={(report) => <ReportRow report={report} />}
    />
  );
}
