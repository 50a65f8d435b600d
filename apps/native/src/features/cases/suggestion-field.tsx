import { suggestValues } from "@sutura/domain/case-suggestions";
import {
  CASE_FIELD_LABELS,
  CASE_LIMITS,
  type CaseFormValues,
} from "@sutura/domain/cases";
import { type Control, useController } from "react-hook-form";
import { Keyboard, View } from "react-native";
import { FormTextField } from "@/components/ui/text-field";
import { SuggestionChips } from "./suggestion-chips";

const MAX_SUGGESTION_COUNT = 8;

interface SuggestionFieldProps {
  autoFocus?: boolean;
  control: Control<CaseFormValues>;
  history?: string[];
  name: "procedure" | "supervisor" | "hospital";
  suggest?: typeof suggestValues;
}

/** A text field that offers earlier values until its text is one of them. */
export function SuggestionField({
  control,
  name,
  history = [],
  suggest = suggestValues,
  autoFocus,
}: SuggestionFieldProps) {
  const { field } = useController({ control, name });
  const isProcedure = name === "procedure";
  const suggestions = suggest(field.value, history, MAX_SUGGESTION_COUNT);

  function selectSuggestion(value: string) {
    field.onChange(value);
    Keyboard.dismiss();
  }

  return (
    <View className="gap-2">
      <FormTextField
        autoCapitalize={isProcedure ? "sentences" : "words"}
        autoCorrect={false}
        autoFocus={autoFocus}
        characterLimit={CASE_LIMITS[name].maxLength}
        control={control}
        enterKeyHint="done"
        label={
          isProcedure
            ? CASE_FIELD_LABELS[name]
            : `${CASE_FIELD_LABELS[name]} (optional)`
        }
        name={name}
        placeholder={suggestions.length > 0 ? "Type or choose" : undefined}
      />
      {suggestions.includes(field.value) ? null : (
        <SuggestionChips
          onSelect={selectSuggestion}
          options={suggestions.map((value) => ({ value, label: value }))}
        />
      )}
    </View>
  );
}
