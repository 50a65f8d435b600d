import { formatCalendarDate, getWallClock } from "@sutura/domain/time";
import { isSameYear, parseISO } from "date-fns";
import { ListHeading } from "@/components/ui/list-heading";
import { useToday } from "@/lib/hooks/use-today";

/** Maps the id of each date's first entry to that date. entries must be sorted by startAt. */
export function getHeadingDates(
  entries: { id: string; startAt: string }[],
  timeZone: string
): Map<string, string> {
  const datesById = new Map<string, string>();
  let previousDate = "";
  for (const { id, startAt } of entries) {
    const { date } = getWallClock(startAt, timeZone);
    if (date !== previousDate) {
      datesById.set(id, date);
    }
    previousDate = date;
  }
  return datesById;
}

export function DayHeading({ date }: { date: string | undefined }) {
  const today = useToday();
  if (!date) {
    return null;
  }
  const pattern = isSameYear(parseISO(date), parseISO(today))
    ? "EEEE d MMMM"
    : "EEEE d MMMM yyyy";
  return (
    <ListHeading className="pt-1">
      {date === today ? "Today · " : ""}
      {formatCalendarDate(date, pattern)}
    </ListHeading>
  );
}
