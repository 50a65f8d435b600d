import {
  type CaseReview,
  describeReview,
  getWithdrawalConfirmation,
  REVIEW_INTRODUCTION,
} from "@sutura/domain/case-reviews";
import type { CaseLog } from "@sutura/domain/cases";
import { Button } from "@/components/ui/button";
import { confirmAction } from "@/components/ui/dialog";
import { Text } from "@/components/ui/text";
import { UserRow } from "@/components/ui/user-row";
import { setCachedCase } from "@/features/cases/case-queries";
import { chooseUser } from "@/features/search/user-sheets";
import { api } from "@/lib/api/client";
import { useIsOnline } from "@/lib/api/connectivity";
import { useCurrentUser } from "@/lib/auth/current-user";
import { ReviewCard } from "./review-card";

export function OwnerReviewCard({ caseLog }: { caseLog: CaseLog }) {
  const { timezone } = useCurrentUser();
  const isOnline = useIsOnline();
  const { review } = caseLog;
  const params = { path: { case_id: caseLog.id } };
  const request = api.useMutation("put", "/cases/{case_id}/review", {
    onSuccess: setCachedCase,
  });
  const withdrawal = api.useMutation("delete", "/cases/{case_id}/review", {
    onSuccess: setCachedCase,
  });

  async function requestReview() {
    const reviewer =
      review?.reviewer ??
      (await chooseUser("Choose a reviewer", { isVerifiedOnly: true }));
    if (reviewer) {
      request.mutate({ params, body: { reviewerId: reviewer.id } });
    }
  }

  async function confirmWithdrawal(currentReview: CaseReview) {
    const confirmation = getWithdrawalConfirmation(currentReview);
    if (await confirmAction({ icon: "eye-off", ...confirmation })) {
      withdrawal.mutate({ params });
    }
  }

  return (
    <ReviewCard review={review}>
      {review ? (
        <UserRow
          subtitle={describeReview(review, timezone)}
          user={review.reviewer}
        />
      ) : (
        <Text className="mb-1" color="muted-foreground">
          {REVIEW_INTRODUCTION}
        </Text>
      )}
      {!review || review.status === "returned" ? (
        <Button
          icon="send"
          isCompact
          isDisabled={!isOnline}
          isLoading={request.isPending}
          label={review ? "Ask again" : "Ask for a review"}
          onPress={requestReview}
          variant="soft"
        />
      ) : null}
      {review?.hasAccess ? (
        <Button
          isCompact
          isDisabled={!isOnline}
          isLoading={withdrawal.isPending}
          label="Withdraw access"
          onPress={() => confirmWithdrawal(review)}
          variant="secondary"
        />
      ) : null}
    </ReviewCard>
  );
}
