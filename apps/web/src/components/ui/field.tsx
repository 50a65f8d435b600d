import { countCharacters, formatNumber } from "@sutura/domain/text";
import { type ComponentProps, type ReactNode, useId } from "react";
import {
  type Control,
  type FieldPath,
  type FieldValues,
  useController,
} from "react-hook-form";
import { cn } from "@/lib/class-names";
import { Input, Select, type SelectProps, Textarea } from "./input";

const COUNTER_THRESHOLD_RATIO = 0.8;

interface ControlAttributes {
  "aria-describedby": string | undefined;
  "aria-invalid": boolean;
  id: string;
}

interface FieldProps {
  children: (attributes: ControlAttributes) => ReactNode;
  className?: string;
  error?: string;
  hint?: string;
  label: string;
}

/** A label, a control, and the error or hint that describes it. */
export function Field({ label, hint, error, className, children }: FieldProps) {
  const id = useId();
  const description = error ?? hint;
  const descriptionId = description ? `${id}-description` : undefined;
  return (
    <div className={cn("flex min-w-0 flex-col gap-1.5", className)}>
      <label className="font-medium text-caption" htmlFor={id}>
        {label}
      </label>
      {children({
        id,
        "aria-invalid": Boolean(error),
        "aria-describedby": descriptionId,
      })}
      {description ? (
        <p
          className={cn(
            "text-caption",
            error ? "text-destructive" : "text-muted-foreground"
          )}
          id={descriptionId}
          role={error ? "alert" : undefined}
        >
          {description}
        </p>
      ) : null}
    </div>
  );
}

export interface FormFieldProps<Values extends FieldValues, Output>
  extends Pick<FieldProps, "label" | "hint" | "className"> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  className,
  ...props
}: FormFieldProps<Values, Output> & ComponentProps<"input">) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field {...{ label, hint, className }} error={fieldState.error?.message}>
      {(attributes) => <Input {...attributes} {...field} {...props} />}
    </Field>
  );
}

/** maxLength shows a counter near the limit, and never cuts pasted text. */
export function TextareaField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  className,
  maxLength,
  ...props
}: FormFieldProps<Values, Output> & ComponentProps<"textarea">) {
  const { field, fieldState } = useController({ control, name });
  const length = countCharacters(field.value);
  const counter =
    maxLength && length >= maxLength * COUNTER_THRESHOLD_RATIO
      ? `${formatNumber(length)} / ${formatNumber(maxLength)}`
      : undefined;
  return (
    <Field
      {...{ label, className }}
      error={fieldState.error?.message}
      hint={counter ?? hint}
    >
      {(attributes) => <Textarea {...attributes} {...field} {...props} />}
    </Field>
  );
}

/** The option of emptyLabel sets the value to null. */
export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  emptyLabel,
  ...fieldProps
}: FormFieldProps<Values, Output> &
  Pick<SelectProps<string>, "options" | "emptyLabel">) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field {...fieldProps} error={fieldState.error?.message}>
      {(attributes) => (
        <Select
          {...attributes}
          {...field}
          emptyLabel={emptyLabel}
          onChange={(value) => field.onChange(value ?? null)}
          options={options}
        />
      )}
    </Field>
  );
}
