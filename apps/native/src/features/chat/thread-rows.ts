import type { Schemas } from "@sutura/api/types";
import { FORMER_MEMBER_NAME } from "@sutura/domain/text";
import { getWallClock } from "@sutura/domain/time";
import { formatDay } from "./chat-labels";
import type { OutboxItem } from "./outbox";
import type { Message } from "./thread";

export interface ThreadRow {
  /** Set on the first message of a day. */
  dayLabel: string | null;
  entry: Message | OutboxItem;
  isFirstUnread: boolean;
  /** Whether the previous message is from someone else. */
  isNewSender: boolean;
  /** The same before and after the message is acknowledged. */
  rowKey: string;
  /** Set where someone else starts to speak in a group chat. */
  senderName: string | null;
}

interface RowOptions {
  currentUser: Pick<Schemas["UserSummary"], "id" | "timezone">;
  isGroup: boolean;
  members: Schemas["ConversationMemberResponse"][] | undefined;
  today: string;
  /** Incoming messages that were sent after this time were unread when the chat was opened. */
  unreadSince: string | null;
}

// Each new message rebuilds all rows, and Intl formatting is a native call on Hermes.
const sentDates = new WeakMap<Message, { timeZone: string; date: string }>();

function getSentDate(message: Message, timeZone: string): string {
  const cachedEntry = sentDates.get(message);
  if (cachedEntry?.timeZone === timeZone) {
    return cachedEntry.date;
  }
  const { date } = getWallClock(message.sentAt, timeZone);
  sentDates.set(message, { timeZone, date });
  return date;
}

/** A saved message holds its sender as they were then, so the member list, which knows of blocks, comes first. */
function getSenderName(
  { senderId, sender }: Message,
  members: RowOptions["members"]
): string {
  const member = members?.find(({ userId }) => userId === senderId);
  return (member ? member.user : sender)?.displayName ?? FORMER_MEMBER_NAME;
}

/** Returns the rows newest first, as messages are. Unsent items are the newest. */
export function buildThreadRows(
  messages: Message[],
  outboxItems: OutboxItem[],
  { currentUser, isGroup, members, today, unreadSince }: RowOptions
): ThreadRow[] {
  const sentEntries = [...messages].reverse().map((message) => ({
    entry: message,
    senderId: message.senderId,
    senderName:
      isGroup && message.senderId !== currentUser.id
        ? getSenderName(message, members)
        : null,
    date: getSentDate(message, currentUser.timezone),
  }));
  const unsentEntries = outboxItems.map((item) => ({
    entry: item,
    senderId: currentUser.id,
    senderName: null,
    date: today,
  }));
  const firstUnread = sentEntries.find(
    ({ entry, senderId }) =>
      unreadSince !== null &&
      entry.sentAt > unreadSince &&
      senderId !== currentUser.id
  );

  return [...sentEntries, ...unsentEntries]
    .map(({ entry, senderId, senderName, date }, index, entries) => {
      const previous = entries[index - 1];
      const isNewDay = previous?.date !== date;
      const isFirstUnread = entry === firstUnread?.entry;
      const isNewSender =
        isNewDay || isFirstUnread || previous?.senderId !== senderId;
      return {
        entry,
        rowKey: `${senderId}:${entry.clientId}`,
        dayLabel: isNewDay ? formatDay(date, today) : null,
        isFirstUnread,
        isNewSender,
        senderName: isNewSender ? senderName : null,
      };
    })
    .reverse();
}
