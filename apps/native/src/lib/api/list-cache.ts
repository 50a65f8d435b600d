import type { paths } from "@sutura/api/schema.gen";
import type { QueryFilters } from "@tanstack/react-query";
import { listPageItems, type PagedData, updatePageItems } from "./pagination";
import { queryClient } from "./query-client";

/** Looks the record up in the infinite queries that match listFilter. */
export function findListedRecord<Item extends { id: string }>(
  listFilter: QueryFilters,
  recordId: string
): Item | undefined {
  return queryClient
    .getQueriesData<PagedData<Item>>(listFilter)
    .flatMap(([, data]) => listPageItems(data))
    .find(({ id }) => id === recordId);
}

/** Applies updateItems to the pages of each infinite query that matches listFilter and holds the record. */
export function updateListsWithRecord<Item extends { id: string }>(
  listFilter: QueryFilters,
  recordId: string,
  updateItems: (items: Item[]) => Item[]
): void {
  for (const [queryKey, data] of queryClient.getQueriesData<PagedData<Item>>(
    listFilter
  )) {
    // setQueryData marks a query as fresh, so the other lists are not written.
    if (listPageItems(data).some(({ id }) => id === recordId)) {
      // A request for the next page would write back the pages from before this change.
      if (queryClient.getQueryState(queryKey)?.fetchMeta?.fetchMore) {
        queryClient.cancelQueries({ queryKey, exact: true });
      }
      queryClient.setQueryData(queryKey, updatePageItems(data, updateItems));
    }
  }
}

/** Replaces the record in every infinite query of these list routes that holds it. */
export function replaceListedRecord<Item extends { id: string }>(
  routePaths: readonly (keyof paths)[],
  record: Item
): void {
  for (const path of routePaths) {
    updateListsWithRecord<Item>(
      { queryKey: ["get", path] },
      record.id,
      (items) => items.map((item) => (item.id === record.id ? record : item))
    );
  }
}
