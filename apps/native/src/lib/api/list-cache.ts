import type { paths } from "@sutura/api/schema.gen";
import { type PagedData, updatePageItems } from "./pagination";
import { queryClient } from "./query-client";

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
