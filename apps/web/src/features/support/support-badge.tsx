import { CountBadge } from "@/components/ui/tag";

export function SupportBadge() {
  return <CountBadge count={undefined} />;
}
