import { formatCalendarDate } from "@sutura/domain/time";
import { format, parseISO, subMonths } from "date-fns";
import { monthsInYear } from "date-fns/constants";
import type { DateRangeSearch, Period } from "./search-schemas";

/** Both ends are inclusive yyyy-MM-dd dates, and an absent end is open. */
export type DateRange = Omit<DateRangeSearch, "period">;

export const PERIOD_LABELS: Record<Period, string> = {
  last_12_months: "Last 12 months",
  this_year: "This year",
  last_year: "Last year",
  all_time: "All time",
};

function getPeriodRange(period: Period, today: string): DateRange {
  const year = parseISO(today).getFullYear();
  const firstMonth = subMonths(parseISO(today), monthsInYear - 1);
  return {
    last_12_months: {
      dateFrom: format(firstMonth, "yyyy-MM-01"),
      dateTo: today,
    },
    this_year: { dateFrom: `${year}-01-01`, dateTo: today },
    last_year: { dateFrom: `${year - 1}-01-01`, dateTo: `${year - 1}-12-31` },
    all_time: {},
  }[period];
}

export interface DateSelection {
  /** Absent for a custom range. */
  period?: Period;
  range: DateRange;
}

export function resolveDateSelection(
  { period, dateFrom, dateTo }: DateRangeSearch,
  defaultPeriod: Period,
  today: string
): DateSelection {
  const selectedPeriod = period ?? defaultPeriod;
  return dateFrom || dateTo
    ? { range: { dateFrom, dateTo } }
    : { period: selectedPeriod, range: getPeriodRange(selectedPeriod, today) };
}

export function formatDateRange({ dateFrom, dateTo }: DateRange): string {
  if (dateFrom && dateTo) {
    return `${formatCalendarDate(dateFrom)} – ${formatCalendarDate(dateTo)}`;
  }
  if (dateFrom) {
    return `From ${formatCalendarDate(dateFrom)}`;
  }
  return dateTo
    ? `Until ${formatCalendarDate(dateTo)}`
    : PERIOD_LABELS.all_time;
}
