import { expect, it } from "vitest";
import { resolveDateSelection } from "./date-range";

it.each([
  ["last_12_months", { dateFrom: "2026-02-01", dateTo: "2027-01-31" }],
  ["this_year", { dateFrom: "2027-01-01", dateTo: "2027-01-31" }],
  ["last_year", { dateFrom: "2026-01-01", dateTo: "2026-12-31" }],
  ["all_time", {}],
] as const)("resolves the period %s", (period, expectedRange) => {
  const { range } = resolveDateSelection({ period }, "this_year", "2027-01-31");

  expect(range).toEqual(expectedRange);
});

it("prefers custom dates to the default period", () => {
  const range = { dateFrom: "2025-08-01" };

  expect(resolveDateSelection(range, "this_year", "2027-01-31")).toEqual({
    range,
  });
});
