import { clsx } from "clsx";
import { View } from "react-native";
import { useScheme } from "@/lib/theme/theme-scope";
import { useIsLargeText } from "./font-scale";
import { PressableScale } from "./pressable-scale";
import { RAISED_SHADOW } from "./shadows";
import { Text } from "./text";

export interface Option<Value extends string = string> {
  label: string;
  value: Value;
}

interface SegmentedControlProps<Value extends string> {
  label: string;
  onChange: (value: Value) => void;
  options: readonly Option<Value>[];
  value: Value | null;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const isLargeText = useIsLargeText();
  const isStacked = isLargeText && options.length > 2;
  // Equal widths would break a long label at large text or among three segments.
  const widthClass =
    options.length === 2 && !isLargeText ? "flex-1" : "shrink grow";
  // The shadow is invisible in the dark theme, so the outline marks the selection.
  const outlineClass =
    useScheme() === "dark" ? "border-input" : "border-border";

  return (
    <View
      aria-label={label}
      className={clsx(
        "rounded-field bg-muted",
        isStacked ? "flex-col" : "flex-row"
      )}
      role="radiogroup"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <PressableScale
            aria-checked={isSelected}
            className="min-h-11 items-center justify-center px-2.5 py-2"
            containerClassName={isStacked ? "grow-0" : widthClass}
            key={option.value}
            onPress={() => onChange(option.value)}
            role="radio"
          >
            {isSelected ? (
              <View
                className={clsx(
                  "absolute inset-[3px] rounded-xl border bg-card",
                  outlineClass
                )}
                style={RAISED_SHADOW}
              />
            ) : null}
            <Text
              className="text-center"
              color={isSelected ? "foreground" : "muted-foreground"}
              variant={isSelected ? "label" : "caption"}
            >
              {option.label}
            </Text>
          </PressableScale>
        );
      })}
    </View>
  );
}
