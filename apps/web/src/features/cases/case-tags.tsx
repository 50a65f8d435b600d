import {
  CASE_ROLE_LABELS,
  type CaseLog,
  getOutcomeLabel,
  getOutcomeTone,
} from "@sutura/domain/cases";
import { Tag } from "@/components/ui/tag";

export function RoleTag({ role }: Pick<CaseLog, "role">) {
  return <Tag tone="info">{CASE_ROLE_LABELS[role]}</Tag>;
}

export function OutcomeTag({ outcome }: Pick<CaseLog, "outcome">) {
  return <Tag tone={getOutcomeTone(outcome)}>{getOutcomeLabel(outcome)}</Tag>;
}
