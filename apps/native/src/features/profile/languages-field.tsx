import { useController } from "react-hook-form";
import { View } from "react-native";
import { SelectField } from "@/components/ui/select-field";
import { ReferenceChip } from "@/features/reference/reference-chip";
import { chooseReferenceValue } from "@/features/reference/reference-field";
import type { ProfileForm } from "./use-profile-form";

export function LanguagesField({
  control,
}: Pick<ProfileForm["form"], "control">) {
  const { field, fieldState } = useController({ control, name: "languages" });

  async function addLanguage() {
    const language = await chooseReferenceValue("Add a language", "languages");
    if (language && !field.value.includes(language)) {
      field.onChange([...field.value, language]);
    }
  }

  return (
    <View className="gap-1">
      <SelectField
        error={fieldState.error?.message}
        icon="plus"
        label="Languages (optional)"
        onPress={addLanguage}
        placeholder="Add a language"
      />
      {field.value.length > 0 ? (
        <View className="flex-row flex-wrap gap-x-2">
          {field.value.map((language) => (
            <ReferenceChip
              key={language}
              listName="languages"
              onRemove={() =>
                field.onChange(
                  field.value.filter((value) => value !== language)
                )
              }
              value={language}
            />
          ))}
        </View>
      ) : null}
    </View>
  );
}
