import type { Schemas } from "@sutura/api/types";
import { formatDate } from "@sutura/domain/time";
import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { ListRow } from "@/components/ui/list-row";
import { Notice } from "@/components/ui/notice";
import { PaginatedList } from "@/components/ui/paginated-list";
import { Screen } from "@/components/ui/screen";
import { RowSkeletons } from "@/components/ui/skeleton";
import { TopBar } from "@/components/ui/top-bar";
import { UserName } from "@/components/ui/user-name";
import { api } from "@/lib/api/client";
import { PAGINATION_OPTIONS } from "@/lib/api/pagination";
import { useCurrentUser } from "@/lib/auth/current-user";
import { useBlockMutation } from "./use-block-mutation";

function BlockedUserRow({ user }: { user: Schemas["BlockedUserResponse"] }) {
  const { timezone } = useCurrentUser();
  const blockMutation = useBlockMutation(user);
  return (
    <ListRow
      action={
        <Button
          accessibilityLabel={`Unblock ${user.displayName}`}
          isCompact
          isLoading={blockMutation.isPending}
          label="Unblock"
          onPress={() => blockMutation.mutate(false)}
          variant="secondary"
        />
      }
      leading={<Avatar user={{ ...user, photoUrl: null }} />}
      subtitle={`Since ${formatDate(user.blockedAt, timezone)}`}
      title={<UserName user={user} />}
    />
  );
}

export function BlockedUsersScreen() {
  const usersQuery = api.useInfiniteQuery(
    "get",
    "/me/blocked-users",
    {},
    PAGINATION_OPTIONS
  );
  return (
    <Screen>
      <TopBar title="Blocked users" />
      <PaginatedList
        emptyState={
          <EmptyState
            icon="slash"
            message="To block someone, open their profile and choose Block from its menu."
            title="Nobody is blocked"
          />
        }
        header={
          <Notice
            icon="shield"
            message="People you block can’t see your profile or posts, message you directly or invite you."
          />
        }
        query={usersQuery}
        renderItem={(user) => <BlockedUserRow user={user} />}
        separator="divider"
        skeleton={<RowSkeletons />}
      />
    </Screen>
  );
}
