import { useNavigation } from "@react-navigation/native";
import type { ColorToken } from "@sutura/theme/colors";
import { clsx } from "clsx";
import { memo } from "react";
import { View } from "react-native";
import { LARGE_FONT_SCALE } from "@/components/ui/font-scale";
import { Icon } from "@/components/ui/icon";
import { PressableScale } from "@/components/ui/pressable-scale";
import { Text } from "@/components/ui/text";
import { useDraft } from "@/features/drafts/use-draft";
import { useCurrentUser } from "@/lib/auth/current-user";
import { getChatDraftKey } from "./chat-draft";
import {
  describeContent,
  describeLastMessage,
  formatActivityTime,
  formatBadgeCount,
} from "./chat-labels";
import type { Conversation } from "./conversation-cache";
import { ConversationAvatar, ConversationName } from "./conversation-identity";
import { selectConversationItems, useOutboxStore } from "./outbox";

/** What the server does not have yet takes precedence over its last message. */
function usePreview(conversation: Conversation): {
  text: string;
  color: ColorToken;
} {
  const currentUserId = useCurrentUser().id;
  const { draft } = useDraft(getChatDraftKey(conversation.id));
  const unsentItem = useOutboxStore((outbox) => {
    const items = selectConversationItems(outbox, conversation.id);
    return items.find(({ failure }) => failure) ?? items.at(-1);
  });
  const isUnread = conversation.unreadCount > 0;
  const draftContent = describeContent(draft.text.trim(), draft.attachments[0]);

  if (unsentItem) {
    const content = describeContent(unsentItem.text, unsentItem.attachment);
    return unsentItem.failure
      ? { text: `Not sent: ${content}`, color: "destructive" }
      : { text: `Sending: ${content}`, color: "muted-foreground" };
  }
  if (draftContent && !isUnread) {
    return { text: `Draft: ${draftContent}`, color: "accent-text" };
  }
  return {
    text: describeLastMessage(conversation, currentUserId),
    color: isUnread ? "foreground" : "muted-foreground",
  };
}

interface ConversationRowProps {
  conversation: Conversation;
  today: string;
}

export const ConversationRow = memo(
  ({ conversation, today }: ConversationRowProps) => {
    const navigation = useNavigation();
    const { timezone } = useCurrentUser();
    const preview = usePreview(conversation);
    const { id, isMuted, unreadCount, lastMessageAt } = conversation;

    return (
      <PressableScale
        className="flex-row items-center gap-3 py-3"
        onPress={() =>
          navigation.navigate("ChatThread", { conversationId: id })
        }
      >
        <ConversationAvatar conversation={conversation} size={52} />
        <View className="flex-1">
          <View className="flex-row items-center justify-between gap-2">
            <ConversationName conversation={conversation} />
            <Text
              color="muted-foreground"
              maxFontSizeMultiplier={LARGE_FONT_SCALE}
              variant="caption"
            >
              {formatActivityTime(lastMessageAt, timezone, today)}
            </Text>
          </View>
          <View className="flex-row items-center gap-2">
            <Text
              className="flex-1 text-left"
              color={preview.color}
              numberOfLines={1}
              variant="caption"
            >
              {preview.text}
            </Text>
            {isMuted ? (
              <View accessible aria-label="Muted" role="img">
                <Icon color="muted-foreground" name="bell-off" size={14} />
              </View>
            ) : null}
            {unreadCount > 0 ? (
              <View
                accessible
                aria-label={`${unreadCount} unread`}
                className={clsx(
                  "min-w-6 items-center rounded-full px-1.5",
                  isMuted ? "bg-muted-foreground" : "bg-primary"
                )}
                role="img"
              >
                <Text
                  color="primary-foreground"
                  maxFontSizeMultiplier={LARGE_FONT_SCALE}
                  variant="tag"
                >
                  {formatBadgeCount(unreadCount)}
                </Text>
              </View>
            ) : null}
          </View>
        </View>
      </PressableScale>
    );
  }
);
