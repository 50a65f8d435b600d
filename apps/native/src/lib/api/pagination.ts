import type { Page } from "@sutura/api/types";
import type { InfiniteData } from "@tanstack/react-query";

export type PagedData<Item> = InfiniteData<Page<Item>, unknown>;

/** The options of `api.useInfiniteQuery` for any list route. */
export const PAGINATION_OPTIONS = {
  initialPageParam: null,
  getNextPageParam: (page: { nextCursor: string | null }) => page.nextCursor,
};

export function listPageItems<Item>(data: PagedData<Item> | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}

export function updatePageItems<Item>(
  data: PagedData<Item> | undefined,
  updateItems: (items: Item[], pageIndex: number) => Item[]
): PagedData<Item> | undefined {
  return (
    data && {
      ...data,
      pages: data.pages.map((page, index) => ({
        ...page,
        items: updateItems(page.items, index),
      })),
    }
  );
}
