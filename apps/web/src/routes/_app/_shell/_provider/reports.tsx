import { createFileRoute } from "@tanstack/react-router";
import { dateRangeSearchSchema } from "@/features/cases/search-schemas";
import { LogbookReportPage } from "@/features/logbook-report/logbook-report-page";

export const Route = createFileRoute("/_app/_shell/_provider/reports")({
  validateSearch: dateRangeSearchSchema,
  component: LogbookReportPage,
});
