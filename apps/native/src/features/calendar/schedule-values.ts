import type { TimeSpan } from "@sutura/domain/surgical-sessions";
import {
  getInstant,
  getWallClock,
  getZoneCity,
  isInDstGap,
  type WallClock,
} from "@sutura/domain/time";
import { addHours } from "date-fns";
import { minutesInHour } from "date-fns/constants";
import { z } from "zod";

/** The start, in the profile's time zone, and the duration as a form holds them. */
export interface ScheduleValues extends WallClock {
  durationMin: string;
}

interface ApiTimeSpan {
  durationMin: number;
  startAt: string;
}

const DEFAULT_START_TIME = "09:00";
const DEFAULT_DURATION_MIN = "60";

export function buildScheduleSchema(
  timeZone: string,
  { minimum, maximum }: { minimum: number; maximum: number },
  pluralNoun: string
) {
  const durationSchema = z.coerce.number().int().min(minimum).max(maximum);
  return z
    .object({
      date: z.string(),
      time: z.string(),
      durationMin: z
        .string()
        .refine(
          (text) => durationSchema.safeParse(text).success,
          `${pluralNoun} can last from ${minimum} minutes to ${maximum / minutesInHour} hours.`
        ),
    })
    .refine((start) => !isInDstGap(start, timeZone), {
      path: ["time"],
      error: `This time doesn’t exist in ${getZoneCity(timeZone)} on that day, because the clocks go forward.`,
    });
}

/** Starts at the next full hour, or in the morning of another date. requestedDate can come from a deep link. */
export function getDefaultSchedule(
  timeZone: string,
  requestedDate?: string,
  now = new Date()
): ScheduleValues {
  const date = z.iso.date().safeParse(requestedDate).data;
  const nextHour = getWallClock(addHours(now, 1), timeZone);
  const start =
    date && date !== getWallClock(now, timeZone).date
      ? { date, time: DEFAULT_START_TIME }
      : { date: nextHour.date, time: `${nextHour.time.slice(0, 2)}:00` };
  return { ...start, durationMin: DEFAULT_DURATION_MIN };
}

export function getScheduleValues(
  { startAt, durationMin }: TimeSpan,
  timeZone: string
): ScheduleValues {
  return {
    ...getWallClock(startAt, timeZone),
    durationMin: String(durationMin),
  };
}

/** An unchanged wall clock keeps the saved instant, which can have seconds or lie in a repeated DST hour. */
export function getTimeSpan(
  values: ScheduleValues,
  timeZone: string,
  savedSpan?: ApiTimeSpan
): ApiTimeSpan {
  const durationMin = Number(values.durationMin);
  if (savedSpan) {
    const { date, time } = getWallClock(savedSpan.startAt, timeZone);
    if (date === values.date && time === values.time) {
      return { startAt: savedSpan.startAt, durationMin };
    }
  }
  return { startAt: getInstant(values, timeZone).toISOString(), durationMin };
}
