import type { CaseReview } from "@sutura/domain/case-reviews";
import {
  CASE_REVIEW_STATUS_LABELS,
  CASE_REVIEW_STATUS_TONES,
} from "@sutura/domain/cases";
import { Tag } from "@/components/ui/tag";

export function ReviewStatusTag({ status }: Pick<CaseReview, "status">) {
  return (
    <Tag tone={CASE_REVIEW_STATUS_TONES[status]}>
      {CASE_REVIEW_STATUS_LABELS[status]}
    </Tag>
  );
}
