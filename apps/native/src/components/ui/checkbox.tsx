import { clsx } from "clsx";
import { View } from "react-native";
import { Icon } from "./icon";
import { PressableScale } from "./pressable-scale";
import { Text } from "./text";

interface CheckMarkProps {
  isChecked: boolean;
  isRound?: boolean;
}

/** The indicator of a checkbox or radio row. The row carries the role and state. */
export function CheckMark({ isChecked, isRound = false }: CheckMarkProps) {
  return (
    <View
      className={clsx(
        "h-6 w-6 items-center justify-center border",
        isRound ? "rounded-full" : "rounded-lg",
        isChecked ? "border-primary bg-primary" : "border-input bg-card"
      )}
    >
      {isChecked ? (
        <Icon color="primary-foreground" name="check" size={15} />
      ) : null}
    </View>
  );
}

interface CheckboxProps {
  isChecked: boolean;
  label: string;
  onChange: (isChecked: boolean) => void;
}

export function Checkbox({ label, isChecked, onChange }: CheckboxProps) {
  return (
    <PressableScale
      aria-checked={isChecked}
      className="min-h-11 flex-row items-center gap-3"
      onPress={() => onChange(!isChecked)}
      role="checkbox"
    >
      <CheckMark isChecked={isChecked} />
      <Text className="flex-1" variant="caption">
        {label}
      </Text>
    </PressableScale>
  );
}
