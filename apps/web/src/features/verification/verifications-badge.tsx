import { CountBadge } from "@/components/ui/tag";
import { useVerificationSummary } from "./review-queries";

export function VerificationsBadge() {
  return <CountBadge count={useVerificationSummary()?.pendingCount} />;
}
