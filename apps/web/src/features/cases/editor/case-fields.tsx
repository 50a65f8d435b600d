import {
  suggestProcedures,
  suggestValues,
} from "@sutura/domain/case-suggestions";
import {
  CASE_LIMITS,
  CASE_OUTCOME_LABELS,
  CASE_ROLE_LABELS,
  type CaseFormValues,
  MIN_CASE_DATE,
  NOT_RECORDED_LABEL,
  SUPERVISION_LEVEL_LABELS,
} from "@sutura/domain/cases";
import { IDENTIFIER_REMINDER } from "@sutura/domain/patient-identifiers";
import { keepPreviousData } from "@tanstack/react-query";
import { type Control, useWatch } from "react-hook-form";
import { SelectField, TextareaField, TextField } from "@/components/ui/field";
import { buildOptions } from "@/components/ui/input";
import {
  type Suggestion,
  SuggestionField,
} from "@/components/ui/suggestion-field";
import { api } from "@/lib/api/client";
import { useToday } from "../use-today";

const SUGGESTION_COUNT = 5;
const MIN_DIAGNOSIS_QUERY_LENGTH = 2;

function buildSuggestions(values: string[]): Suggestion[] {
  return values.map((value) => ({ value }));
}

function useDiagnosisSuggestions(text: string): Suggestion[] {
  const isSearchable = text.trim().length >= MIN_DIAGNOSIS_QUERY_LENGTH;
  const { data: diagnoses = [] } = api.useQuery(
    "get",
    "/diagnosis-codes",
    { params: { query: { q: text } } },
    {
      enabled: isSearchable,
      placeholderData: isSearchable ? keepPreviousData : undefined,
    }
  );
  return diagnoses
    .slice(0, SUGGESTION_COUNT)
    .map(({ code, description }) => ({ value: code, description }));
}

interface CaseFieldsProps {
  control: Control<CaseFormValues>;
}

export function CaseFields({ control }: CaseFieldsProps) {
  const today = useToday();
  const [procedure, diagnosisCode, supervisor, hospital] = useWatch({
    control,
    name: ["procedure", "diagnosisCode", "supervisor", "hospital"],
  });
  const {
    procedures = [],
    supervisors = [],
    hospitals = [],
  } = api.useQuery("get", "/case-suggestions").data ?? {};
  const diagnosisSuggestions = useDiagnosisSuggestions(diagnosisCode);

  return (
    <div className="grid gap-x-3 gap-y-4 sm:grid-cols-2">
      <SuggestionField
        control={control}
        label="Procedure"
        name="procedure"
        suggestions={buildSuggestions(
          suggestProcedures(procedure, procedures, SUGGESTION_COUNT)
        )}
      />
      <TextField
        control={control}
        label="Date"
        max={today}
        min={MIN_CASE_DATE}
        name="date"
        type="date"
      />
      <SuggestionField
        control={control}
        label="Diagnosis code (optional)"
        name="diagnosisCode"
        placeholder="ICD-10 code, or words to find one"
        suggestions={diagnosisSuggestions}
      />
      <SelectField
        control={control}
        emptyLabel={NOT_RECORDED_LABEL}
        label="Outcome (optional)"
        name="outcome"
        options={buildOptions(CASE_OUTCOME_LABELS)}
      />
      <SelectField
        control={control}
        label="Role"
        name="role"
        options={buildOptions(CASE_ROLE_LABELS)}
      />
      <SelectField
        control={control}
        emptyLabel={NOT_RECORDED_LABEL}
        label="Supervision (optional)"
        name="supervisionLevel"
        options={buildOptions(SUPERVISION_LEVEL_LABELS)}
      />
      <SuggestionField
        control={control}
        label="Supervisor (optional)"
        name="supervisor"
        suggestions={buildSuggestions(
          suggestValues(supervisor, supervisors, SUGGESTION_COUNT)
        )}
      />
      <SuggestionField
        control={control}
        label="Hospital (optional)"
        name="hospital"
        suggestions={buildSuggestions(
          suggestValues(hospital, hospitals, SUGGESTION_COUNT)
        )}
      />
      <TextareaField
        className="col-span-full"
        control={control}
        hint={IDENTIFIER_REMINDER}
        label="Notes (optional)"
        maxLength={CASE_LIMITS.notes.maxLength}
        name="notes"
        rows={3}
      />
    </div>
  );
}
