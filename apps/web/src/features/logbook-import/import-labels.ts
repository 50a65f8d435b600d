import type { Schemas } from "@sutura/api/types";

export const IMPORT_FIELD_LABELS: Record<Schemas["ImportField"], string> = {
  date: "Date",
  procedure: "Procedure",
  role: "Role",
  diagnosis_code: "Diagnosis code",
  outcome: "Outcome",
  supervision_level: "Supervision",
  supervisor: "Supervisor",
  hospital: "Hospital",
  notes: "Notes",
};

const INVALID_VALUE_MESSAGES: Partial<typeof IMPORT_FIELD_LABELS> = {
  date: "This isn’t a valid date.",
  role: "We don’t know this role. Match it under Roles.",
  outcome: "We don’t know this outcome. Match it under Outcomes.",
  diagnosis_code: "This isn’t an ICD-10 code.",
  supervision_level: "We don’t know this supervision level.",
};

export function describeProblem({
  field,
  code,
}: Schemas["RowProblem"]): string {
  const fieldName = IMPORT_FIELD_LABELS[field].toLowerCase();
  return {
    missing: `The ${fieldName} is missing.`,
    invalid:
      INVALID_VALUE_MESSAGES[field] ??
      `There are unreadable characters in the ${fieldName}.`,
    too_long: `There is too much text in the ${fieldName}.`,
    future_date: "The date is in the future.",
    definite_identifier: `There is a patient identifier in the ${fieldName}.`,
    possible_identifier: `The ${fieldName} may identify a patient.`,
  }[code];
}
