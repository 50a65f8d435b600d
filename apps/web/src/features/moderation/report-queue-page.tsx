import { formatNumber } from "@sutura/domain/text";
import { getRouteApi, Navigate } from "@tanstack/react-router";
import { Flag } from "lucide-react";
import { Card } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { buildOptions } from "@/components/ui/input";
import { PageHeader } from "@/components/ui/page-header";
import { Pagination } from "@/components/ui/pagination";
import { QueryFallback } from "@/components/ui/query-fallback";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { api } from "@/lib/api/client";
import { useUpdateFilters } from "@/lib/search-params";
import { ReportDetail } from "./report-detail";
import { ReportList } from "./report-list";
import { type Report, useOpenReportCount } from "./report-queries";

const route = getRouteApi("/_app/_shell/staff/reports");

const STATUS_OPTIONS = buildOptions({ open: "Open", decided: "Decided" });
const EMPTY_STATE_TEXTS = {
  open: {
    title: "No open reports",
    message:
      "What members report appears here, with patient identifiers first.",
  },
  decided: {
    title: "No decisions yet",
    message: "Reports move here once a reviewer has decided on them.",
  },
};

export function ReportQueuePage() {
  const { status = "open", cursor, reportId } = route.useSearch();
  const navigate = route.useNavigate();
  const updateFilters = useUpdateFilters();
  const openCount = useOpenReportCount();
  const reportsQuery = api.useQuery("get", "/staff/reports", {
    params: { query: { status, cursor } },
  });
  const reports = reportsQuery.data?.items ?? [];
  const [firstReport] = reports;

  function selectNextReport(decidedReport: Report) {
    const nextReport = reports
      .slice(reports.findIndex(({ id }) => id === decidedReport.id) + 1)
      .find(({ targetId }) => targetId !== decidedReport.targetId);
    navigate({
      search: { status, cursor, reportId: nextReport?.id },
      replace: true,
      state: true,
    });
  }

  return (
    <div className="flex flex-col gap-4 lg:h-[calc(100dvh-3rem)]">
      {/* The selection is fixed in the URL, so that a new urgent report never replaces the one being read. */}
      {!reportId && firstReport && !reportsQuery.isFetching ? (
        <Navigate
          replace
          search={{ status, cursor, reportId: firstReport.id }}
          state
          to="/staff/reports"
        />
      ) : null}
      <PageHeader
        overline={
          openCount
            ? `${formatNumber(openCount)} open · patient identifiers first`
            : "Staff console"
        }
        title="Reports"
      >
        <SegmentedControl
          label="Status"
          onChange={(nextStatus) =>
            updateFilters({ status: nextStatus, reportId: undefined })
          }
          options={STATUS_OPTIONS}
          value={status}
        />
      </PageHeader>
      <div className="flex min-h-0 flex-1 gap-4 max-lg:flex-col">
        <Card className="flex flex-2 flex-col p-2.5 max-lg:not-only:max-h-80">
          {reportsQuery.data ? null : <QueryFallback query={reportsQuery} />}
          {reportsQuery.data && !firstReport ? (
            <EmptyState icon={Flag} {...EMPTY_STATE_TEXTS[status]} />
          ) : null}
          {firstReport ? <ReportList reports={reports} /> : null}
          <Pagination nextCursor={reportsQuery.data?.nextCursor} />
        </Card>
        {reportId ? (
          <Card
            aria-label="Selected report"
            className="flex flex-3 flex-col gap-4"
          >
            <ReportDetail
              key={reportId}
              onDecided={selectNextReport}
              reportId={reportId}
            />
          </Card>
        ) : null}
      </div>
    </div>
  );
}
