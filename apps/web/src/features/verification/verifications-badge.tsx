import { CountBadge } from "@/components/ui/tag";

export function VerificationsBadge() {
  return <CountBadge count={undefined} />;
}
