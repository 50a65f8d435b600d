import { keepPreviousData } from "@tanstack/react-query";
import { millisecondsInMinute } from "date-fns/constants";
import { useIsOnline } from "@/lib/api/connectivity";
import { PAGINATION_OPTIONS } from "@/lib/api/pagination";

/** The options of `api.useInfiniteQuery` for a search route. */
export function useSearchOptions(searchQuery: string) {
  const isOnline = useIsOnline();
  return {
    ...PAGINATION_OPTIONS,
    enabled: searchQuery !== "",
    gcTime: millisecondsInMinute,
    // Offline, the previous results would stay on screen as if they matched the new text.
    placeholderData: isOnline ? keepPreviousData : undefined,
  };
}
