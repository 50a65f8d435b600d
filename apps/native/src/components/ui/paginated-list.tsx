import { useScrollToTop } from "@react-navigation/native";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import {
  type ReactElement,
  type ReactNode,
  type RefObject,
  useMemo,
  useRef,
  useState,
} from "react";
import { RefreshControl, View } from "react-native";
import { probeServer, useIsOnline } from "@/lib/api/connectivity";
import { listPageItems, type PagedData } from "@/lib/api/pagination";
import { invalidateRoutes } from "@/lib/api/query-client";
import { usePalette } from "@/lib/theme/theme-scope";
import { useBottomClearance } from "@/navigation/use-bottom-clearance";
import { Button } from "./button";
import { Divider } from "./card";
import { FLOATING_BUTTON_CLEARANCE } from "./floating-button";
import { ErrorNotice, OfflineNotice } from "./notice";
import {
  getAvailableData,
  getQueryFailure,
  QueryFallback,
} from "./query-fallback";

function Gap() {
  return <View className="h-3" />;
}

const SEPARATORS = { gap: Gap, divider: Divider };

interface PaginatedListProps<Item> {
  /** Precedes the notices, so that it stays attached to the top bar. */
  cover?: ReactNode;
  emptyState: ReactNode;
  hasFloatingButton?: boolean;
  /** Moves a failure above the header, which would otherwise push it off a small screen. */
  hasTallHeader?: boolean;
  header?: ReactNode;
  listRef?: RefObject<FlashListRef<Item> | null>;
  /** Refetches what the header shows, on pull to refresh. */
  onRefresh?: () => unknown;
  query: UseInfiniteQueryResult<PagedData<Item>, unknown>;
  renderItem: (item: Item) => ReactElement;
  separator?: keyof typeof SEPARATORS;
  skeleton: ReactNode;
}

/** A virtualized list with its loading, empty, error, offline, refresh and next-page states. */
export function PaginatedList<Item extends { id: string }>({
  query,
  renderItem,
  cover,
  header,
  emptyState,
  skeleton,
  onRefresh,
  listRef,
  separator = "gap",
  hasFloatingButton = false,
  hasTallHeader = false,
}: PaginatedListProps<Item>) {
  const palette = usePalette();
  const isOnline = useIsOnline();
  const paddingBottom =
    useBottomClearance() + (hasFloatingButton ? FLOATING_BUTTON_CLEARANCE : 0);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const data = getAvailableData(query);
  const items = useMemo(() => listPageItems(data), [data]);
  const hasFailureNotice =
    hasTallHeader && !data && getQueryFailure(query) !== null;
  const ownListRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef ?? ownListRef);

  async function refreshList() {
    setIsRefreshing(true);
    // The current user is refetched too, so that one pull shows a new verification status.
    await (isOnline
      ? Promise.all([query.refetch(), onRefresh?.(), invalidateRoutes("/me")])
      : probeServer());
    setIsRefreshing(false);
  }

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchNextPageError) {
      query.fetchNextPage({ cancelRefetch: false });
    }
  }

  return (
    <FlashList
      contentContainerStyle={{
        paddingHorizontal: 16,
        paddingTop: 4,
        paddingBottom,
      }}
      data={items}
      ItemSeparatorComponent={SEPARATORS[separator]}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      keyExtractor={(item) => item.id}
      ListEmptyComponent={
        hasFailureNotice ? null : (
          <View>
            {data ? (
              emptyState
            ) : (
              <QueryFallback query={query} skeleton={skeleton} />
            )}
          </View>
        )
      }
      ListFooterComponent={
        query.hasNextPage && isOnline ? (
          <View className="pt-3">
            <Button
              isLoading={query.isFetchingNextPage}
              label={
                query.isFetchNextPageError
                  ? "Couldn’t load more. Retry"
                  : "Show more"
              }
              onPress={query.fetchNextPage}
              variant="link"
            />
          </View>
        ) : null
      }
      ListHeaderComponent={
        <View className="gap-3">
          {cover}
          {hasFailureNotice ? (
            <QueryFallback isCompact query={query} skeleton={null} />
          ) : null}
          {data ? <OfflineNotice /> : null}
          {data && isOnline && query.isRefetchError ? (
            <ErrorNotice error={query.error} />
          ) : null}
          {header}
          {/* Adds one gap above the first row, and only when something precedes it. */}
          <View />
        </View>
      }
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      ref={listRef ?? ownListRef}
      refreshControl={
        <RefreshControl
          colors={[palette.primary]}
          onRefresh={refreshList}
          progressBackgroundColor={palette.card}
          refreshing={isRefreshing && isOnline}
          tintColor={palette.primary}
        />
      }
      renderItem={({ item }) => renderItem(item)}
    />
  );
}
