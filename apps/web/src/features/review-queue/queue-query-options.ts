import { keepPreviousData } from "@tanstack/react-query";

export const QUEUE_POLLING_OPTIONS = { refetchInterval: 60_000 };

/** The options of `api.useInfiniteQuery` for a queue. */
export const QUEUE_QUERY_OPTIONS = {
  ...QUEUE_POLLING_OPTIONS,
  initialPageParam: null,
  getNextPageParam: (page: { nextCursor: string | null }) => page.nextCursor,
  placeholderData: keepPreviousData,
  // The cached list of another filter could start with an item that has since left it.
  gcTime: 0,
};
