import { FORMER_MEMBER_NAME, getFirstName } from "@sutura/domain/text";
import {
  formatCalendarDate,
  getWallClock,
  type Instant,
} from "@sutura/domain/time";
import { differenceInCalendarDays, isSameYear, parseISO } from "date-fns";
import { daysInWeek } from "date-fns/constants";
import type { Attachment } from "@/features/media/attachment";
import type { Conversation } from "./conversation-cache";

export const REMOVED_MESSAGE_TEXT = "Message removed";

const MAX_BADGE_COUNT = 99;
const RECENT_DAY_LABELS = ["Today", "Yesterday"];

/** date and today are yyyy-MM-dd. weekdayPattern formats the days of the past week. */
export function formatDay(
  date: string,
  today: string,
  weekdayPattern = "EEEE"
): string {
  const dayCount = differenceInCalendarDays(parseISO(today), parseISO(date));
  if (dayCount >= 0 && dayCount < daysInWeek) {
    return (
      RECENT_DAY_LABELS[dayCount] ?? formatCalendarDate(date, weekdayPattern)
    );
  }
  return formatCalendarDate(
    date,
    isSameYear(parseISO(date), parseISO(today)) ? "d MMM" : "d MMM yyyy"
  );
}

/** Returns "09:32", "Yesterday", "Wed" or "2 Jan". */
export function formatActivityTime(
  instant: Instant,
  timeZone: string,
  today: string
): string {
  const { date, time } = getWallClock(instant, timeZone);
  return date === today ? time : formatDay(date, today, "EEE");
}

export function describeContent(
  text: string | null,
  file: Pick<Attachment, "kind" | "fileName"> | null | undefined
): string {
  if (file?.kind === "pdf") {
    return `PDF · ${text || file.fileName}`;
  }
  return [file && "Photo", text].filter(Boolean).join(" · ");
}

export function describeLastMessage(
  { kind, lastMessage }: Conversation,
  currentUserId: string
): string {
  if (!lastMessage) {
    return "No messages yet";
  }
  const { isRemoved, sender, senderId, text, media } = lastMessage;
  if (isRemoved) {
    return REMOVED_MESSAGE_TEXT;
  }
  const content = describeContent(text, media);
  if (senderId === currentUserId) {
    return `You: ${content}`;
  }
  const senderName = sender
    ? getFirstName(sender.displayName)
    : FORMER_MEMBER_NAME;
  return kind === "group" ? `${senderName}: ${content}` : content;
}

export function formatBadgeCount(count: number): string {
  return count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(count);
}
