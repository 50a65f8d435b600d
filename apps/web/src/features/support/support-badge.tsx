import { CountBadge } from "@/components/ui/tag";
import { useTicketSummary } from "./ticket-queries";

export function SupportBadge() {
  return <CountBadge count={useTicketSummary()?.openCount} />;
}
