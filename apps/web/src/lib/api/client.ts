import { createAuthorizer } from "@sutura/api/authorizer";
import { createApiClient } from "@sutura/api/client";
import createQueryHooks from "openapi-react-query";
import {
  endSession,
  refreshSession,
  useAuthStore,
} from "@/lib/auth/auth-session";
import { CLIENT_OPTIONS } from "./public-client";

export const TRANSFER_TIMEOUT_MS = 300_000;

export const authorize = createAuthorizer({
  getSession: () => useAuthStore.getState().session,
  refreshSession,
  endSession: (error) =>
    endSession(error.code === "account_suspended" ? "suspended" : "expired"),
});

/** For calls inside a function: `await readData(apiClient.GET("/me"))`. */
export const apiClient = createApiClient({ ...CLIENT_OPTIONS, authorize });

/** For uploads and downloads, which need a longer timeout. */
export const transferClient = createApiClient({
  ...CLIENT_OPTIONS,
  timeoutMs: TRANSFER_TIMEOUT_MS,
  authorize,
});

/** For components: `api.useQuery("get", "/me")`. Query keys are [method, path, init]. */
export const api = createQueryHooks(apiClient);
