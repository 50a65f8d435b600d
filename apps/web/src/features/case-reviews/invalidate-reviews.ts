import { queryClient } from "@/lib/api/query-client";

/** A review shows in the case, its lists, the sidebar, the overview and the reports, so every query is stale. */
export function invalidateReviews(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: ["get"] });
}
