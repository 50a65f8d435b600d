import {
  DECISION_CONFIRMATIONS,
  describeReview,
  getDecisionErrorMessage,
  type ReviewDecision,
} from "@sutura/domain/case-reviews";
import type { CaseLog } from "@sutura/domain/cases";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { confirmAction } from "@/components/ui/dialog";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { UserRow } from "@/components/ui/user-row";
import { setCachedCase } from "@/features/cases/case-queries";
import { api } from "@/lib/api/client";
import { useIsOnline } from "@/lib/api/connectivity";
import { invalidateRoutes } from "@/lib/api/query-client";
import { useCurrentUser } from "@/lib/auth/current-user";
import { ReviewCard } from "./review-card";
import { REVIEW_STATUS_ICONS } from "./review-status-tag";

export function ReviewerCard({ caseLog }: { caseLog: CaseLog }) {
  const { timezone } = useCurrentUser();
  const isOnline = useIsOnline();
  const { review } = caseLog;
  const { data: owner } = api.useQuery("get", "/users/{user_id}", {
    params: { path: { user_id: caseLog.ownerId } },
  });
  const decision = api.useMutation("put", "/cases/{case_id}/review/decision", {
    onSuccess: setCachedCase,
    onError() {
      invalidateRoutes("/cases/{case_id}");
    },
    meta: { hasInlineError: true },
  });
  const pendingStatus = decision.isPending && decision.variables.body.status;

  async function confirmDecision(status: ReviewDecision) {
    const isConfirmed = await confirmAction({
      icon: REVIEW_STATUS_ICONS[status],
      ...DECISION_CONFIRMATIONS[status],
    });
    if (isConfirmed) {
      decision.mutate({
        params: { path: { case_id: caseLog.id } },
        body: { status, version: caseLog.version },
      });
    }
  }

  if (!review) {
    return null;
  }
  return (
    <ReviewCard review={review}>
      {owner ? <UserRow subtitle="Logged this case" user={owner} /> : null}
      {review.decidedAt ? (
        <Text color="muted-foreground" variant="caption">
          {describeReview(review, timezone)}
        </Text>
      ) : null}
      {decision.error ? (
        <Notice
          icon="alert-circle"
          message={getDecisionErrorMessage(decision.error)}
          tone="destructive"
        />
      ) : null}
      {review.status === "signed_off" ? null : (
        <View className="flex-row flex-wrap gap-2">
          {review.status === "requested" ? (
            <Button
              className="grow basis-32"
              isDisabled={!isOnline}
              isLoading={pendingStatus === "returned"}
              label="Return case"
              onPress={() => confirmDecision("returned")}
              variant="secondary"
            />
          ) : null}
          <Button
            className="grow basis-32"
            icon="check"
            isDisabled={!isOnline}
            isLoading={pendingStatus === "signed_off"}
            label="Sign off"
            onPress={() => confirmDecision("signed_off")}
          />
        </View>
      )}
    </ReviewCard>
  );
}
