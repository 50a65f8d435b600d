import { PROFESSION_LABELS } from "@sutura/domain/verification";
import { useController } from "react-hook-form";
import { OptionList } from "@/components/ui/option-list";
import { SelectField } from "@/components/ui/select-field";
import { presentSheet } from "@/components/ui/sheet";
import type { VerificationForm } from "./use-verification-form";

const PROFESSION_OPTIONS = Object.entries(PROFESSION_LABELS).map(
  ([value, label]) => ({ value, label })
);

export function ProfessionField({
  control,
}: Pick<VerificationForm["form"], "control">) {
  const { field, fieldState } = useController({ control, name: "profession" });

  async function chooseProfession() {
    const profession = await presentSheet<string>({
      title: "Profession",
      isTall: true,
      renderContent: (close) => (
        <OptionList
          onSelect={close}
          options={PROFESSION_OPTIONS}
          selectedValue={field.value}
        />
      ),
    });
    field.onChange(profession ?? field.value);
  }

  return (
    <SelectField
      error={fieldState.error?.message}
      label="Profession"
      onPress={chooseProfession}
      valueLabel={
        PROFESSION_OPTIONS.find(({ value }) => value === field.value)?.label
      }
    />
  );
}
