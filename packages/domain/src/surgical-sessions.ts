import { FIELD_LIMITS } from "@sutura/api/limits.gen";
import type { Schemas } from "@sutura/api/types";
import {
  addMinutes,
  differenceInCalendarDays,
  differenceInMinutes,
  parseISO,
  subMinutes,
} from "date-fns";
import { minutesInHour } from "date-fns/constants";
import { formatCalendarDate, getWallClock, type Instant } from "./time";

export interface TimeSpan {
  durationMin: number;
  startAt: Instant;
}

type TimeSpanWithStatus = TimeSpan & { status: Schemas["SessionStatus"] };

type JoinState = "early" | "open" | "closed";

const JOIN_LEAD_TIME_MIN = 10;
export const MAX_PARTICIPANT_COUNT =
  FIELD_LIMITS.SessionSummary.participantCount.maximum;

export const SESSION_STATUS_TAGS = {
  scheduled: { label: "Scheduled", tone: "primary" },
  live: { label: "Live", tone: "destructive" },
  ended: { label: "Ended", tone: "muted" },
  cancelled: { label: "Cancelled", tone: "muted" },
} as const;

const REPLY_NEEDED_TAG = { label: "Reply needed", tone: "accent" } as const;

export function getEndTime({ startAt, durationMin }: TimeSpan): Date {
  return addMinutes(startAt, durationMin);
}

function getJoinOpenTime({ startAt }: TimeSpan): Date {
  return subMinutes(startAt, JOIN_LEAD_TIME_MIN);
}

/** A cached session ends on time, without a refetch. */
export function getCurrentStatus(
  session: TimeSpanWithStatus,
  now: Date
): Schemas["SessionStatus"] {
  return session.status !== "cancelled" && now >= getEndTime(session)
    ? "ended"
    : session.status;
}

export function getJoinState(
  session: TimeSpanWithStatus,
  now: Date
): JoinState {
  if (["ended", "cancelled"].includes(getCurrentStatus(session, now))) {
    return "closed";
  }
  return now < getJoinOpenTime(session) ? "early" : "open";
}

export function getSessionTag(
  session: TimeSpanWithStatus & Pick<Schemas["SessionSummary"], "ownResponse">,
  now: Date
) {
  const status = getCurrentStatus(session, now);
  return status === "scheduled" && session.ownResponse === "pending"
    ? REPLY_NEEDED_TAG
    : SESSION_STATUS_TAGS[status];
}

/** Returns "90 min", and from two hours "2 h" or "2 h 30". */
export function formatDuration(durationMin: number): string {
  if (durationMin < 2 * minutesInHour) {
    return `${durationMin} min`;
  }
  const hours = `${Math.floor(durationMin / minutesInHour)} h`;
  const minuteCount = durationMin % minutesInHour;
  return minuteCount
    ? `${hours} ${String(minuteCount).padStart(2, "0")}`
    : hours;
}

/** Returns "Tue 12 Jan, 15:30 – 16:15". An end on another date has its weekday. */
export function formatTimeRange(span: TimeSpan, timeZone: string): string {
  const start = getWallClock(span.startAt, timeZone);
  const end = getWallClock(getEndTime(span), timeZone);
  const endText =
    end.date === start.date
      ? end.time
      : `${formatCalendarDate(end.date, "EEE")} ${end.time}`;
  return `${formatCalendarDate(start.date, "EEE d MMM")}, ${start.time} – ${endText}`;
}

/** Returns "at 15:20", "tomorrow at 15:20" or "12 Jan at 15:20". */
function formatUpcomingTime(
  instant: Instant,
  timeZone: string,
  now: Date
): string {
  const { date, time } = getWallClock(instant, timeZone);
  const dayCount = differenceInCalendarDays(
    parseISO(date),
    parseISO(getWallClock(now, timeZone).date)
  );
  if (dayCount === 0) {
    return `at ${time}`;
  }
  return `${dayCount === 1 ? "tomorrow" : formatCalendarDate(date, "d MMM")} at ${time}`;
}

export function formatJoinOpening(
  span: TimeSpan,
  timeZone: string,
  now: Date
): string {
  return `Join opens ${formatUpcomingTime(getJoinOpenTime(span), timeZone, now)}`;
}

/** Returns "Starts tomorrow at 08:00", "Starts in 8 min" or "In progress". */
export function formatCountdown(
  { startAt }: TimeSpan,
  timeZone: string,
  now: Date
): string {
  const minuteCount = differenceInMinutes(startAt, now, {
    roundingMethod: "ceil",
  });
  if (minuteCount <= 0) {
    return "In progress";
  }
  return minuteCount < minutesInHour
    ? `Starts in ${minuteCount} min`
    : `Starts ${formatUpcomingTime(startAt, timeZone, now)}`;
}
