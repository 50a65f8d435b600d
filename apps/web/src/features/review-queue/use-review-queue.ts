import type { Page } from "@sutura/api/types";
import type {
  InfiniteData,
  UseInfiniteQueryResult,
} from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";
import { useUpdateFilters } from "@/lib/search-params";
import { useShortcut } from "./use-shortcut";

const PREFETCH_ITEM_COUNT = 10;
// The URL can name an item that has left the queue, so the search for it must end.
const MAX_SEARCHED_ITEM_COUNT = 200;

export type ReviewQueue<Item extends { id: string }> = ReturnType<
  typeof useReviewQueue<Item>
>;

/** Keeps the selected item in the URL's id parameter, and moves it with J and K. */
export function useReviewQueue<Item extends { id: string }>(
  query: UseInfiniteQueryResult<InfiniteData<Page<Item>>, unknown>,
  selectedId: string | undefined
) {
  const updateFilters = useUpdateFilters();
  const items = query.data?.pages.flatMap((page) => page.items) ?? [];
  const selectedIndex = items.findIndex(({ id }) => id === selectedId);
  const selectedItem = items[selectedIndex];
  const nextItem = items[selectedIndex + 1];
  const previousItem = items[selectedIndex - 1];
  const selectItem = (item: Item | undefined) =>
    updateFilters({ id: item?.id });

  // The first item is selected by its id too, so that a refetch cannot replace what the reviewer is reading.
  const needsSelection =
    !(selectedId || query.isPlaceholderData) && items.length > 0;
  const selectFirstItem = useEffectEvent(() => selectItem(items[0]));
  useEffect(() => {
    if (needsSelection) {
      selectFirstItem();
    }
  }, [needsSelection]);

  const { hasNextPage, isFetching, isError, fetchNextPage } = query;
  const needsMoreItems = selectedItem
    ? items.length - selectedIndex <= PREFETCH_ITEM_COUNT
    : Boolean(selectedId) && items.length < MAX_SEARCHED_ITEM_COUNT;
  const needsNextPage =
    needsMoreItems && hasNextPage && !(isFetching || isError);
  useEffect(() => {
    if (needsNextPage) {
      fetchNextPage();
    }
  }, [needsNextPage, fetchNextPage]);

  useShortcut("j", () => nextItem && selectItem(nextItem));
  useShortcut("k", () => previousItem && selectItem(previousItem));

  return {
    query,
    items,
    selectedId,
    selectedItem,
    selectItem,
    selectAdjacentItem: () => selectItem(nextItem ?? previousItem),
  };
}
