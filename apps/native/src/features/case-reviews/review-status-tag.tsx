import type { Schemas } from "@sutura/api/types";
import {
  CASE_REVIEW_STATUS_LABELS,
  CASE_REVIEW_STATUS_TONES,
} from "@sutura/domain/cases";
import { Tag } from "@/components/ui/tag";

export const REVIEW_STATUS_ICONS = {
  requested: "clock",
  signed_off: "check-circle",
  returned: "corner-up-left",
} as const;

export function ReviewStatusTag({
  status,
}: {
  status: Schemas["CaseReviewStatus"];
}) {
  return (
    <Tag
      icon={REVIEW_STATUS_ICONS[status]}
      label={CASE_REVIEW_STATUS_LABELS[status]}
      tone={CASE_REVIEW_STATUS_TONES[status]}
    />
  );
}
