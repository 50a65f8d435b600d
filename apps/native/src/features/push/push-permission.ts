import { queryOptions } from "@tanstack/react-query";
import { queryClient } from "@/lib/api/query-client";
import type { PushService } from "@/services/push-service";

/** Always stale, so that it is read again when the user returns from the system settings. */
export function getPushPermissionQueryOptions(push: PushService) {
  return queryOptions({
    queryKey: ["push", "permission"],
    queryFn: () => push.getPermission(),
    networkMode: "always",
    staleTime: 0,
  });
}

export async function requestPushPermission(push: PushService): Promise<void> {
  queryClient.setQueryData(
    getPushPermissionQueryOptions(push).queryKey,
    await push.requestPermission()
  );
}
