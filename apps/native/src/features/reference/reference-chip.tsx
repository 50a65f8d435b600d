import { RemovableChip } from "@/components/ui/removable-chip";
import { type ReferenceListName, useReferenceOptions } from "./reference-field";

interface ReferenceChipProps {
  listName: ReferenceListName;
  onRemove: () => void;
  value: string;
}

export function ReferenceChip({
  listName,
  value,
  onRemove,
}: ReferenceChipProps) {
  const label = useReferenceOptions(listName).data?.find(
    (option) => option.value === value
  )?.label;
  return <RemovableChip label={label ?? value} onRemove={onRemove} />;
}
