import { readData } from "@sutura/api/client";
import { FORMER_MEMBER_NAME } from "@sutura/domain/text";
import { useMutation } from "@tanstack/react-query";
import { Card } from "@/components/ui/card";
import { HeaderCard } from "@/components/ui/header-card";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { OfflineNotice } from "@/components/ui/notice";
import { ScrollScreen } from "@/components/ui/scroll-screen";
import {
  CardRowSkeletons,
  HeaderCardSkeleton,
  SkeletonGroup,
} from "@/components/ui/skeleton";
import { SwitchRow } from "@/components/ui/switch-row";
import { UserRow } from "@/components/ui/user-row";
import { apiClient } from "@/lib/api/client";
import { useIsOnline } from "@/lib/api/connectivity";
import { useCurrentUser } from "@/lib/auth/current-user";
import { ChatMembers } from "./chat-members";
import {
  buildConversationParams,
  type Conversation,
  updateConversation,
} from "./conversation-cache";
import {
  type ConversationProps,
  useConversationCaption,
} from "./conversation-identity";
import {
  ConversationLoader,
  type ConversationScreenProps,
} from "./conversation-loader";
import { LeaveChatButton } from "./leave-chat-button";
import { promptForTitle } from "./title-sheet";

async function renameChat({
  id,
  title: currentTitle,
}: Conversation): Promise<void> {
  const renamedConversation = await promptForTitle("Rename this chat", {
    initialTitle: currentTitle ?? "",
    submitLabel: "Save",
    saveTitle: (title) =>
      readData(
        apiClient.PATCH("/conversations/{conversation_id}", {
          ...buildConversationParams(id),
          body: { title },
        })
      ),
  });
  if (renamedConversation) {
    updateConversation(id, { title: renamedConversation.title });
  }
}

function MuteSwitch({ conversation: { id, isMuted } }: ConversationProps) {
  const isOnline = useIsOnline();
  const mute = useMutation({
    mutationFn: (shouldMute: boolean) =>
      shouldMute
        ? apiClient.PUT(
            "/conversations/{conversation_id}/mute",
            buildConversationParams(id)
          )
        : apiClient.DELETE(
            "/conversations/{conversation_id}/mute",
            buildConversationParams(id)
          ),
    onSuccess: (_response, shouldMute) =>
      updateConversation(id, { isMuted: shouldMute }),
    // Quick presses then reach the server in order.
    scope: { id: `mute:${id}` },
  });

  return (
    <SwitchRow
      description="No notifications, and no count on the Chats tab."
      isDisabled={!isOnline}
      isOn={mute.isPending ? mute.variables : isMuted}
      label="Mute this chat"
      onChange={mute.mutate}
    />
  );
}

function ChatDetails({ conversation }: ConversationProps) {
  const isOnline = useIsOnline();
  const caption = useConversationCaption(conversation);
  const isGroup = conversation.kind === "group";
  const isOwner = conversation.ownerId === useCurrentUser().id;

  return (
    <ScrollScreen
      action={
        isGroup && isOwner ? (
          <IconButton
            icon="edit-3"
            isDisabled={!isOnline}
            label="Rename chat"
            onPress={() => renameChat(conversation)}
          />
        ) : null
      }
      title="Chat details"
    >
      <OfflineNotice consequence="Reconnect to make changes." />
      <HeaderCard
        description={caption}
        overline={isGroup ? "Group chat" : "Direct chat"}
        title={
          conversation.title ??
          conversation.peer?.displayName ??
          FORMER_MEMBER_NAME
        }
      />
      <Card className="px-4">
        <MuteSwitch conversation={conversation} />
      </Card>
      {conversation.peer ? (
        <Card className="px-4 py-1">
          <UserRow
            trailing={<Icon name="chevron-right" />}
            user={conversation.peer}
          />
        </Card>
      ) : null}
      {isGroup ? (
        <>
          <ChatMembers conversation={conversation} />
          <LeaveChatButton conversation={conversation} />
        </>
      ) : null}
    </ScrollScreen>
  );
}

export function ChatDetailsScreen({ route }: ConversationScreenProps) {
  return (
    <ConversationLoader
      Content={ChatDetails}
      conversationId={route.params.conversationId}
      skeleton={
        <>
          <SkeletonGroup>
            <HeaderCardSkeleton className="h-32" />
          </SkeletonGroup>
          <CardRowSkeletons count={2} />
        </>
      }
      title="Chat details"
    />
  );
}
