import { type FieldValues, useController } from "react-hook-form";
import { OptionList } from "@/components/ui/option-list";
import { QueryFallback } from "@/components/ui/query-fallback";
import { SelectField } from "@/components/ui/select-field";
import { presentSheet } from "@/components/ui/sheet";
import { RowSkeletons } from "@/components/ui/skeleton";
import type { FormFieldProps } from "@/components/ui/text-field";
import { api } from "@/lib/api/client";

export type ReferenceListName =
  | "countries"
  | "languages"
  | "specialties"
  | "timezones";

export function useReferenceOptions(listName: ReferenceListName) {
  return api.useQuery("get", `/reference/${listName}`, undefined, {
    staleTime: Number.POSITIVE_INFINITY,
  });
}

const EMPTY_OPTION = { value: "", label: "None" };

interface ReferenceOptionListProps {
  isOptional: boolean;
  listName: ReferenceListName;
  onSelect: (value: string) => void;
  selectedValue?: string;
}

function ReferenceOptionList({
  isOptional,
  listName,
  ...listProps
}: ReferenceOptionListProps) {
  const optionsQuery = useReferenceOptions(listName);
  return optionsQuery.data ? (
    <OptionList
      options={
        isOptional ? [EMPTY_OPTION, ...optionsQuery.data] : optionsQuery.data
      }
      {...listProps}
    />
  ) : (
    <QueryFallback query={optionsQuery} skeleton={<RowSkeletons />} />
  );
}

export function chooseReferenceValue(
  title: string,
  listName: ReferenceListName,
  selectedValue?: string,
  { isOptional = false } = {}
): Promise<string | undefined> {
  return presentSheet<string>({
    title,
    isTall: true,
    renderContent: (close) => (
      <ReferenceOptionList
        isOptional={isOptional}
        listName={listName}
        onSelect={close}
        selectedValue={selectedValue}
      />
    ),
  });
}

interface ReferenceFieldProps<Values extends FieldValues>
  extends FormFieldProps<Values> {
  hint?: string;
  isOptional?: boolean;
  label: string;
  listName: ReferenceListName;
}

/** A form field whose value is chosen from one of the server's searchable lists. */
export function ReferenceField<Values extends FieldValues>({
  control,
  name,
  label,
  listName,
  hint,
  isOptional = false,
}: ReferenceFieldProps<Values>) {
  const { field, fieldState } = useController({ control, name });
  const selectedOption = useReferenceOptions(listName).data?.find(
    (option) => option.value === field.value
  );

  async function chooseValue() {
    field.onChange(
      (await chooseReferenceValue(label, listName, field.value, {
        isOptional,
      })) ?? field.value
    );
  }

  return (
    <SelectField
      error={fieldState.error?.message}
      hint={hint}
      label={isOptional ? `${label} (optional)` : label}
      onPress={chooseValue}
      valueLabel={selectedOption?.label ?? field.value}
    />
  );
}
