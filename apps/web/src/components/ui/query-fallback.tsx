import { hasErrorCode } from "@sutura/api/api-error";
import { getErrorMessage } from "@sutura/domain/error-messages";
import { CircleAlert, EyeOff, WifiOff } from "lucide-react";
import type { ReactNode } from "react";
import { Button } from "./button";
import { EmptyState } from "./empty-state";
import { RowsSkeleton } from "./skeleton";

interface ErrorStateProps {
  error: unknown;
  onRetry: () => unknown;
}

export function ErrorState({ error, onRetry }: ErrorStateProps) {
  if (hasErrorCode(error, "not_found", "forbidden")) {
    return (
      <EmptyState
        icon={EyeOff}
        message="It may have been removed, or you may not have access to it."
        title="This isn’t available"
        tone="muted"
      />
    );
  }
  const isOffline = hasErrorCode(error, "network_error");
  return (
    <EmptyState
      icon={isOffline ? WifiOff : CircleAlert}
      message={getErrorMessage(error)}
      title="This didn’t load"
      tone={isOffline ? "warning" : "destructive"}
    >
      <Button onClick={() => onRetry()} variant="secondary">
        Retry
      </Button>
    </EmptyState>
  );
}

export interface QueryStatus {
  error: unknown;
  isFetching: boolean;
  refetch(): unknown;
}

interface QueryFallbackProps {
  query: QueryStatus;
  skeleton?: ReactNode;
}

/** What a page shows while its query has no data: the error or the skeleton. */
export function QueryFallback({
  query,
  skeleton = <RowsSkeleton />,
}: QueryFallbackProps) {
  return query.error && !query.isFetching ? (
    <ErrorState error={query.error} onRetry={query.refetch} />
  ) : (
    skeleton
  );
}
