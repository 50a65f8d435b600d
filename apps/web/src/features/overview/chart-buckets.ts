import type { Schemas } from "@sutura/api/types";
import {
  differenceInCalendarMonths,
  eachMonthOfInterval,
  eachYearOfInterval,
  format,
  parseISO,
} from "date-fns";
import type { DateRange } from "@/features/cases/date-range";

const MAX_MONTH_COUNT = 24;

export type MonthCounts = Pick<
  Schemas["MonthCounts"],
  "month" | "primaryCount" | "assistantCount" | "observerCount" | "caseCount"
>;

export interface ChartBucket extends Omit<MonthCounts, "month"> {
  /** "Jan 2027" or "2027". */
  label: string;
}

function buildBucket(label: string, months: MonthCounts[]): ChartBucket {
  const sumField = (field: Exclude<keyof MonthCounts, "month">) =>
    months.reduce((total, month) => total + month[field], 0);
  return {
    label,
    primaryCount: sumField("primaryCount"),
    assistantCount: sumField("assistantCount"),
    observerCount: sumField("observerCount"),
    caseCount: sumField("caseCount"),
  };
}

/** Returns a bucket for every month of range, or, when those are too many, for every year that months spans. */
export function buildChartBuckets(months: MonthCounts[], range: DateRange) {
  const firstMonth = months[0]?.month;
  const lastMonth = months.at(-1)?.month;
  if (!(firstMonth && lastMonth)) {
    return { unit: "month", buckets: [] };
  }
  const start = parseISO(range.dateFrom ?? firstMonth);
  const end = parseISO(range.dateTo ?? lastMonth);
  const isMonthly = differenceInCalendarMonths(end, start) < MAX_MONTH_COUNT;
  const dates = isMonthly
    ? eachMonthOfInterval({ start, end })
    : eachYearOfInterval({
        start: parseISO(firstMonth),
        end: parseISO(lastMonth),
      });

  const buckets = dates.map((date) => {
    const prefix = format(date, isMonthly ? "yyyy-MM" : "yyyy");
    return buildBucket(
      format(date, isMonthly ? "MMM yyyy" : "yyyy"),
      months.filter(({ month }) => month.startsWith(prefix))
    );
  });
  return { unit: isMonthly ? "month" : "year", buckets };
}
