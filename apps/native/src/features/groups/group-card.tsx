import { useNavigation } from "@react-navigation/native";
import { formatCount } from "@sutura/domain/text";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Tag } from "@/components/ui/tag";
import { useIsOnline } from "@/lib/api/connectivity";
import type { Group } from "./group-queries";
import { GroupRow } from "./group-row";
import { getRoleLabel } from "./role-label";
import { useGroupMembership } from "./use-group-membership";

function MembershipControl({ group }: { group: Group }) {
  const isOnline = useIsOnline();
  const { joinGroup, isPending } = useGroupMembership(group);
  const { membership, requiresApproval } = group;

  if (membership?.status === "requested") {
    return <Tag label="Requested" tone="warning" />;
  }
  if (group.joinRequestCount > 0) {
    return (
      <Tag
        label={formatCount(group.joinRequestCount, "request")}
        tone="warning"
      />
    );
  }
  if (membership) {
    const roleLabel = getRoleLabel(group, membership.userId);
    return roleLabel ? (
      <Tag label={roleLabel} tone="info" />
    ) : (
      <Tag label="Joined" />
    );
  }
  return (
    <Button
      accessibilityLabel={`${requiresApproval ? "Request to join" : "Join"} ${group.name}`}
      isCompact
      isDisabled={!isOnline}
      isLoading={isPending}
      label={requiresApproval ? "Request" : "Join"}
      onPress={joinGroup}
      variant="secondary"
    />
  );
}

export function GroupCard({ group }: { group: Group }) {
  const navigation = useNavigation();
  return (
    <Card className="px-3 py-1">
      <GroupRow
        // The key keeps a pending join from following a recycled row to another group.
        action={<MembershipControl group={group} key={group.id} />}
        group={group}
        onPress={() => navigation.navigate("Group", { groupId: group.id })}
      />
    </Card>
  );
}
