import { hasErrorCode } from "@sutura/api/api-error";
import { getErrorMessage } from "@sutura/domain/error-messages";
import type { ReactNode } from "react";
import { probeServer } from "@/lib/api/connectivity";
import { Button } from "./button";
import { EmptyState } from "./empty-state";

interface QueryStatus {
  error: unknown;
  isFetching: boolean;
  isPaused: boolean;
  refetch(): unknown;
}

/** Returns the query's data, unless the server has since withdrawn access to it. */
export function getAvailableData<Data>(query: {
  data: Data | undefined;
  error: unknown;
}): Data | undefined {
  return hasErrorCode(query.error, "not_found", "forbidden")
    ? undefined
    : query.data;
}

interface QueryFallbackProps {
  query: QueryStatus;
  skeleton: ReactNode;
}

/** What a screen shows while its query has no data: not found, offline, an error or the skeleton. */
export function QueryFallback({ query, skeleton }: QueryFallbackProps) {
  if (hasErrorCode(query.error, "not_found", "forbidden", "invalid_request")) {
    return (
      <EmptyState
        icon="eye-off"
        message="It may have been removed, or you may not have access to it."
        title="This isn’t available"
        tone="muted"
      />
    );
  }
  if (query.isPaused) {
    return (
      <EmptyState
        icon="wifi-off"
        message="This will load when your connection returns."
        title="You’re offline"
        tone="warning"
      >
        <Button label="Retry" onPress={probeServer} variant="secondary" />
      </EmptyState>
    );
  }
  if (query.error && !query.isFetching) {
    return (
      <EmptyState
        icon="alert-circle"
        message={getErrorMessage(query.error)}
        title="This didn’t load"
        tone="destructive"
      >
        <Button label="Retry" onPress={query.refetch} variant="secondary" />
      </EmptyState>
    );
  }
  return skeleton;
}
