import type { StaticScreenProps } from "@react-navigation/native";
import { useState } from "react";
import { EmptyState } from "@/components/ui/empty-state";
import { OfflineNotice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { ScrollScreen } from "@/components/ui/scroll-screen";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { TopBar } from "@/components/ui/top-bar";
import { GroupSessions } from "@/features/surgical-sessions/group-sessions";
import { GroupHeader } from "./group-header";
import { GroupLoader } from "./group-loader";
import { GroupMenuButton } from "./group-menu-button";
import { GroupPosts } from "./group-posts";
import type { Group } from "./group-queries";
import { MemberList } from "./member-list";
import { PageSkeleton } from "./page-skeleton";

const SEGMENTS = [
  { value: "posts", label: "Posts" },
  { value: "members", label: "Members" },
] as const;

function GroupContent({ group }: { group: Group }) {
  const [segment, setSegment] = useState<"posts" | "members">("posts");
  const List = segment === "posts" ? GroupPosts : MemberList;

  return (
    <Screen>
      <TopBar action={<GroupMenuButton group={group} />} title="Group" />
      <List
        group={group}
        header={
          <>
            <GroupHeader group={group} />
            {group.membership?.status === "active" ? (
              <GroupSessions groupId={group.id} />
            ) : null}
            <SegmentedControl
              label="Show"
              onChange={setSegment}
              options={SEGMENTS}
              value={segment}
            />
          </>
        }
      />
    </Screen>
  );
}

function PrivateGroupPreview({ group }: { group: Group }) {
  return (
    <ScrollScreen action={<GroupMenuButton group={group} />} title="Group">
      <OfflineNotice consequence="Reconnect to join." />
      <GroupHeader group={group} />
      <EmptyState
        icon="lock"
        message="Only members can see its posts, files and member list."
        title="This group is private"
        tone="muted"
      />
    </ScrollScreen>
  );
}

export function GroupScreen({ route }: StaticScreenProps<{ groupId: string }>) {
  return (
    <GroupLoader
      groupId={route.params.groupId}
      skeleton={<PageSkeleton />}
      title="Group"
    >
      {(group) =>
        group.canViewContent ? (
          <GroupContent group={group} />
        ) : (
          <PrivateGroupPreview group={group} />
        )
      }
    </GroupLoader>
  );
}
