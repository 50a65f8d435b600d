import {
  DECISION_CONFIRMATIONS,
  getDecisionErrorMessage,
  type ReviewDecision,
} from "@sutura/domain/case-reviews";
import type { CaseLog } from "@sutura/domain/cases";
import { Check } from "lucide-react";
import { Button } from "@/components/ui/button";
import { confirmAction } from "@/components/ui/confirm";
import { Notice } from "@/components/ui/notice";
import { Skeleton } from "@/components/ui/skeleton";
import { UserRow } from "@/components/ui/user-name";
import { api } from "@/lib/api/client";
import { invalidateReviews } from "./invalidate-reviews";

interface ReviewerActionsProps {
  caseLog: CaseLog;
}

export function ReviewerActions({
  caseLog: { id, ownerId, version, review },
}: ReviewerActionsProps) {
  const ownerQuery = api.useQuery("get", "/users/{user_id}", {
    params: { path: { user_id: ownerId } },
  });
  const decision = api.useMutation("put", "/cases/{case_id}/review/decision", {
    onSettled: invalidateReviews,
    meta: { hasInlineError: true },
  });

  function getButtonProps(status: ReviewDecision) {
    return {
      disabled: decision.isPending,
      isLoading:
        decision.isPending && decision.variables.body.status === status,
      async onClick() {
        if (await confirmAction(DECISION_CONFIRMATIONS[status])) {
          decision.mutate({
            params: { path: { case_id: id } },
            body: { status, version },
          });
        }
      },
    };
  }

  return (
    <>
      <div className="flex flex-wrap items-center justify-between gap-3">
        {ownerQuery.data ? (
          <UserRow caption="Logged this case" user={ownerQuery.data} />
        ) : (
          <Skeleton className="h-10 w-44" />
        )}
        <div className="flex gap-2">
          {review?.status === "requested" ? (
            <Button variant="secondary" {...getButtonProps("returned")}>
              Return
            </Button>
          ) : null}
          {review?.status === "signed_off" ? null : (
            <Button icon={Check} {...getButtonProps("signed_off")}>
              Sign off
            </Button>
          )}
        </div>
      </div>
      {decision.error ? (
        <Notice role="alert" tone="destructive">
          {getDecisionErrorMessage(decision.error)}
        </Notice>
      ) : null}
    </>
  );
}
