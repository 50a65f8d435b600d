import { readData } from "@sutura/api/client";
import type { operations } from "@sutura/api/schema.gen";
import type { Schemas } from "@sutura/api/types";
import { getInstant, getWallClock } from "@sutura/domain/time";
import { useInfiniteQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { api, apiClient } from "@/lib/api/client";
import { PAGINATION_OPTIONS } from "@/lib/api/pagination";
import { queryClient } from "@/lib/api/query-client";
import { useCurrentUser } from "@/lib/auth/current-user";
import { useToday } from "@/lib/hooks/use-today";
import { getMonthStart } from "./month-dates";

const MONTH_PAGE_SIZE = 100;

interface PageContext {
  pageParam: string | null;
}

export function fetchCalendarPage(
  query: operations["list_calendar_entries"]["parameters"]["query"]
) {
  return readData(apiClient.GET("/calendar", { params: { query } }));
}

export function getEventQueryOptions(eventId: string) {
  return api.queryOptions("get", "/calendar/events/{event_id}", {
    params: { path: { event_id: eventId } },
  });
}

export function cacheEvent(event: Schemas["CalendarEventResponse"]): void {
  queryClient.setQueryData(getEventQueryOptions(event.id).queryKey, event);
}

function getDayStart(date: string, timeZone: string): string {
  return getInstant({ date, time: "00:00" }, timeZone).toISOString();
}

/** Lists entries from today on. The key has no date, so that yesterday's cache still shows offline. */
export function useAgendaQuery() {
  const { timezone } = useCurrentUser();
  return useInfiniteQuery({
    ...PAGINATION_OPTIONS,
    queryKey: ["get", "/calendar", { timezone }],
    queryFn: ({ pageParam }: PageContext) =>
      fetchCalendarPage({
        cursor: pageParam,
        endsAfter: getDayStart(
          getWallClock(new Date(), timezone).date,
          timezone
        ),
      }),
    meta: { isPersisted: true },
  });
}

/** Loads the whole month of selectedDate. The pages hold that date's entries, and entryDates the month's dates. */
export function useMonthQuery(selectedDate: string) {
  const { timezone } = useCurrentUser();
  const monthStart = getMonthStart(selectedDate);
  const isCurrentMonth = monthStart === getMonthStart(useToday());
  const getEntryDate = (entry: { startAt: string }) =>
    getWallClock(entry.startAt, timezone).date;

  const query = useInfiniteQuery({
    ...PAGINATION_OPTIONS,
    queryKey: ["get", "/calendar", { timezone, monthStart }],
    queryFn: ({ pageParam }: PageContext) =>
      fetchCalendarPage({
        cursor: pageParam,
        limit: MONTH_PAGE_SIZE,
        endsAfter: getDayStart(monthStart, timezone),
        startsBefore: getDayStart(getMonthStart(monthStart, 1), timezone),
      }),
    select: ({ pages, pageParams }) => ({
      pageParams,
      pages: pages.map((page) => ({
        ...page,
        items: page.items.filter(
          (entry) => getEntryDate(entry) === selectedDate
        ),
      })),
      entryDates: pages.flatMap((page) => page.items.map(getEntryDate)),
    }),
    meta: { isPersisted: isCurrentMonth },
  });

  const { fetchNextPage } = query;
  const canFetchNextPage =
    query.hasNextPage && query.fetchStatus === "idle" && !query.isError;
  const nextCursor = canFetchNextPage
    ? query.data?.pages.at(-1)?.nextCursor
    : null;
  useEffect(() => {
    if (nextCursor) {
      fetchNextPage({ cancelRefetch: false });
    }
  }, [nextCursor, fetchNextPage]);

  return query;
}
