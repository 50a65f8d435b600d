import { createApiClient } from "@sutura/api/client";
import { onlineManager } from "@tanstack/react-query";
import { API_ORIGIN } from "@/lib/env";

export const CLIENT_OPTIONS = {
  origin: API_ORIGIN,
  timeoutMs: 20_000,
  onReachabilityChange: (isReachable: boolean) =>
    onlineManager.setOnline(isReachable),
};

/** The client of the routes that take no access token. */
export const publicClient = createApiClient(CLIENT_OPTIONS);
