import { SHORT_QUERY_HINT, toSearchQuery } from "@sutura/domain/search";
import { useState } from "react";
import { QueryFallback } from "@/components/ui/query-fallback";
import { SearchInput } from "@/components/ui/search-input";
import { RowsSkeleton } from "@/components/ui/skeleton";
import { api } from "@/lib/api/client";
import { useCurrentUser } from "@/lib/auth/current-user";
import { UserList, type UserListProps } from "./user-list";

/** Finds verified Providers by name, other than the current user. */
export function ProviderSearch({
  renderAction,
}: Pick<UserListProps, "renderAction">) {
  const currentUser = useCurrentUser();
  const [searchText, setSearchText] = useState<string>();
  const searchQuery = toSearchQuery(searchText ?? "");
  const usersQuery = api.useQuery(
    "get",
    "/search/users",
    { params: { query: { q: searchQuery, isVerifiedOnly: true } } },
    { enabled: searchQuery !== "" }
  );

  return (
    <div className="flex flex-col gap-1">
      <SearchInput
        label="Search verified Providers"
        onChange={setSearchText}
        value={searchText}
      />
      <div className="-mx-1 mt-1 h-52 overflow-y-auto px-1">
        {searchQuery && !usersQuery.data ? (
          <QueryFallback
            query={usersQuery}
            skeleton={<RowsSkeleton rowCount={3} />}
          />
        ) : (
          <UserList
            emptyMessage={
              searchQuery
                ? "No verified Provider has that name."
                : SHORT_QUERY_HINT
            }
            label="Search results"
            renderAction={renderAction}
            users={
              usersQuery.data?.items.filter(
                ({ id }) => id !== currentUser.id
              ) ?? []
            }
          />
        )}
      </div>
    </div>
  );
}
