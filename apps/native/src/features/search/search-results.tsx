import { Card } from "@/components/ui/card";
import { PaginatedList } from "@/components/ui/paginated-list";
import { CardRowSkeletons } from "@/components/ui/skeleton";
import { UserRow } from "@/components/ui/user-row";
import { GroupCard } from "@/features/groups/group-card";
import { OrganizationCard } from "@/features/organizations/organization-card";
import { api } from "@/lib/api/client";
import { NoResults } from "./no-results";
import { useSearchOptions } from "./use-search-options";

interface ResultsProps {
  searchQuery: string;
}

const LIST_STATES = {
  emptyState: <NoResults />,
  skeleton: <CardRowSkeletons />,
};

function buildSearchRequest(searchQuery: string) {
  return { params: { query: { q: searchQuery } } };
}

export function UserResults({ searchQuery }: ResultsProps) {
  const usersQuery = api.useInfiniteQuery(
    "get",
    "/search/users",
    buildSearchRequest(searchQuery),
    useSearchOptions(searchQuery)
  );
  return (
    <PaginatedList
      query={usersQuery}
      renderItem={(user) => (
        <Card className="px-3 py-1">
          <UserRow user={user} />
        </Card>
      )}
      {...LIST_STATES}
    />
  );
}

export function GroupResults({ searchQuery }: ResultsProps) {
  const groupsQuery = api.useInfiniteQuery(
    "get",
    "/search/groups",
    buildSearchRequest(searchQuery),
    useSearchOptions(searchQuery)
  );
  return (
    <PaginatedList
      query={groupsQuery}
      renderItem={(group) => <GroupCard group={group} />}
      {...LIST_STATES}
    />
  );
}

export function OrganizationResults({ searchQuery }: ResultsProps) {
  const organizationsQuery = api.useInfiniteQuery(
    "get",
    "/search/organizations",
    buildSearchRequest(searchQuery),
    useSearchOptions(searchQuery)
  );
  return (
    <PaginatedList
      query={organizationsQuery}
      renderItem={(organization) => (
        <OrganizationCard organization={organization} />
      )}
      {...LIST_STATES}
    />
  );
}
