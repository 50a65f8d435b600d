import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { QueryFallback } from "@/components/ui/query-fallback";
import { presentSheet } from "@/components/ui/sheet";
import { RowSkeletons } from "@/components/ui/skeleton";
import { api } from "@/lib/api/client";
import { listPageItems, PAGINATION_OPTIONS } from "@/lib/api/pagination";
import type { Group } from "./group-queries";
import { GroupRow } from "./group-row";

/** The current user's groups as the rows of a sheet. */
export function JoinedGroupOptions({
  onSelect,
}: {
  onSelect: (group: Group) => void;
}) {
  const groupsQuery = api.useInfiniteQuery(
    "get",
    "/me/groups",
    {},
    { ...PAGINATION_OPTIONS, meta: { isPersisted: true } }
  );
  const groups = listPageItems(groupsQuery.data);

  if (!groupsQuery.data) {
    return <QueryFallback query={groupsQuery} skeleton={<RowSkeletons />} />;
  }
  if (groups.length === 0) {
    return (
      <Notice
        icon="users"
        message="You haven’t joined a group yet. Find one in Search."
        tone="muted"
      />
    );
  }
  return (
    <View>
      {groups.map((group) => (
        <GroupRow
          group={group}
          key={group.id}
          onPress={() => onSelect(group)}
        />
      ))}
      {groupsQuery.hasNextPage ? (
        <Button
          isLoading={groupsQuery.isFetchingNextPage}
          label="Show more"
          onPress={groupsQuery.fetchNextPage}
          variant="link"
        />
      ) : null}
    </View>
  );
}

export function chooseJoinedGroup(title: string): Promise<Group | undefined> {
  return presentSheet<Group>({
    title,
    renderContent: (close) => <JoinedGroupOptions onSelect={close} />,
  });
}
