import { useMutation } from "@tanstack/react-query";
import { showActionSheet } from "@/components/ui/action-sheet";
import { confirmAction } from "@/components/ui/dialog";
import { IconButton } from "@/components/ui/icon-button";
import { apiClient } from "@/lib/api/client";
import { useCurrentUser } from "@/lib/auth/current-user";
import {
  buildGroupRequest,
  buildMemberRequest,
  type Group,
  type GroupMember,
  invalidateGroups,
} from "./group-queries";

interface MemberMenuButtonProps {
  group: Group;
  member: GroupMember;
}

/** Renders nothing when the current user can do nothing to this member. */
export function MemberMenuButton({ group, member }: MemberMenuButtonProps) {
  const currentUserId = useCurrentUser().id;
  const change = useMutation({
    mutationFn: (sendRequest: () => Promise<unknown>) => sendRequest(),
    // A refusal usually means that the list is out of date.
    onSettled: () => {
      invalidateGroups();
    },
  });
  const name = member.user?.displayName ?? "This member";
  const request = buildMemberRequest(group.id, member.id);
  const isOwner = currentUserId === group.ownerId;
  const canTransfer = isOwner && Boolean(member.user?.isVerified);
  const canRemove = group.canManage && (isOwner || member.role === "member");

  async function confirmTransfer() {
    const isConfirmed = await confirmAction({
      icon: "key",
      title: "Transfer this group?",
      message: `${name} will be the only one who can appoint managers or delete it. You’ll stay a manager.`,
      confirmLabel: "Transfer group",
    });
    if (isConfirmed) {
      change.mutate(() =>
        apiClient.PUT("/groups/{group_id}/owner", {
          ...buildGroupRequest(group.id),
          body: { userId: member.id },
        })
      );
    }
  }

  async function confirmRemoval() {
    const isConfirmed = await confirmAction({
      icon: "user-x",
      title: "Remove this member?",
      message: `${name} will need approval to rejoin. Their posts stay in the group.`,
      confirmLabel: "Remove member",
      isDestructive: true,
    });
    if (isConfirmed) {
      change.mutate(() =>
        apiClient.DELETE("/groups/{group_id}/members/{user_id}", request)
      );
    }
  }

  function openMenu() {
    showActionSheet(name, [
      canTransfer &&
        group.canManage &&
        member.role === "member" && {
          icon: "shield",
          label: "Make manager",
          onPress: () =>
            change.mutate(() =>
              apiClient.PUT("/groups/{group_id}/managers/{user_id}", request)
            ),
        },
      canRemove &&
        member.role === "manager" && {
          icon: "shield-off",
          label: "Remove as manager",
          onPress: () =>
            change.mutate(() =>
              apiClient.DELETE("/groups/{group_id}/managers/{user_id}", request)
            ),
        },
      canTransfer && {
        icon: "key",
        label: "Make owner",
        onPress: confirmTransfer,
      },
      canRemove && {
        icon: "user-x",
        label: "Remove from group",
        isDestructive: true,
        onPress: confirmRemoval,
      },
    ]);
  }

  if (member.id === currentUserId || !(canRemove || canTransfer)) {
    return null;
  }
  return (
    <IconButton
      icon="more-horizontal"
      isDisabled={change.isPending}
      label={`Options for ${name}`}
      onPress={openMenu}
      variant="plain"
    />
  );
}
