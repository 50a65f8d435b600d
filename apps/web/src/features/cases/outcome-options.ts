import { CASE_OUTCOME_LABELS, NOT_RECORDED_LABEL } from "@sutura/domain/cases";
import { buildOptions } from "@/components/ui/input";

export const OUTCOME_OPTIONS = buildOptions({
  ...CASE_OUTCOME_LABELS,
  not_recorded: NOT_RECORDED_LABEL,
});
