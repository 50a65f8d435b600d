import type { paths } from "@sutura/api/schema.gen";
import { queryClient } from "@/lib/api/query-client";

const pendingPaths = new Set<keyof paths>();

/**
 * Refetches a route after an event. A running request may predate the event, so another one follows it.
 * A burst of events therefore costs two requests.
 */
export async function refetchRoute(path: keyof paths): Promise<void> {
  if (pendingPaths.has(path)) {
    return;
  }
  const queryKey = ["get", path];
  pendingPaths.add(path);
  await queryClient.refetchQueries(
    { queryKey, fetchStatus: "fetching" },
    { cancelRefetch: false }
  );
  pendingPaths.delete(path);
  await queryClient.invalidateQueries({ queryKey });
}
