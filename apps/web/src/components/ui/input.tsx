import { ChevronDown } from "lucide-react";
import type { ComponentProps } from "react";
import { cn } from "@/lib/class-names";

const CONTROL_CLASSES =
  "w-full min-w-0 rounded-field border border-input bg-card px-3.5 text-foreground outline-offset-[-1px] placeholder:text-muted-foreground disabled:bg-muted aria-invalid:border-destructive aria-invalid:outline-destructive";

export function Input({ className, ...props }: ComponentProps<"input">) {
  return (
    <input className={cn(CONTROL_CLASSES, "h-11", className)} {...props} />
  );
}

export function Textarea({ className, ...props }: ComponentProps<"textarea">) {
  return (
    <textarea
      className={cn(CONTROL_CLASSES, "block py-2.5", className)}
      dir="auto"
      rows={4}
      {...props}
    />
  );
}

export interface Option<Value extends string = string> {
  label: string;
  value: Value;
}

/** Turns a table of labels, keyed by an enum's values, into options. */
export function buildOptions<Value extends string>(
  labels: Record<Value, string>
): Option<Value>[] {
  // Object.keys widens its result to string.
  const values = Object.keys(labels) as Value[];
  return values.map((value) => ({ value, label: labels[value] }));
}

export interface SelectProps<Value extends string>
  extends Omit<ComponentProps<"select">, "value" | "onChange"> {
  /** Adds a first option that stands for no value. */
  emptyLabel?: string;
  onChange: (value: Value | undefined) => void;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
}

export function Select<Value extends string>({
  options,
  emptyLabel,
  value,
  onChange,
  className,
  ...props
}: SelectProps<Value>) {
  return (
    <div className={cn("relative", className)}>
      <select
        className={cn(CONTROL_CLASSES, "h-11 appearance-none truncate pr-9")}
        onChange={({ target }) =>
          onChange(
            options.find((option) => option.value === target.value)?.value
          )
        }
        value={value ?? ""}
        {...props}
      >
        {emptyLabel ? <option value="">{emptyLabel}</option> : null}
        {options.map((option) => (
          <option key={option.value} value={option.value}>
            {option.label}
          </option>
        ))}
      </select>
      <ChevronDown className="pointer-events-none absolute top-3.5 right-3 size-4 text-muted-foreground" />
    </div>
  );
}
