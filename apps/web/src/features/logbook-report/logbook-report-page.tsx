import { getRouteApi } from "@tanstack/react-router";
import { Printer } from "lucide-react";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { PageHeader } from "@/components/ui/page-header";
import { QueryFallback } from "@/components/ui/query-fallback";
import { resolveDateSelection } from "@/features/cases/date-range";
import { DateRangePicker } from "@/features/cases/date-range-picker";
import { EmptyPeriod } from "@/features/cases/empty-period";
import { ExportMenu } from "@/features/cases/export-menu";
import { EmptyLogbook } from "@/features/cases/new-case-actions";
import { useToday } from "@/features/cases/use-today";
import { api } from "@/lib/api/client";
import { ReportDocument } from "./report-document";

const route = getRouteApi("/_app/_shell/_provider/reports");

export function LogbookReportPage() {
  const { period, range } = resolveDateSelection(
    route.useSearch(),
    "all_time",
    useToday()
  );
  const reportQuery = api.useQuery("get", "/logbook/report", {
    params: { query: range },
  });
  const report = reportQuery.data;
  const EmptyReport = period === "all_time" ? EmptyLogbook : EmptyPeriod;

  return (
    <>
      <PageHeader overline="Your logbook" title="Reports">
        <DateRangePicker period={period} range={range} />
        <ExportMenu filters={range} />
        <Button
          disabled={!report?.rows.length}
          icon={Printer}
          onClick={() => window.print()}
        >
          Print or save as PDF
        </Button>
      </PageHeader>
      <Card className="print:contents">
        {report ? null : <QueryFallback query={reportQuery} />}
        {report?.rows.length === 0 ? <EmptyReport /> : null}
        {report?.rows.length ? (
          <ReportDocument range={range} report={report} />
        ) : null}
      </Card>
    </>
  );
}
