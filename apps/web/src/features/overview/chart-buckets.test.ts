import { expect, it } from "vitest";
import { buildChartBuckets } from "./chart-buckets";

function listCaseCounts(monthDates: string[], range = {}) {
  const months = monthDates.map((month) => ({
    month,
    caseCount: 1,
    primaryCount: 1,
    assistantCount: 0,
    observerCount: 0,
  }));
  return buildChartBuckets(months, range).buckets.map(
    ({ label, caseCount }) => `${label}: ${caseCount}`
  );
}

it("includes the months of the range that have no cases", () => {
  const range = { dateFrom: "2026-11-15", dateTo: "2027-01-08" };

  expect(listCaseCounts(["2026-12-01"], range)).toEqual([
    "Nov 2026: 0",
    "Dec 2026: 1",
    "Jan 2027: 0",
  ]);
});

it("groups more than 24 months by year", () => {
  expect(listCaseCounts(["2024-01-01", "2024-06-01", "2026-01-01"])).toEqual([
    "2024: 2",
    "2025: 0",
    "2026: 1",
  ]);
});
