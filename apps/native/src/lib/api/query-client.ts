import { hasErrorCode } from "@sutura/api/api-error";
import type { paths } from "@sutura/api/schema.gen";
import { MutationCache, QueryClient } from "@tanstack/react-query";
import { millisecondsInDay } from "date-fns/constants";
import { showErrorToast } from "@/components/ui/toast";

declare module "@tanstack/react-query" {
  interface Register {
    mutationMeta: {
      /** The screen shows the error itself, so no toast does. */ hasInlineError?: boolean;
    };
    queryMeta: {
      /** Keep the first page on the device, for reading offline. */ isPersisted?: boolean;
    };
  }
}

const MAX_RETRY_COUNT = 2;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 10_000,
      gcTime: millisecondsInDay,
      retry: (failureCount, error) =>
        failureCount < MAX_RETRY_COUNT &&
        hasErrorCode(error, "network_error", "service_unavailable"),
    },
    // A mutation fails at once when offline, instead of running later without the user.
    mutations: { networkMode: "always" },
  },
  mutationCache: new MutationCache({
    onError(error, _variables, _result, mutation) {
      const opensPrompt = hasErrorCode(error, "verification_required");
      if (!(mutation.meta?.hasInlineError || opensPrompt)) {
        showErrorToast(error);
      }
    },
  }),
});

/** Refetches every query of these routes, whatever its parameters. */
export async function invalidateRoutes(
  ...routePaths: (keyof paths)[]
): Promise<void> {
  await Promise.all(
    routePaths.map((path) =>
      queryClient.invalidateQueries({ queryKey: ["get", path] })
    )
  );
}
