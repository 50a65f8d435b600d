import { getRouteApi, Link } from "@tanstack/react-router";
import { Card, CardHeader } from "@/components/ui/card";
import { DataTable } from "@/components/ui/data-table";
import { PageHeader } from "@/components/ui/page-header";
import { QueryFallback } from "@/components/ui/query-fallback";
import { CASE_COLUMNS } from "@/features/cases/case-columns";
import { CasePanel } from "@/features/cases/case-panel";
import {
  type DateSelection,
  resolveDateSelection,
} from "@/features/cases/date-range";
import { DateRangePicker } from "@/features/cases/date-range-picker";
import { ExportMenu } from "@/features/cases/export-menu";
import { EmptyLogbook, NewCaseButton } from "@/features/cases/new-case-actions";
import { useToday } from "@/features/cases/use-today";
import { api } from "@/lib/api/client";
import { OverviewSkeleton, OverviewStatistics } from "./overview-statistics";

const RECENT_CASE_COUNT = 5;

const route = getRouteApi("/_app/_shell/_provider/");

function StatisticsSection({ range }: DateSelection) {
  const overviewQuery = api.useQuery("get", "/logbook/overview", {
    params: { query: range },
  });
  return overviewQuery.data ? (
    <OverviewStatistics overview={overviewQuery.data} range={range} />
  ) : (
    <QueryFallback query={overviewQuery} skeleton={<OverviewSkeleton />} />
  );
}

export function OverviewPage() {
  const search = route.useSearch();
  const dateSelection = resolveDateSelection(
    search,
    "last_12_months",
    useToday()
  );
  const recentCasesQuery = api.useQuery("get", "/cases", {
    params: { query: { limit: RECENT_CASE_COUNT } },
  });
  const isLogbookEmpty = recentCasesQuery.data?.totalCount === 0;

  return (
    <>
      <PageHeader overline="Your logbook" title="Overview">
        {isLogbookEmpty ? null : (
          <>
            <DateRangePicker {...dateSelection} />
            <ExportMenu filters={dateSelection.range} />
          </>
        )}
        <NewCaseButton />
      </PageHeader>
      {isLogbookEmpty ? (
        <Card>
          <EmptyLogbook />
        </Card>
      ) : (
        <>
          {/* One error message is enough when both requests fail. */}
          {recentCasesQuery.isLoadingError ? null : (
            <StatisticsSection range={dateSelection.range} />
          )}
          <DataTable
            columns={CASE_COLUMNS}
            emptyState={null}
            hasPagination={false}
            header={
              <CardHeader className="mb-0 px-3 pt-1.5" title="Recent cases">
                <Link
                  className="rounded-md font-medium text-accent-text hover:underline"
                  to="/cases"
                >
                  View all
                </Link>
              </CardHeader>
            }
            label="Recent cases"
            query={recentCasesQuery}
          />
        </>
      )}
      {search.caseId ? <CasePanel caseId={search.caseId} /> : null}
    </>
  );
}
