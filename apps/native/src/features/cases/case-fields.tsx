import { suggestProcedures } from "@sutura/domain/case-suggestions";
import {
  CASE_LIMITS,
  CASE_OUTCOME_LABELS,
  CASE_OUTCOMES,
  CASE_ROLE_LABELS,
  CASE_ROLES,
  type CaseFormValues,
} from "@sutura/domain/cases";
import { useQuery } from "@tanstack/react-query";
import { memo } from "react";
import { type Control, useController } from "react-hook-form";
import { DateField } from "@/components/ui/date-field";
import { Field } from "@/components/ui/field";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { FormTextField } from "@/components/ui/text-field";
import { CASE_SUGGESTIONS_QUERY } from "./case-queries";
import { DiagnosisField } from "./diagnosis-field";
import { SuggestionField } from "./suggestion-field";

const ROLE_OPTIONS = CASE_ROLES.map((value) => ({
  value,
  label: CASE_ROLE_LABELS[value],
}));
const OUTCOME_OPTIONS = CASE_OUTCOMES.map((value) => ({
  value,
  label: CASE_OUTCOME_LABELS[value],
}));

interface CaseFieldsProps {
  control: Control<CaseFormValues>;
  hasAutoFocus: boolean;
  today: string;
}

/** Memoized, because the editor renders again whenever a keystroke saves the draft. */
export const CaseFields = memo(function CaseFields({
  control,
  hasAutoFocus,
  today,
}: CaseFieldsProps) {
  const { data: history } = useQuery(CASE_SUGGESTIONS_QUERY);
  const date = useController({ control, name: "date" });
  const { field: role } = useController({ control, name: "role" });
  const { field: outcome } = useController({ control, name: "outcome" });

  return (
    <>
      <SuggestionField
        autoFocus={hasAutoFocus}
        control={control}
        history={history?.procedures}
        name="procedure"
        suggest={suggestProcedures}
      />
      <Field label="Your role">
        <SegmentedControl
          label="Your role"
          onChange={role.onChange}
          options={ROLE_OPTIONS}
          value={role.value}
        />
      </Field>
      <Field label="Outcome (optional)">
        <SegmentedControl
          label="Outcome"
          onChange={(value) =>
            outcome.onChange(value === outcome.value ? null : value)
          }
          options={OUTCOME_OPTIONS}
          value={outcome.value}
        />
      </Field>
      <DateField
        error={date.fieldState.error?.message}
        label="Date"
        maximumDate={today}
        onChange={date.field.onChange}
        value={date.field.value}
      />
      <DiagnosisField control={control} />
      <FormTextField
        characterLimit={CASE_LIMITS.notes.maxLength}
        control={control}
        label="Notes (optional)"
        multiline
        name="notes"
        placeholder="Findings, technique, what you learned"
      />
    </>
  );
});
