import { createApiClient } from "@sutura/api/client";

export const CLIENT_OPTIONS = {
  origin: window.location.origin,
  timeoutMs: 20_000,
};

export const publicClient = createApiClient(CLIENT_OPTIONS);
