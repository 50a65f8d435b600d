import type { Schemas } from "@sutura/api/types";
import { millisecondsInMinute } from "date-fns/constants";
import { api } from "@/lib/api/client";

export type Report = Schemas["ReportSummary"];

export function useOpenReportCount(): number | undefined {
  return api.useQuery("get", "/staff/reports/count", undefined, {
    refetchInterval: millisecondsInMinute,
  }).data?.openCount;
}
