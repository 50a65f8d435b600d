import {
  type CaseFormValues,
  formatCaseValues,
  NOT_RECORDED_LABEL,
  SUPERVISION_LEVEL_LABELS,
  SUPERVISION_LEVELS,
} from "@sutura/domain/cases";
import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { type Control, useController } from "react-hook-form";
import { chooseFromSheet } from "@/components/ui/action-sheet";
import { Button } from "@/components/ui/button";
import { SelectField } from "@/components/ui/select-field";
import { CASE_SUGGESTIONS_QUERY } from "./case-queries";
import { SuggestionField } from "./suggestion-field";

const LEVEL_ICONS = {
  supervisor_scrubbed: "users",
  supervisor_unscrubbed: "eye",
  independent: "user",
  teaching: "award",
} as const;

const LEVEL_CHOICES = [
  ...SUPERVISION_LEVELS.map((level) => ({
    level,
    icon: LEVEL_ICONS[level],
    label: SUPERVISION_LEVEL_LABELS[level],
  })),
  { level: null, icon: "minus", label: NOT_RECORDED_LABEL } as const,
];

interface SupervisionFieldsProps {
  control: Control<CaseFormValues>;
  values: CaseFormValues;
}

/** Optional fields, collapsed until the user asks for them or one has a value. */
export function SupervisionFields({ control, values }: SupervisionFieldsProps) {
  const { data: history } = useQuery(CASE_SUGGESTIONS_QUERY);
  const { field } = useController({ control, name: "supervisionLevel" });
  const [isExpanded, setIsExpanded] = useState(
    Boolean(values.supervisionLevel || values.supervisor || values.hospital)
  );

  async function chooseLevel() {
    const choice = await chooseFromSheet("Supervision", LEVEL_CHOICES);
    if (choice) {
      field.onChange(choice.level);
    }
  }

  if (!isExpanded) {
    return (
      <Button
        icon="plus"
        isCompact
        label="Add supervision and hospital"
        onPress={() => setIsExpanded(true)}
        variant="secondary"
      />
    );
  }
  return (
    <>
      <SelectField
        label="Supervision (optional)"
        onPress={chooseLevel}
        valueLabel={formatCaseValues(values).supervisionLevel}
      />
      <SuggestionField
        control={control}
        history={history?.supervisors}
        name="supervisor"
      />
      <SuggestionField
        control={control}
        history={history?.hospitals}
        name="hospital"
      />
    </>
  );
}
