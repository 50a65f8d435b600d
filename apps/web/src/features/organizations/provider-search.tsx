import type { Schemas } from "@sutura/api/types";
import { SHORT_QUERY_HINT, toSearchQuery } from "@sutura/domain/search";
import { type ReactNode, useState } from "react";
import { QueryFallback } from "@/components/ui/query-fallback";
import { SearchInput } from "@/components/ui/search-input";
import { RowsSkeleton } from "@/components/ui/skeleton";
import { UserRow } from "@/components/ui/user-name";
import { api } from "@/lib/api/client";

type User = Schemas["UserSummary"];

interface UserListProps {
  emptyMessage: string;
  label: string;
  renderAction: (user: User) => ReactNode;
  users: User[];
}

export function UserList({
  label,
  users,
  emptyMessage,
  renderAction,
}: UserListProps) {
  if (users.length === 0) {
    return (
      <p className="py-2 text-caption text-muted-foreground" role="status">
        {emptyMessage}
      </p>
    );
  }
  return (
    <ul aria-label={label} className="divide-y">
      {users.map((user) => (
        <li
          className="flex items-center justify-between gap-3 py-2"
          key={user.id}
        >
          <UserRow caption={user.headline} user={user} />
          {renderAction(user)}
        </li>
      ))}
    </ul>
  );
}

/** Finds verified Providers by name. */
export function ProviderSearch({
  renderAction,
}: Pick<UserListProps, "renderAction">) {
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
      <div className="h-52 overflow-y-auto px-1">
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
            users={usersQuery.data?.items ?? []}
          />
        )}
      </div>
    </div>
  );
}
