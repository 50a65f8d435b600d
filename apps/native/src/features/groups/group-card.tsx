import { useNavigation } from "@react-navigation/native";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Tag } from "@/components/ui/tag";
import { useIsOnline } from "@/lib/api/connectivity";
import type { Group } from "./group-queries";
import { GroupRow } from "./group-row";
import { ManagerTag } from "./manager-tag";
import { useGroupMembership } from "./use-group-membership";

function MembershipControl({ group }: { group: Group }) {
  const isOnline = useIsOnline();
  const { joinGroup, isPending } = useGroupMembership(group);
  const { membership, requiresApproval } = group;

  if (membership?.status === "requested") {
    return <Tag label="Requested" tone="warning" />;
  }
  if (membership?.role === "manager") {
    return <ManagerTag group={group} managerId={membership.userId} />;
  }
  if (membership) {
    return <Tag label="Joined" />;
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
