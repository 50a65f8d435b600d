import { useNavigation } from "@react-navigation/native";
import { confirmAction } from "@/components/ui/dialog";
import { api } from "@/lib/api/client";
import { useCurrentUser } from "@/lib/auth/current-user";
import {
  buildGroupRequest,
  cacheSavedGroup,
  type Group,
} from "./group-queries";

export function useGroupMembership(group: Group) {
  const navigation = useNavigation();
  const isOwner = useCurrentUser().id === group.ownerId;
  const join = api.useMutation("put", "/groups/{group_id}/membership", {
    onSuccess: cacheSavedGroup,
  });
  const leave = api.useMutation("delete", "/groups/{group_id}/membership", {
    onSuccess: cacheSavedGroup,
  });
  const request = buildGroupRequest(group.id);

  async function offerTransfer() {
    const isConfirmed = await confirmAction({
      icon: "key",
      title: "You own this group",
      message:
        "Before you leave, make another verified member the owner, or delete the group.",
      confirmLabel: "Choose a new owner",
    });
    if (isConfirmed) {
      navigation.navigate("GroupMembers", { groupId: group.id });
    }
  }

  async function confirmLeave() {
    const isConfirmed = await confirmAction({
      icon: "log-out",
      title: "Leave this group?",
      message:
        group.visibility === "private"
          ? "You’ll lose access to its posts and files, and need approval to rejoin."
          : "Its posts will no longer appear in your feed.",
      confirmLabel: "Leave group",
      isDestructive: true,
    });
    if (isConfirmed) {
      leave.mutate(request);
    }
  }

  return {
    isPending: join.isPending || leave.isPending,
    joinGroup: () => join.mutate(request),
    cancelRequest: () => leave.mutate(request),
    leaveGroup: isOwner ? offerTransfer : confirmLeave,
  };
}
