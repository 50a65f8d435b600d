import { FlashList } from "@shopify/flash-list";
import type { Schemas } from "@sutura/api/types";
import { SHORT_QUERY_HINT } from "@sutura/domain/search";
import type { ReactElement } from "react";
import { Divider } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { ListHeading } from "@/components/ui/list-heading";
import { QueryFallback } from "@/components/ui/query-fallback";
import { RowSkeletons } from "@/components/ui/skeleton";
import { api } from "@/lib/api/client";
import { PAGINATION_OPTIONS } from "@/lib/api/pagination";
import { useCurrentUser } from "@/lib/auth/current-user";
import { NoResults } from "./no-results";
import { useSearchOptions } from "./use-search-options";

export interface UserFilter {
  /** The current user is always excluded. */
  excludedUserIds?: readonly string[];
  isVerifiedOnly?: boolean;
}

interface UserOptionListProps extends UserFilter {
  renderOption: (user: Schemas["UserSummary"]) => ReactElement;
  searchQuery: string;
}

/** The matches of searchQuery, or the people whom the current user follows while it is empty. */
export function UserOptionList({
  searchQuery,
  renderOption,
  excludedUserIds = [],
  isVerifiedOnly = false,
}: UserOptionListProps) {
  const currentUserId = useCurrentUser().id;
  const matchesQuery = api.useInfiniteQuery(
    "get",
    "/search/users",
    { params: { query: { q: searchQuery, isVerifiedOnly } } },
    useSearchOptions(searchQuery)
  );
  const followeesQuery = api.useInfiniteQuery(
    "get",
    "/users/{user_id}/following",
    { params: { path: { user_id: currentUserId } } },
    PAGINATION_OPTIONS
  );
  const usersQuery = searchQuery ? matchesQuery : followeesQuery;
  const hiddenUserIds = new Set([currentUserId, ...excludedUserIds]);
  const users = usersQuery.data?.pages
    .flatMap((page) => page.items)
    .filter(
      (user) =>
        !hiddenUserIds.has(user.id) && (user.isVerified || !isVerifiedOnly)
    );
  const emptyState = searchQuery ? (
    <NoResults />
  ) : (
    <EmptyState
      icon="users"
      message={SHORT_QUERY_HINT}
      title="Find a colleague"
    />
  );

  return (
    <FlashList
      data={users}
      ItemSeparatorComponent={Divider}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      keyExtractor={(user) => user.id}
      ListEmptyComponent={
        users ? (
          emptyState
        ) : (
          <QueryFallback query={usersQuery} skeleton={<RowSkeletons />} />
        )
      }
      ListHeaderComponent={
        users?.length && !searchQuery ? (
          <ListHeading className="pt-2 pb-1">People you follow</ListHeading>
        ) : null
      }
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={() => {
        if (usersQuery.hasNextPage) {
          usersQuery.fetchNextPage({ cancelRefetch: false });
        }
      }}
      renderItem={({ item }) => renderOption(item)}
    />
  );
}
