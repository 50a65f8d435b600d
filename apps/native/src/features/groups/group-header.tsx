import { useNavigation } from "@react-navigation/native";
import { GROUP_VISIBILITY_LABELS } from "@sutura/domain/community";
import { formatCount } from "@sutura/domain/text";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { HeaderCard } from "@/components/ui/header-card";
import { IconTile } from "@/components/ui/icon-tile";
import { ListRow } from "@/components/ui/list-row";
import { Notice } from "@/components/ui/notice";
import { useIsOnline } from "@/lib/api/connectivity";
import type { Group } from "./group-queries";
import { useGroupMembership } from "./use-group-membership";

function MembershipButton({ group }: { group: Group }) {
  const { joinGroup, leaveGroup, cancelRequest, isPending } =
    useGroupMembership(group);
  const buttonProps = {
    isCompact: true,
    isDisabled: !useIsOnline(),
    isLoading: isPending,
  };

  switch (group.membership?.status) {
    case "active":
      return (
        <Button
          accessibilityLabel="Joined. Leave group"
          icon="check"
          label="Joined"
          onPress={leaveGroup}
          variant="soft"
          {...buttonProps}
        />
      );
    case "requested":
      return (
        <Button
          icon="x"
          label="Cancel request"
          onPress={cancelRequest}
          variant="soft"
          {...buttonProps}
        />
      );
    default:
      return (
        <Button
          icon="plus"
          label={group.requiresApproval ? "Request to join" : "Join"}
          onPress={joinGroup}
          variant="secondary"
          {...buttonProps}
        />
      );
  }
}

export function GroupHeader({ group }: { group: Group }) {
  const navigation = useNavigation();
  return (
    <>
      <HeaderCard
        description={group.description}
        overline={`${GROUP_VISIBILITY_LABELS[group.visibility]} · ${formatCount(group.memberCount, "member")}`}
        title={group.name}
      >
        <MembershipButton group={group} />
      </HeaderCard>
      {group.membership?.status === "requested" ? (
        <Notice
          icon="clock"
          message="Request sent. We’ll notify you when a manager approves it."
          tone="warning"
        />
      ) : null}
      {group.joinRequestCount > 0 ? (
        <Card className="px-3 py-1">
          <ListRow
            hasChevron
            leading={<IconTile icon="user-plus" tone="warning" />}
            onPress={() =>
              navigation.navigate("GroupJoinRequests", { groupId: group.id })
            }
            subtitle="Waiting for a decision"
            title={formatCount(group.joinRequestCount, "join request")}
          />
        </Card>
      ) : null}
    </>
  );
}
