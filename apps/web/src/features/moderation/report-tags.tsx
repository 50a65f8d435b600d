import type { Schemas } from "@sutura/api/types";
import { REPORT_REASON_LABELS } from "@sutura/domain/reports";
import { Tag } from "@/components/ui/tag";

const DECISION_TAGS = {
  dismiss: { label: "Dismissed", tone: "muted" },
  hide: { label: "Hidden", tone: "warning" },
  suspend: { label: "Suspended", tone: "destructive" },
} as const;

export function ReasonTag({ reason }: { reason: Schemas["ReportReason"] }) {
  return (
    <Tag tone={reason === "patient_identifiers" ? "destructive" : "info"}>
      {REPORT_REASON_LABELS[reason]}
    </Tag>
  );
}

export function DecisionTag({
  decision,
}: {
  decision: Schemas["ReportDecision"];
}) {
  const { label, tone } = DECISION_TAGS[decision];
  return <Tag tone={tone}>{label}</Tag>;
}
