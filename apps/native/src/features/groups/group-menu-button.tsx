import { useNavigation } from "@react-navigation/native";
import { showActionSheet } from "@/components/ui/action-sheet";
import { confirmAction } from "@/components/ui/dialog";
import { IconButton } from "@/components/ui/icon-button";
import { showToast } from "@/components/ui/toast";
import { reportContent } from "@/features/moderation/report-content";
import { api } from "@/lib/api/client";
import { useCurrentUser } from "@/lib/auth/current-user";
import {
  buildGroupRequest,
  type Group,
  invalidateGroups,
} from "./group-queries";
import { useGroupMembership } from "./use-group-membership";

export function GroupMenuButton({ group }: { group: Group }) {
  const navigation = useNavigation();
  const isOwner = useCurrentUser().id === group.ownerId;
  const { leaveGroup } = useGroupMembership(group);
  const deletion = api.useMutation("delete", "/groups/{group_id}", {
    onSuccess() {
      showToast("Group deleted.");
      invalidateGroups();
    },
  });

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      icon: "trash-2",
      title: "Delete this group?",
      message: `All posts, comments and files in ${group.name} will be deleted for every member. This can’t be undone.`,
      confirmLabel: "Delete group",
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate(buildGroupRequest(group.id), {
        onSuccess: () => navigation.goBack(),
      });
    }
  }

  function openMenu() {
    const routeParams = { groupId: group.id };
    showActionSheet("Group options", [
      group.canManage && {
        icon: "edit-3",
        label: "Edit group",
        onPress: () => navigation.navigate("EditGroup", routeParams),
      },
      group.canManage && {
        icon: "user-plus",
        label: "Join requests",
        onPress: () => navigation.navigate("GroupJoinRequests", routeParams),
      },
      group.canViewContent && {
        icon: "users",
        label: group.canManage ? "Manage members" : "Search members",
        onPress: () => navigation.navigate("GroupMembers", routeParams),
      },
      group.membership?.status === "active" && {
        icon: "log-out",
        label: "Leave group",
        isDestructive: true,
        onPress: leaveGroup,
      },
      !isOwner && {
        icon: "flag",
        label: "Report group",
        isDestructive: true,
        onPress: () =>
          reportContent({ targetType: "group", targetId: group.id }),
      },
      isOwner &&
        group.canManage && {
          icon: "trash-2",
          label: "Delete group",
          isDestructive: true,
          onPress: confirmDeletion,
        },
    ]);
  }

  return (
    <IconButton
      icon={group.canManage ? "settings" : "more-horizontal"}
      isDisabled={deletion.isPending}
      label="Group options"
      onPress={openMenu}
    />
  );
}
