import { countCharacters, formatNumber } from "@sutura/domain/text";
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from "react-hook-form";
import { Field } from "./field";
import { TextInput, type TextInputProps } from "./text-input";

const COUNTER_THRESHOLD = 0.8;

/** Returns "4,200 / 5,000" once the text nears its limit. */
export function formatCounter(
  text: string,
  characterLimit: number | undefined
): string | undefined {
  const characterCount = countCharacters(text);
  if (characterLimit && characterCount >= characterLimit * COUNTER_THRESHOLD) {
    return `${formatNumber(characterCount)} / ${formatNumber(characterLimit)}`;
  }
}

interface TextFieldProps extends TextInputProps {
  /** Shows a counter. Unlike maxLength, it never cuts pasted text. */
  characterLimit?: number;
  error?: string;
  hint?: string;
  label: string;
}

export function TextField({
  label,
  error,
  hint,
  characterLimit,
  ...inputProps
}: TextFieldProps) {
  return (
    <Field
      counter={formatCounter(inputProps.value ?? "", characterLimit)}
      error={error}
      hint={hint}
      label={label}
    >
      <TextInput
        accessibilityHint={error ?? hint}
        aria-label={label}
        className={inputProps.multiline ? "min-h-32" : undefined}
        isInvalid={Boolean(error)}
        {...inputProps}
      />
    </Field>
  );
}

export interface FormFieldProps<Values extends FieldValues> {
  control: Control<Values, unknown, FieldValues>;
  name: FieldPathByValue<Values, string>;
}

/** A TextField bound to a react-hook-form field. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  ...fieldProps
}: FormFieldProps<Values> & TextFieldProps) {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      error={fieldState.error?.message}
      onBlur={field.onBlur}
      onChangeText={field.onChange}
      ref={field.ref}
      value={field.value}
      {...fieldProps}
    />
  );
}
