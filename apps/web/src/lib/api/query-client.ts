import { hasErrorCode } from "@sutura/api/api-error";
import type { paths } from "@sutura/api/schema.gen";
import { MutationCache, QueryClient } from "@tanstack/react-query";
import { showErrorToast } from "@/components/ui/toast";

declare module "@tanstack/react-query" {
  interface Register {
    mutationMeta: {
      /** The page shows the error itself, so no toast does. */
      hasInlineError?: boolean;
    };
  }
}

export const queryClient = new QueryClient({
  // The web app has no outbox: a request without a network fails instead of pausing.
  defaultOptions: {
    queries: {
      networkMode: "always",
      refetchOnReconnect: true,
      staleTime: 10_000,
      retry: (failureCount, error) =>
        failureCount === 0 &&
        hasErrorCode(error, "network_error", "service_unavailable"),
    },
    mutations: { networkMode: "always" },
  },
  mutationCache: new MutationCache({
    onError: (error, _variables, _result, { meta }) =>
      meta?.hasInlineError ? undefined : showErrorToast(error),
  }),
});

/** Refetches every query of these routes, whatever its parameters. */
export function invalidateRoutes(...routePaths: (keyof paths)[]) {
  return queryClient.invalidateQueries({
    predicate: ({ queryKey }) =>
      routePaths.some((path) => path === queryKey[1]),
  });
}
