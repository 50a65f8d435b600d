import { hasErrorCode } from "@sutura/api/api-error";
import type {
  MutationCacheNotifyEvent,
  QueryCacheNotifyEvent,
} from "@tanstack/react-query";
import { useEffect } from "react";
import { invalidateRoutes, queryClient } from "@/lib/api/query-client";
import { showVerificationPrompt } from "./verification-prompt";

function handleCacheEvent(
  event: QueryCacheNotifyEvent | MutationCacheNotifyEvent
): void {
  if (
    event.type === "updated" &&
    event.action.type === "error" &&
    hasErrorCode(event.action.error, "verification_required")
  ) {
    invalidateRoutes("/me");
    showVerificationPrompt();
  }
}

/** Shows the verification prompt when any query or mutation gets the 403 of a provider route. */
export function usePromptOnRefusal(): void {
  useEffect(() => queryClient.getQueryCache().subscribe(handleCacheEvent), []);
  useEffect(
    () => queryClient.getMutationCache().subscribe(handleCacheEvent),
    []
  );
}
