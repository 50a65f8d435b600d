import { CountBadge } from "@/components/ui/tag";
import { api } from "@/lib/api/client";

export function ReviewsBadge() {
  const { data } = api.useQuery("get", "/case-reviews/pending-count");
  return <CountBadge count={data?.count} />;
}
