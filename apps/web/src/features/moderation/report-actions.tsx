import type { Schemas } from "@sutura/api/types";
import { REPORT_TARGET_NAMES } from "@sutura/domain/reports";
import { useMutation } from "@tanstack/react-query";
import { EyeOff } from "lucide-react";
import { Button } from "@/components/ui/button";
import { confirmAction } from "@/components/ui/confirm";
import { showToast } from "@/components/ui/toast";
import { SUSPENSION_CONSEQUENCE } from "@/features/members/suspension-button";
import {
  DECISION_BAR_CLASSES,
  ShortcutHints,
} from "@/features/review-queue/queue-layout";
import { apiClient } from "@/lib/api/client";
import { invalidateRoutes } from "@/lib/api/query-client";
import type { Report } from "./report-queries";

type Decision = Schemas["ReportDecision"];

const SUCCESS_MESSAGES: Record<Decision, string> = {
  dismiss: "Report dismissed.",
  hide: "Hidden from everyone.",
  suspend: "Member suspended.",
};

interface ReportActionsProps {
  onDecided: () => void;
  report: Report;
}

export function ReportActions({ report, onDecided }: ReportActionsProps) {
  const { author } = report;
  const targetName = REPORT_TARGET_NAMES[report.targetType];
  const canHide = report.targetType !== "user";
  const hidingConsequence = canHide
    ? `The ${targetName} will be hidden from everyone, permanently.`
    : "";
  const decisionMutation = useMutation({
    mutationFn: (decision: Decision) =>
      apiClient.POST("/staff/reports/{report_id}/decision", {
        params: { path: { report_id: report.id } },
        body: { decision },
      }),
    onSuccess: (_response, decision) => showToast(SUCCESS_MESSAGES[decision]),
    // A refusal can mean that a colleague decided first, so the queue is refetched then too.
    onSettled: () =>
      invalidateRoutes(
        "/staff/reports",
        "/staff/reports/count",
        "/staff/reports/{report_id}",
        "/staff/members"
      ),
  });
  const pendingDecision =
    decisionMutation.isPending && decisionMutation.variables;

  function submitDecision(decision: Decision) {
    decisionMutation.mutate(decision, { onSuccess: onDecided });
  }

  async function confirmHiding() {
    const isConfirmed = await confirmAction({
      title: `Hide this ${targetName}?`,
      message: hidingConsequence,
      confirmLabel: "Hide",
      isDestructive: true,
    });
    if (isConfirmed) {
      submitDecision("hide");
    }
  }

  async function confirmSuspension(displayName: string) {
    const isConfirmed = await confirmAction({
      title: `Suspend ${displayName}?`,
      message: `${SUSPENSION_CONSEQUENCE} ${hidingConsequence}`,
      confirmLabel: "Suspend",
      isDestructive: true,
    });
    if (isConfirmed) {
      submitDecision("suspend");
    }
  }

  return (
    <fieldset
      aria-label="Decision"
      className={DECISION_BAR_CLASSES}
      disabled={decisionMutation.isPending}
    >
      <ShortcutHints actionsByKey={{}} />
      <Button
        isLoading={pendingDecision === "dismiss"}
        onClick={() => submitDecision("dismiss")}
        variant="secondary"
      >
        Dismiss
      </Button>
      {author ? (
        <Button
          isLoading={pendingDecision === "suspend"}
          onClick={() => confirmSuspension(author.displayName)}
          variant="destructive"
        >
          Suspend member
        </Button>
      ) : null}
      {canHide ? (
        <Button
          icon={EyeOff}
          isLoading={pendingDecision === "hide"}
          onClick={confirmHiding}
        >
          Hide {targetName}
        </Button>
      ) : null}
    </fieldset>
  );
}
