import { RadioGroup } from "radix-ui";
import type { Option } from "./input";

interface ChoiceGroupProps<Value extends string> {
  label: string;
  onChange: (value: Value) => void;
  options: readonly Option<Value>[];
  value: Value | null;
}

function ChoiceGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
  className,
  itemClassName,
}: ChoiceGroupProps<Value> & { className: string; itemClassName: string }) {
  return (
    <RadioGroup.Root
      aria-label={label}
      className={className}
      // Radix types the value as string, and only reports the values of its items.
      onValueChange={(selectedValue) => onChange(selectedValue as Value)}
      value={value}
    >
      {options.map((option) => (
        <RadioGroup.Item
          className={itemClassName}
          key={option.value}
          value={option.value}
        >
          {option.label}
        </RadioGroup.Item>
      ))}
    </RadioGroup.Root>
  );
}

/** Tabs that switch between the views of one list. */
export function SegmentedControl<Value extends string>(
  props: ChoiceGroupProps<Value>
) {
  return (
    <ChoiceGroup
      className="inline-flex rounded-tile bg-muted p-1"
      itemClassName="h-9 flex-1 whitespace-nowrap rounded-xl px-5 text-caption text-muted-foreground transition-colors hover:text-foreground aria-checked:bg-card aria-checked:font-medium aria-checked:text-foreground aria-checked:shadow-card"
      {...props}
    />
  );
}

export function FilterChips<Value extends string>(
  props: ChoiceGroupProps<Value>
) {
  return (
    <ChoiceGroup
      className="flex flex-wrap gap-2"
      itemClassName="h-9 rounded-full border bg-card px-4 font-medium text-caption transition-colors hover:bg-muted aria-checked:border-primary aria-checked:bg-primary aria-checked:text-primary-foreground"
      {...props}
    />
  );
}
