import { type CaseFormValues, isDiagnosisCode } from "@sutura/domain/cases";
import { type Control, useController } from "react-hook-form";
import { View } from "react-native";
import { FormTextField } from "@/components/ui/text-field";
import { useIsOnline } from "@/lib/api/connectivity";
import { useDebouncedValue } from "@/lib/hooks/use-debounced-value";
import { useDiagnosisDescription, useDiagnosisSearch } from "./case-queries";
import { SuggestionChips } from "./suggestion-chips";

/** Choosing a category such as K35 then offers its subcodes. */
export function DiagnosisField({
  control,
}: {
  control: Control<CaseFormValues>;
}) {
  const isOnline = useIsOnline();
  const { field } = useController({ control, name: "diagnosisCode" });
  const searchText = useDebouncedValue(field.value.trim());
  const diagnoses = useDiagnosisSearch(isOnline ? searchText : "");
  const description = useDiagnosisDescription(searchText);
  const hasNoMatch = diagnoses?.length === 0 && !isDiagnosisCode(searchText);

  return (
    <View className="gap-2">
      <FormTextField
        autoCapitalize="none"
        autoCorrect={false}
        control={control}
        enterKeyHint="done"
        hint={
          hasNoMatch
            ? "No match. Try other words, or type the code."
            : description
        }
        label="Diagnosis (optional)"
        name="diagnosisCode"
        placeholder={isOnline ? "Search ICD-10" : "ICD-10 code"}
      />
      <SuggestionChips
        onSelect={field.onChange}
        options={(diagnoses ?? [])
          .filter(({ code }) => code !== field.value.toUpperCase())
          .map((item) => ({
            value: item.code,
            label: `${item.code} · ${item.description}`,
          }))}
      />
    </View>
  );
}
