import type { Schemas } from "@sutura/api/types";

export const REPORT_REASON_LABELS: Record<Schemas["ReportReason"], string> = {
  patient_identifiers: "Patient identifiers",
  harassment: "Harassment or abuse",
  unsafe_advice: "Unsafe medical advice",
  impersonation: "Impersonation",
  spam: "Spam",
  other: "Something else",
};

export const REPORT_TARGET_NAMES: Record<Schemas["ReportTargetType"], string> =
  {
    post: "post",
    comment: "comment",
    message: "message",
    user: "profile",
    group: "group",
  };
