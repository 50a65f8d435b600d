import { ArrowRight } from "lucide-react";
import { Select, type SelectProps } from "@/components/ui/input";

interface MappingRowProps<Value extends string> extends SelectProps<Value> {
  caption: string;
  label: string;
}

/** Something in the file, and what it becomes in Sutura. */
export function MappingRow<Value extends string>({
  label,
  caption,
  ...selectProps
}: MappingRowProps<Value>) {
  return (
    <div className="flex items-center gap-3 py-1.5">
      <div className="min-w-0 flex-1">
        <p className="truncate" title={label}>
          {label}
        </p>
        <p className="truncate text-caption text-muted-foreground">{caption}</p>
      </div>
      <ArrowRight className="size-4 text-muted-foreground" />
      <Select aria-label={label} className="w-44" {...selectProps} />
    </div>
  );
}
