import { CountBadge } from "@/components/ui/tag";

export function ReportsBadge() {
  return <CountBadge count={undefined} />;
}
