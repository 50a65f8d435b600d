import type { Schemas } from "@sutura/api/types";
import { useMutation } from "@tanstack/react-query";
import { Fragment } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Card, Divider } from "@/components/ui/card";
import { confirmAction } from "@/components/ui/dialog";
import { IconButton } from "@/components/ui/icon-button";
import { QueryFallback } from "@/components/ui/query-fallback";
import { RowSkeletons } from "@/components/ui/skeleton";
import { Tag } from "@/components/ui/tag";
import { Text } from "@/components/ui/text";
import { UserRow } from "@/components/ui/user-row";
import { chooseUsers } from "@/features/search/user-sheets";
import { apiClient } from "@/lib/api/client";
import { useIsOnline } from "@/lib/api/connectivity";
import { useCurrentUser } from "@/lib/auth/current-user";
import {
  buildConversationParams,
  refetchConversations,
} from "./conversation-cache";
import type { ConversationProps } from "./conversation-identity";
import {
  MAX_MEMBER_COUNT,
  removeMember,
  useMembersQuery,
} from "./conversation-queries";

function AddMembersButton({
  conversation: { id, memberIds },
}: ConversationProps) {
  const isOnline = useIsOnline();
  const maxCount = MAX_MEMBER_COUNT - memberIds.length;
  const addition = useMutation({
    mutationFn: (userIds: string[]) =>
      apiClient.POST("/conversations/{conversation_id}/members", {
        ...buildConversationParams(id),
        body: { memberIds: userIds },
      }),
    onSuccess: refetchConversations,
  });

  async function addMembers() {
    const users = await chooseUsers("Add people", {
      selectedUsers: [],
      excludedUserIds: memberIds,
      maxCount,
    });
    if (users?.length) {
      addition.mutate(users.map((user) => user.id));
    }
  }

  return (
    <Button
      icon="user-plus"
      isCompact
      isDisabled={!isOnline || maxCount === 0}
      isLoading={addition.isPending}
      label={maxCount === 0 ? "Chat is full" : "Add people"}
      onPress={addMembers}
      variant="soft"
    />
  );
}

interface RemoveMemberButtonProps {
  conversationId: string;
  member: Schemas["ConversationMemberResponse"];
}

function RemoveMemberButton({
  conversationId,
  member,
}: RemoveMemberButtonProps) {
  const isOnline = useIsOnline();
  const label = `Remove ${member.user?.displayName ?? "this former member"}`;
  const removal = useMutation({
    mutationFn: () => removeMember(conversationId, member.userId),
    onSuccess: refetchConversations,
  });

  async function confirmRemoval() {
    const isConfirmed = await confirmAction({
      icon: "user-minus",
      title: `${label}?`,
      message: "They’ll lose access to this chat’s messages and files.",
      confirmLabel: "Remove",
      isDestructive: true,
    });
    if (isConfirmed) {
      removal.mutate();
    }
  }

  return (
    <IconButton
      icon="user-minus"
      isDisabled={!isOnline || removal.isPending}
      label={label}
      onPress={confirmRemoval}
      variant="plain"
    />
  );
}

export function ChatMembers({ conversation }: ConversationProps) {
  const membersQuery = useMembersQuery(conversation);
  const { id, ownerId } = conversation;
  const canManage = ownerId === useCurrentUser().id;

  return (
    <>
      <View className="mt-1 flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="section">People</Text>
        {canManage ? <AddMembersButton conversation={conversation} /> : null}
      </View>
      {membersQuery.data ? (
        <Card className="px-4 py-1">
          {membersQuery.data.map((member, index) => (
            <Fragment key={member.userId}>
              {index > 0 ? <Divider /> : null}
              <UserRow
                action={
                  canManage && member.userId !== ownerId ? (
                    <RemoveMemberButton conversationId={id} member={member} />
                  ) : null
                }
                trailing={
                  member.userId === ownerId ? (
                    <Tag label="Owner" tone="info" />
                  ) : null
                }
                user={member.user}
              />
            </Fragment>
          ))}
        </Card>
      ) : (
        <QueryFallback query={membersQuery} skeleton={<RowSkeletons />} />
      )}
    </>
  );
}
