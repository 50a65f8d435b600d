import { hasErrorCode } from "@sutura/api/api-error";
import { useMutation } from "@tanstack/react-query";
import { Check } from "lucide-react";
import { useState } from "react";
import { Button } from "@/components/ui/button";
import { showToast } from "@/components/ui/toast";
import {
  DECISION_BAR_CLASSES,
  ShortcutHints,
} from "@/features/review-queue/queue-layout";
import { useShortcut } from "@/features/review-queue/use-shortcut";
import { apiClient } from "@/lib/api/client";
import {
  ApprovalDialog,
  type Decision,
  RefusalDialog,
} from "./decision-dialogs";
import {
  invalidateVerifications,
  type VerificationReview,
} from "./review-queries";

const OUTCOME_LABELS = {
  approve: "Approved",
  reject: "Rejected",
  revoke: "Revoked",
};

function sendDecision(requestId: string, decision: Decision) {
  const params = { path: { request_id: requestId } };
  return decision.action === "approve"
    ? apiClient.POST("/staff/verification-requests/{request_id}/approve", {
        params,
      })
    : apiClient.POST(
        `/staff/verification-requests/{request_id}/${decision.action}`,
        {
          params,
          body: { reason: decision.reason },
        }
      );
}

interface DecisionBarProps {
  onDecided: () => void;
  review: VerificationReview;
}

export function DecisionBar({ review, onDecided }: DecisionBarProps) {
  const { status, legalName } = review.request;
  const [openAction, setOpenAction] = useState<Decision["action"] | null>(null);
  const submission = useMutation({
    mutationFn: (decision: Decision) => sendDecision(review.id, decision),
    onSuccess: (_response, { action }) =>
      showToast(`${OUTCOME_LABELS[action]}: ${legalName}`),
    onError(error) {
      if (hasErrorCode(error, "already_decided")) {
        setOpenAction(null);
      }
    },
    onSettled: invalidateVerifications,
  });

  useShortcut("a", () => setOpenAction("approve"), status === "pending");
  useShortcut("r", () => setOpenAction("reject"), status === "pending");

  const dialogProps = {
    review,
    isSubmitting: submission.isPending,
    onClose: () => setOpenAction(null),
    onSubmit: (decision: Decision) =>
      submission.mutate(decision, { onSuccess: onDecided }),
  };

  return (
    <footer className={DECISION_BAR_CLASSES}>
      <ShortcutHints
        actionsByKey={status === "pending" ? { A: "approve", R: "reject" } : {}}
      />
      {status === "pending" ? (
        <div className="flex gap-3">
          <Button onClick={() => setOpenAction("reject")} variant="destructive">
            Reject with reason
          </Button>
          <Button icon={Check} onClick={() => setOpenAction("approve")}>
            Approve
          </Button>
        </div>
      ) : null}
      {status === "verified" ? (
        <Button onClick={() => setOpenAction("revoke")} variant="destructive">
          Revoke verification
        </Button>
      ) : null}
      {openAction === "approve" ? <ApprovalDialog {...dialogProps} /> : null}
      {openAction && openAction !== "approve" ? (
        <RefusalDialog action={openAction} {...dialogProps} />
      ) : null}
    </footer>
  );
}
