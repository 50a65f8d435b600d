import { clsx } from "clsx";
import { Field } from "./field";
import { Icon, type IconName } from "./icon";
import { PressableScale } from "./pressable-scale";
import { Text } from "./text";

interface SelectFieldProps {
  error?: string;
  hint?: string;
  icon?: IconName;
  label: string;
  onPress: () => void;
  placeholder?: string;
  valueLabel?: string;
}

/** Looks like a text field, and opens a picker. */
export function SelectField({
  label,
  valueLabel,
  placeholder = "Choose",
  icon = "chevron-down",
  onPress,
  error,
  hint,
}: SelectFieldProps) {
  return (
    <Field error={error} hint={hint} label={label}>
      <PressableScale
        accessibilityHint={error ?? hint}
        aria-label={`${label}: ${valueLabel || placeholder}`}
        className={clsx(
          "min-h-[50px] flex-row items-center gap-2 rounded-field border bg-card px-4 py-3",
          error ? "border-destructive" : "border-input"
        )}
        onPress={onPress}
      >
        <Text
          className="flex-1"
          color={valueLabel ? "foreground" : "muted-foreground"}
        >
          {valueLabel || placeholder}
        </Text>
        <Icon color="muted-foreground" name={icon} />
      </PressableScale>
    </Field>
  );
}
