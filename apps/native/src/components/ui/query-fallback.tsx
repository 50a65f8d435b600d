import { hasErrorCode } from "@sutura/api/api-error";
import { getErrorMessage } from "@sutura/domain/error-messages";
import type { Tone } from "@sutura/theme/tones";
import type { ReactNode } from "react";
import { probeServer } from "@/lib/api/connectivity";
import { Button } from "./button";
import { EmptyState } from "./empty-state";
import type { IconName } from "./icon";
import { Notice } from "./notice";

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

interface QueryFailure {
  icon: IconName;
  message: string;
  onRetry?: () => void;
  title: string;
  tone: Tone;
}

/** Says why a query has no data, or returns null while it is loading. */
export function getQueryFailure(query: QueryStatus): QueryFailure | null {
  if (hasErrorCode(query.error, "not_found", "forbidden", "invalid_request")) {
    return {
      icon: "eye-off",
      title: "This isn’t available",
      message: "It may have been removed, or you may not have access to it.",
      tone: "muted",
    };
  }
  if (query.isPaused) {
    return {
      icon: "wifi-off",
      title: "You’re offline",
      message: "This will load when your connection returns.",
      tone: "warning",
      onRetry: probeServer,
    };
  }
  if (query.error && !query.isFetching) {
    return {
      icon: "alert-circle",
      title: "This didn’t load",
      message: getErrorMessage(query.error),
      tone: "destructive",
      onRetry: query.refetch,
    };
  }
  return null;
}

interface QueryFallbackProps {
  /** Shows a failure as a notice, where there is no room for more. */
  isCompact?: boolean;
  query: QueryStatus;
  skeleton: ReactNode;
}

/** What a screen shows while its query has no data: not found, offline, an error or the skeleton. */
export function QueryFallback({
  query,
  skeleton,
  isCompact = false,
}: QueryFallbackProps) {
  const failure = getQueryFailure(query);
  if (!failure) {
    return skeleton;
  }
  const { onRetry, ...appearance } = failure;
  const action = onRetry && { label: "Retry", onPress: onRetry };

  return isCompact ? (
    <Notice
      action={action}
      icon={failure.icon}
      message={`${failure.title}.`}
      tone={failure.tone}
    />
  ) : (
    <EmptyState {...appearance}>
      {action ? <Button variant="secondary" {...action} /> : null}
    </EmptyState>
  );
}
