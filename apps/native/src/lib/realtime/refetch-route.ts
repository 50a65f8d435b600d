import type { paths } from "@sutura/api/schema.gen";
import { queryClient } from "@/lib/api/query-client";

const waitingPaths = new Set<keyof paths>();

/**
 * Refetches a route after an event. A running request may predate the event, so another one follows it.
 * A burst of events therefore costs two requests.
 */
export async function refetchRoute(path: keyof paths): Promise<void> {
  if (waitingPaths.has(path)) {
    return;
  }
  const queryKey = ["get", path];
  waitingPaths.add(path);
  await queryClient.refetchQueries(
    { queryKey, fetchStatus: "fetching" },
    { cancelRefetch: false }
  );
  waitingPaths.delete(path);
  await queryClient.invalidateQueries({ queryKey });
}
