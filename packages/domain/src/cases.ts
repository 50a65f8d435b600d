import { FIELD_LIMITS } from "@sutura/api/limits.gen";
import type { Schemas } from "@sutura/api/types";
import { z } from "zod";
import { buildTextSchema } from "./text";
import { formatCalendarDate } from "./time";

export type CaseLog = Schemas["CaseResponse"];

export const CASE_LIMITS = FIELD_LIMITS.CaseCreateRequest;
export const MIN_CASE_DATE = "1950-01-01";
export const NOT_RECORDED_LABEL = "Not recorded";

const DIAGNOSIS_CODE_PATTERN = /^[A-Z]\d[\dA-Z](\.?[\dA-Z]{1,4})?$/i;

export const CASE_ROLES = ["primary", "assistant", "observer"] as const;
export const CASE_OUTCOMES = [
  "uncomplicated",
  "complication",
  "other",
] as const;
export const SUPERVISION_LEVELS = [
  "supervisor_scrubbed",
  "supervisor_unscrubbed",
  "independent",
  "teaching",
] as const;

export const CASE_ROLE_LABELS: Record<Schemas["CaseRole"], string> = {
  primary: "Primary",
  assistant: "Assistant",
  observer: "Observer",
};

export const CASE_OUTCOME_LABELS: Record<Schemas["CaseOutcome"], string> = {
  uncomplicated: "Uncomplicated",
  complication: "Complication",
  other: "Other",
};

export const SUPERVISION_LEVEL_LABELS: Record<
  Schemas["SupervisionLevel"],
  string
> = {
  supervisor_scrubbed: "Supervisor scrubbed",
  supervisor_unscrubbed: "Supervisor unscrubbed",
  independent: "Independent",
  teaching: "Teaching a trainee",
};

export const CASE_REVIEW_STATUS_LABELS: Record<
  Schemas["CaseReviewStatus"],
  string
> = {
  requested: "Review requested",
  signed_off: "Signed off",
  returned: "Returned",
};

export const CASE_REVIEW_STATUS_TONES = {
  requested: "warning",
  signed_off: "primary",
  returned: "accent",
} as const;

const CASE_OUTCOME_TONES = {
  uncomplicated: "primary",
  complication: "destructive",
  other: "warning",
} as const;

export function getOutcomeLabel(outcome: CaseLog["outcome"]): string {
  return outcome ? CASE_OUTCOME_LABELS[outcome] : NOT_RECORDED_LABEL;
}

export function getOutcomeTone(outcome: CaseLog["outcome"]) {
  return outcome ? CASE_OUTCOME_TONES[outcome] : "muted";
}

export function isDiagnosisCode(text: string): boolean {
  return DIAGNOSIS_CODE_PATTERN.test(text);
}

/** today is the yyyy-MM-dd date in the owner's profile time zone. */
export function buildCaseFormSchema(today: string) {
  return z.object({
    date: z.iso
      .date("Choose the date of the case.")
      .refine((date) => date <= today, "A case can’t be dated in the future.")
      .refine((date) => date >= MIN_CASE_DATE, "Check the year."),
    procedure: buildTextSchema(CASE_LIMITS.procedure, "Enter the procedure."),
    diagnosisCode: z
      .string()
      .trim()
      .toUpperCase()
      .refine(
        (code) => code === "" || isDiagnosisCode(code),
        "Choose a suggestion, or enter a code like K35.80."
      ),
    role: z.enum(CASE_ROLES),
    outcome: z.enum(CASE_OUTCOMES).nullable(),
    supervisionLevel: z.enum(SUPERVISION_LEVELS).nullable(),
    supervisor: buildTextSchema(CASE_LIMITS.supervisor),
    hospital: buildTextSchema(CASE_LIMITS.hospital),
    notes: buildTextSchema(CASE_LIMITS.notes),
  });
}

/** These values are also the fields of a create or update request. */
export type CaseFormValues = z.infer<ReturnType<typeof buildCaseFormSchema>>;

export function getNewCaseValues(today: string): CaseFormValues {
  return {
    date: today,
    procedure: "",
    diagnosisCode: "",
    role: "primary",
    outcome: null,
    supervisionLevel: null,
    supervisor: "",
    hospital: "",
    notes: "",
  };
}

export function getCaseFormValues(caseLog: CaseLog): CaseFormValues {
  return {
    date: caseLog.date,
    procedure: caseLog.procedure,
    diagnosisCode: caseLog.diagnosisCode ?? "",
    role: caseLog.role,
    outcome: caseLog.outcome,
    supervisionLevel: caseLog.supervisionLevel,
    supervisor: caseLog.supervisor,
    hospital: caseLog.hospital,
    notes: caseLog.notes,
  };
}

const CASE_FIELDS = buildCaseFormSchema(MIN_CASE_DATE).keyof().options;

export const CASE_FIELD_LABELS: Record<keyof CaseFormValues, string> = {
  date: "Date",
  procedure: "Procedure",
  diagnosisCode: "Diagnosis",
  role: "Role",
  outcome: "Outcome",
  supervisionLevel: "Supervision",
  supervisor: "Supervisor",
  hospital: "Hospital",
  notes: "Notes",
};

/** Returns each value in the user's words. An optional field without a value is empty. */
export function formatCaseValues(
  values: CaseFormValues
): Record<keyof CaseFormValues, string> {
  return {
    ...values,
    date: formatCalendarDate(values.date),
    role: CASE_ROLE_LABELS[values.role],
    outcome: getOutcomeLabel(values.outcome),
    supervisionLevel: values.supervisionLevel
      ? SUPERVISION_LEVEL_LABELS[values.supervisionLevel]
      : "",
  };
}

export function listChangedFields(
  first: CaseFormValues,
  second: CaseFormValues
): (keyof CaseFormValues)[] {
  return CASE_FIELDS.filter((field) => first[field] !== second[field]);
}
