import {
  addMonths,
  eachDayOfInterval,
  eachWeekOfInterval,
  endOfISOWeek,
  endOfMonth,
  format,
  parseISO,
  startOfMonth,
} from "date-fns";

function formatIsoDate(date: Date): string {
  return format(date, "yyyy-MM-dd");
}

/** Returns the first date of the month that is monthOffset months from date. */
export function getMonthStart(date: string, monthOffset = 0): string {
  return formatIsoDate(addMonths(startOfMonth(parseISO(date)), monthOffset));
}

/** Returns the dates of each Monday-to-Sunday week that touches the month. */
export function listMonthWeeks(monthStart: string): string[][] {
  const start = parseISO(monthStart);
  return eachWeekOfInterval(
    { start, end: endOfMonth(start) },
    { weekStartsOn: 1 }
  ).map((monday) =>
    eachDayOfInterval({ start: monday, end: endOfISOWeek(monday) }).map(
      formatIsoDate
    )
  );
}
