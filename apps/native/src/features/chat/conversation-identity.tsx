import { formatCount } from "@sutura/domain/text";
import { formatLocalTime } from "@sutura/domain/time";
import { getIdentityTone } from "@sutura/theme/tones";
import { Avatar } from "@/components/ui/avatar";
import { useIsLargeText } from "@/components/ui/font-scale";
import { IconTile } from "@/components/ui/icon-tile";
import { Text } from "@/components/ui/text";
import { UserName } from "@/components/ui/user-name";
import { useCurrentUser } from "@/lib/auth/current-user";
import { useCurrentTime } from "@/lib/hooks/use-current-time";
import type { Conversation } from "./conversation-cache";

export interface ConversationProps {
  conversation: Conversation;
}

export function ConversationAvatar({
  conversation,
  size,
}: ConversationProps & { size: number }) {
  return conversation.kind === "direct" ? (
    <Avatar size={size} user={conversation.peer} />
  ) : (
    <IconTile
      icon="users"
      isRound
      size={size}
      tone={getIdentityTone(conversation.id)}
    />
  );
}

export function ConversationName({ conversation }: ConversationProps) {
  const isLargeText = useIsLargeText();
  return conversation.kind === "direct" ? (
    <UserName user={conversation.peer} />
  ) : (
    <Text
      className="shrink text-left"
      numberOfLines={isLargeText ? 2 : 1}
      variant="bodyStrong"
    >
      {conversation.title}
    </Text>
  );
}

/** Returns the size of a group chat, or the other person's local time. */
export function useConversationCaption({
  kind,
  memberIds,
  peer,
}: Conversation): string | undefined {
  const currentTime = useCurrentTime();
  const { timezone } = useCurrentUser();
  if (kind === "group") {
    return formatCount(memberIds.length, "person", "people");
  }
  return peer
    ? formatLocalTime(currentTime, peer.timezone, timezone)
    : undefined;
}
