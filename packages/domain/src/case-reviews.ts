import { hasErrorCode } from "@sutura/api/api-error";
import { FIELD_LIMITS } from "@sutura/api/limits.gen";
import type { Schemas } from "@sutura/api/types";
import type { CaseLog } from "./cases";
import { getErrorMessage } from "./error-messages";
import { FORMER_MEMBER_NAME } from "./text";
import { formatDate } from "./time";

export type CaseReview = Schemas["CaseReviewResponse"];
export type ReviewDecision = Schemas["CaseDecisionRequest"]["status"];

export const CASE_COMMENT_LIMITS = FIELD_LIMITS.CaseCommentCreateRequest.text;

export const REVIEW_INTRODUCTION =
  "A verified Provider can comment on this case and sign it off. They see this case only.";

export const DECISION_CONFIRMATIONS = {
  signed_off: {
    title: "Sign off this case?",
    message:
      "Your name appears beside it in its owner’s reports. You can’t undo this, but an edit clears it.",
    confirmLabel: "Sign off",
  },
  returned: {
    title: "Return this case?",
    message:
      "Its owner can edit it and ask you again. A comment tells them what to change.",
    confirmLabel: "Return case",
  },
} satisfies Record<ReviewDecision, object>;

export const REVIEW_LISTS = {
  pending: {
    label: "To review",
    emptyTitle: "Nothing to review",
    emptyMessage: "When a colleague asks you to review a case, it shows here.",
  },
  decided: {
    label: "Reviewed",
    emptyTitle: "No reviews yet",
    emptyMessage:
      "Cases you sign off or return stay here while you have access.",
  },
};

export const REVIEW_LIST_OPTIONS = (["pending", "decided"] as const).map(
  (value) => ({
    value,
    label: REVIEW_LISTS[value].label,
  })
);

const REVIEW_EVENT_LABELS: Record<CaseReview["status"], string> = {
  requested: "Asked",
  signed_off: "Signed",
  returned: "Returned",
};

export function hasActiveReviewer({ review }: CaseLog): boolean {
  return Boolean(review?.hasAccess && review.reviewer?.isVerified);
}

export function describeReview(review: CaseReview, timeZone: string): string {
  const date = formatDate(review.decidedAt ?? review.requestedAt, timeZone);
  const accessNote = review.hasAccess ? "" : " · access withdrawn";
  return `${REVIEW_EVENT_LABELS[review.status]} on ${date}${accessNote}`;
}

export function getWithdrawalConfirmation(review: CaseReview) {
  const name = review.reviewer?.displayName ?? FORMER_MEMBER_NAME;
  const signOffNote =
    review.status === "signed_off" ? " The sign-off stays." : "";
  return {
    title: "Withdraw access?",
    message: `${name} will no longer see this case or its attachments.${signOffNote}`,
    confirmLabel: "Withdraw access",
    isDestructive: true,
  };
}

export function getDecisionErrorMessage(error: unknown): string {
  return hasErrorCode(error, "case_version_conflict")
    ? "This case was just edited. Read it again before you decide."
    : getErrorMessage(error);
}
