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

/** Replaces the record in every infinite query of these list routes that holds it. */
export function replaceListedRecord<Item extends { id: string }>(
  routePaths: readonly (keyof paths)[],
  record: Item
): void {
  for (const path of routePaths) {
    queryClient.setQueriesData<PagedData<Item>>(
      { queryKey: ["get", path] },
      (data) =>
        updatePageItems(data, (items) =>
          items.map((item) => (item.id === record.id ? record : item))
        )
    );
  }
}
