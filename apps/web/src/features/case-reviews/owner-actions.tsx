import {
  type CaseReview,
  describeReview,
  getWithdrawalConfirmation,
  REVIEW_INTRODUCTION,
} from "@sutura/domain/case-reviews";
import type { CaseLog } from "@sutura/domain/cases";
import { Send } from "lucide-react";
import { Button } from "@/components/ui/button";
import { confirmAction } from "@/components/ui/confirm";
import { UserRow } from "@/components/ui/user-name";
import { api } from "@/lib/api/client";
import { useCurrentUser } from "@/lib/auth/current-user";
import { invalidateReviews } from "./invalidate-reviews";
import { chooseReviewer } from "./reviewer-dialog";

interface OwnerActionsProps {
  caseLog: CaseLog;
}

export function OwnerActions({ caseLog: { id, review } }: OwnerActionsProps) {
  const { timezone } = useCurrentUser();
  const params = { path: { case_id: id } };
  const request = api.useMutation("put", "/cases/{case_id}/review", {
    onSettled: invalidateReviews,
  });
  const withdrawal = api.useMutation("delete", "/cases/{case_id}/review", {
    onSettled: invalidateReviews,
  });

  async function requestReview() {
    const reviewerId = review?.reviewer?.id ?? (await chooseReviewer());
    if (reviewerId) {
      request.mutate({ params, body: { reviewerId } });
    }
  }

  async function confirmWithdrawal(currentReview: CaseReview) {
    if (await confirmAction(getWithdrawalConfirmation(currentReview))) {
      withdrawal.mutate({ params });
    }
  }

  return (
    <div className="flex flex-wrap items-center justify-between gap-3">
      {review ? (
        <UserRow
          caption={describeReview(review, timezone)}
          user={review.reviewer}
        />
      ) : (
        <p className="flex-1 basis-56 text-caption text-muted-foreground">
          {REVIEW_INTRODUCTION}
        </p>
      )}
      <div className="flex gap-2">
        {review?.hasAccess ? (
          <Button
            isLoading={withdrawal.isPending}
            onClick={() => confirmWithdrawal(review)}
            variant="secondary"
          >
            Withdraw access
          </Button>
        ) : null}
        {!review || review.status === "returned" ? (
          <Button
            icon={Send}
            isLoading={request.isPending}
            onClick={requestReview}
            variant="secondary"
          >
            {review ? "Ask again" : "Ask for a review"}
          </Button>
        ) : null}
      </div>
    </div>
  );
}
