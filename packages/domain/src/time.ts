import { differenceInMinutes, format, parseISO } from "date-fns";
import { minutesInDay, minutesInHour } from "date-fns/constants";
import { fromZonedTime } from "date-fns-tz";

/** A Date, or an ISO 8601 timestamp from the API. */
export type Instant = Date | string;

export interface WallClock {
  /** yyyy-MM-dd */
  date: string;
  /** HH:mm */
  time: string;
}

const MAX_RELATIVE_DAY_COUNT = 7;

// Older runtimes know a renamed zone only by its earlier name.
const EARLIER_ZONE_NAMES: Record<string, string> = {
  "Africa/Asmara": "Africa/Asmera",
  "America/Argentina/Buenos_Aires": "America/Buenos_Aires",
  "America/Nuuk": "America/Godthab",
  "Asia/Ho_Chi_Minh": "Asia/Saigon",
  "Asia/Kathmandu": "Asia/Katmandu",
  "Asia/Kolkata": "Asia/Calcutta",
  "Asia/Yangon": "Asia/Rangoon",
  "Europe/Kyiv": "Europe/Kiev",
};

/** Phones still report some zones by their earlier names, which the zone picker does not list. */
export function getCurrentZoneName(timeZone: string): string {
  const renamedZone = Object.keys(EARLIER_ZONE_NAMES).find(
    (name) => EARLIER_ZONE_NAMES[name] === timeZone
  );
  return renamedZone ?? timeZone;
}

const formattersByZone = new Map<string, Intl.DateTimeFormat>();

function createFormatter(timeZone: string): Intl.DateTimeFormat {
  try {
    return new Intl.DateTimeFormat("en-GB", {
      timeZone,
      year: "numeric",
      month: "2-digit",
      day: "2-digit",
      hour: "2-digit",
      minute: "2-digit",
      hourCycle: "h23",
    });
  } catch {
    return createFormatter(EARLIER_ZONE_NAMES[timeZone] ?? "UTC");
  }
}

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter = formattersByZone.get(timeZone) ?? createFormatter(timeZone);
  formattersByZone.set(timeZone, formatter);
  return formatter;
}

/**
 * Returns what a clock in timeZone shows, or UTC when the runtime lacks the zone.
 * It uses Intl because date-fns-tz is an hour off when the result falls in the device's DST gap.
 */
export function getWallClock(instant: Instant, timeZone: string): WallClock {
  const parts = getFormatter(timeZone).formatToParts(new Date(instant));
  const { year, month, day, hour, minute } = Object.fromEntries(
    parts.map((part) => [part.type, part.value])
  );
  return { date: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}

/** The inverse of getWallClock. A time in a DST gap gives an instant beside the gap. */
export function getInstant({ date, time }: WallClock, timeZone: string): Date {
  const supportedZone = getFormatter(timeZone).resolvedOptions().timeZone;
  return fromZonedTime(`${date}T${time}:00`, supportedZone);
}

/** Whether the clocks in timeZone skip this time when daylight saving time begins. */
export function isInDstGap(wallClock: WallClock, timeZone: string): boolean {
  return (
    formatTime(getInstant(wallClock, timeZone), timeZone) !== wallClock.time
  );
}

/** Formats a yyyy-MM-dd date with a date-fns pattern that has no time fields. */
export function formatCalendarDate(
  date: string,
  pattern = "d MMM yyyy"
): string {
  return format(parseISO(date), pattern);
}

export function formatDate(
  instant: Instant,
  timeZone: string,
  pattern?: string
): string {
  return formatCalendarDate(getWallClock(instant, timeZone).date, pattern);
}

export function formatTime(instant: Instant, timeZone: string): string {
  return getWallClock(instant, timeZone).time;
}

export function formatDateTime(instant: Instant, timeZone: string): string {
  return `${formatDate(instant, timeZone)}, ${formatTime(instant, timeZone)}`;
}

/** Returns "Just now", "12 min", "2 h" or "3 d", and the date after a week. */
export function formatAge(
  instant: Instant,
  timeZone: string,
  now = new Date()
): string {
  const minuteCount = differenceInMinutes(now, instant);
  if (minuteCount < 1) {
    return "Just now";
  }
  if (minuteCount < minutesInHour) {
    return `${minuteCount} min`;
  }
  if (minuteCount < minutesInDay) {
    return `${Math.floor(minuteCount / minutesInHour)} h`;
  }
  const dayCount = Math.floor(minuteCount / minutesInDay);
  return dayCount < MAX_RELATIVE_DAY_COUNT
    ? `${dayCount} d`
    : formatDate(instant, timeZone);
}

export function getZoneCity(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf("/") + 1).replaceAll("_", " ");
}

/** Returns "UTC+2", "UTC+5:45" or "UTC". It is computed, because iOS formats many offsets as a bare "GMT". */
function formatUtcOffset(instant: Instant, timeZone: string): string {
  const { date, time } = getWallClock(instant, timeZone);
  const offsetMin = differenceInMinutes(`${date}T${time}:00Z`, instant, {
    roundingMethod: "ceil",
  });
  if (offsetMin === 0) {
    return "UTC";
  }
  const hourCount = Math.floor(Math.abs(offsetMin) / minutesInHour);
  const minuteCount = Math.abs(offsetMin) % minutesInHour;
  return `UTC${offsetMin > 0 ? "+" : "−"}${hourCount}${minuteCount ? `:${minuteCount}` : ""}`;
}

/** Returns "Blantyre, UTC+2". */
export function formatZone(
  instant: Instant,
  timeZone: string,
  separator = ", "
): string {
  const city = getZoneCity(timeZone);
  const offset = formatUtcOffset(instant, timeZone);
  return city === offset ? city : `${city}${separator}${offset}`;
}

/** Returns "22:30 in Tokyo", with the weekday first when the date there differs from the viewer's. */
export function formatLocalTime(
  instant: Instant,
  timeZone: string,
  viewerTimeZone: string
): string {
  const { date, time } = getWallClock(instant, timeZone);
  const city = getZoneCity(timeZone);
  const localTime = city === "UTC" ? `${time} UTC` : `${time} in ${city}`;
  return date === getWallClock(instant, viewerTimeZone).date
    ? localTime
    : `${formatCalendarDate(date, "EEE")} ${localTime}`;
}
