import type { Schemas } from "@sutura/api/types";

export const VERIFICATION_STATUS_TAGS = {
  none: { label: "Not verified", tone: "muted" },
  pending: { label: "Pending", tone: "warning" },
  verified: { label: "Verified", tone: "primary" },
  rejected: { label: "Rejected", tone: "destructive" },
} as const satisfies Record<Schemas["VerificationStatus"], object>;

export const PROFESSION_LABELS: Record<Schemas["Profession"], string> = {
  surgeon: "Surgeon",
  anaesthetist: "Anaesthetist",
  physician: "Physician or medical officer",
  clinical_officer: "Clinical officer",
  nurse: "Nurse",
  midwife: "Midwife",
  trainee: "Trainee or resident",
  other: "Other licensed professional",
};

export function isProfession(value: string): value is Schemas["Profession"] {
  return value in PROFESSION_LABELS;
}
