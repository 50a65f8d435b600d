import { CASE_OUTCOMES, CASE_ROLES } from "@sutura/domain/cases";
import { z } from "zod";
import {
  buildOptionalParam,
  pageSearchSchema,
  textParamSchema,
} from "@/lib/search-params";

export const PERIODS = [
  "last_12_months",
  "this_year",
  "last_year",
  "all_time",
] as const;

export const dateRangeSearchSchema = z.object({
  period: buildOptionalParam(z.enum(PERIODS)),
  dateFrom: buildOptionalParam(z.iso.date()),
  dateTo: buildOptionalParam(z.iso.date()),
});

/** caseId opens that case's panel over the page. */
export const overviewSearchSchema = dateRangeSearchSchema.extend({
  caseId: buildOptionalParam(z.guid()),
});

export const caseSortSchema = z.enum([
  "date",
  "procedure",
  "diagnosis_code",
  "role",
  "outcome",
]);

export const casesSearchSchema = overviewSearchSchema.extend({
  ...pageSearchSchema.shape,
  q: textParamSchema,
  role: buildOptionalParam(z.enum(CASE_ROLES)),
  outcome: buildOptionalParam(z.enum([...CASE_OUTCOMES, "not_recorded"])),
  reviewStatus: buildOptionalParam(
    z.enum(["requested", "signed_off", "returned", "none"])
  ),
  sort: buildOptionalParam(caseSortSchema),
  order: buildOptionalParam(z.enum(["asc", "desc"])),
});

export type Period = (typeof PERIODS)[number];
export type DateRangeSearch = z.infer<typeof dateRangeSearchSchema>;
