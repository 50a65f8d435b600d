import { CountBadge } from "@/components/ui/tag";

export function ReviewsBadge() {
  return <CountBadge count={undefined} />;
}
