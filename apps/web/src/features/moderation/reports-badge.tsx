import { CountBadge } from "@/components/ui/tag";
import { useOpenReportCount } from "./report-queries";

export function ReportsBadge() {
  return <CountBadge count={useOpenReportCount()} />;
}
