import type { StaticScreenProps } from "@react-navigation/native";
import { EmptyState } from "@/components/ui/empty-state";
import { PaginatedList } from "@/components/ui/paginated-list";
import { Screen } from "@/components/ui/screen";
import { RowSkeletons } from "@/components/ui/skeleton";
import { TopBar } from "@/components/ui/top-bar";
import { UserRow } from "@/components/ui/user-row";
import { api } from "@/lib/api/client";
import { PAGINATION_OPTIONS } from "@/lib/api/pagination";

const LIST_TEXTS = {
  followers: {
    title: "Followers",
    emptyMessage: "People who follow this profile will appear here.",
  },
  following: {
    title: "Following",
    emptyMessage: "People whom this profile follows will appear here.",
  },
};

interface FollowListProps {
  listName: keyof typeof LIST_TEXTS;
  userId: string;
}

function FollowList({ listName, userId }: FollowListProps) {
  const usersQuery = api.useInfiniteQuery(
    "get",
    `/users/{user_id}/${listName}`,
    { params: { path: { user_id: userId } } },
    PAGINATION_OPTIONS
  );
  return (
    <Screen>
      <TopBar title={LIST_TEXTS[listName].title} />
      <PaginatedList
        emptyState={
          <EmptyState
            icon="users"
            message={LIST_TEXTS[listName].emptyMessage}
            title="Nobody yet"
          />
        }
        query={usersQuery}
        renderItem={(user) => <UserRow user={user} />}
        separator="divider"
        skeleton={<RowSkeletons />}
      />
    </Screen>
  );
}

export function FollowersScreen({
  route,
}: StaticScreenProps<{ userId: string }>) {
  return <FollowList listName="followers" userId={route.params.userId} />;
}

export function FollowingScreen({
  route,
}: StaticScreenProps<{ userId: string }>) {
  return <FollowList listName="following" userId={route.params.userId} />;
}
