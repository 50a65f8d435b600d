import { createApiClient } from "@sutura/api/client";
import { onlineManager } from "@tanstack/react-query";

export const CLIENT_OPTIONS = {
  origin: window.location.origin,
  timeoutMs: 20_000,
  onReachabilityChange: (isReachable: boolean) =>
    onlineManager.setOnline(isReachable),
};

export const publicClient = createApiClient(CLIENT_OPTIONS);
