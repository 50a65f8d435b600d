import { hasActiveReviewer } from "@sutura/domain/case-reviews";
import type { CaseLog } from "@sutura/domain/cases";
import { useCurrentUser } from "@/lib/auth/current-user";
import { CaseCommentForm } from "./case-comment-form";
import { CaseCommentList } from "./case-comment-list";
import { OwnerActions } from "./owner-actions";
import { ReviewStatusTag } from "./review-status-tag";
import { ReviewerActions } from "./reviewer-actions";

interface CaseReviewPanelProps {
  caseLog: CaseLog;
}

/** The review of a case with its comments, for the owner or the reviewer. */
export function CaseReviewPanel({ caseLog }: CaseReviewPanelProps) {
  const isOwner = useCurrentUser().id === caseLog.ownerId;
  return (
    <section aria-label="Review" className="flex flex-col gap-4 border-t pt-5">
      <div className="flex items-center justify-between gap-3">
        <h3 className="font-medium text-base">Review</h3>
        {caseLog.review ? (
          <ReviewStatusTag status={caseLog.review.status} />
        ) : null}
      </div>
      {isOwner ? (
        <OwnerActions caseLog={caseLog} />
      ) : (
        <ReviewerActions caseLog={caseLog} />
      )}
      <CaseCommentList caseId={caseLog.id} />
      {hasActiveReviewer(caseLog) ? (
        <CaseCommentForm caseId={caseLog.id} />
      ) : null}
    </section>
  );
}
