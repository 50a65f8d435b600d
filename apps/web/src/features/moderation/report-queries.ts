import type { Schemas } from "@sutura/api/types";
import { REPORT_REASON_LABELS } from "@sutura/domain/reports";
import { buildOptions } from "@/components/ui/input";
import { QUEUE_POLLING_OPTIONS } from "@/features/review-queue/queue-query-options";
import { api } from "@/lib/api/client";

export type Report = Schemas["ReportSummary"];

export const REASON_OPTIONS = buildOptions(REPORT_REASON_LABELS);

export function useOpenReportCount(): number | undefined {
  return api.useQuery(
    "get",
    "/staff/reports/count",
    undefined,
    QUEUE_POLLING_OPTIONS
  ).data?.openCount;
}
