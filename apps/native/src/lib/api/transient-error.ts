import { hasErrorCode } from "@sutura/api/api-error";

/** Whether the same request can succeed later. Any other error is a refusal that the user has to resolve. */
export function isTransientError(error: unknown): boolean {
  return hasErrorCode(
    error,
    "network_error",
    "service_unavailable",
    "storage_unavailable",
    "internal_error",
    "rate_limited",
    "invalid_token"
  );
}
