import { useForm } from "react-hook-form";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { presentSheet } from "@/components/ui/sheet";
import { ReferenceChip } from "@/features/reference/reference-chip";
import { ReferenceField } from "@/features/reference/reference-field";

/** An empty value does not filter. */
export const NO_FILTERS = { specialty: "", language: "", country: "" };

type MentorFilters = typeof NO_FILTERS;

const FILTER_FIELDS = [
  { name: "specialty", label: "Specialty", listName: "specialties" },
  { name: "language", label: "Language", listName: "languages" },
  { name: "country", label: "Country", listName: "countries" },
] as const;

interface FilterControlProps {
  filters: MentorFilters;
  onChange: (filters: MentorFilters) => void;
}

function FilterForm({ filters, onChange }: FilterControlProps) {
  const form = useForm({ defaultValues: filters });
  return (
    <>
      {FILTER_FIELDS.map((field) => (
        <ReferenceField control={form.control} key={field.name} {...field} />
      ))}
      <Button
        className="mt-2"
        label="Show mentors"
        onPress={form.handleSubmit(onChange)}
      />
      <Button
        label="Clear all"
        onPress={() => form.reset(NO_FILTERS)}
        variant="link"
      />
    </>
  );
}

export function FilterButton({ filters, onChange }: FilterControlProps) {
  async function editFilters() {
    const editedFilters = await presentSheet<MentorFilters>({
      title: "Filter mentors",
      renderContent: (close) => (
        <FilterForm filters={filters} onChange={close} />
      ),
    });
    onChange(editedFilters ?? filters);
  }

  return (
    <Button
      icon="sliders"
      isCompact
      label="Filters"
      onPress={editFilters}
      variant="secondary"
    />
  );
}

export function FilterChips({ filters, onChange }: FilterControlProps) {
  return (
    <View className="-my-1 flex-row flex-wrap gap-x-2">
      {FILTER_FIELDS.filter(({ name }) => filters[name]).map(
        ({ name, listName }) => (
          <ReferenceChip
            key={name}
            listName={listName}
            onRemove={() => onChange({ ...filters, [name]: "" })}
            value={filters[name]}
          />
        )
      )}
    </View>
  );
}
