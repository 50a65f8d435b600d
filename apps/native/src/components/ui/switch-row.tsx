import { clsx } from "clsx";
import { View } from "react-native";
import { PressableScale } from "./pressable-scale";
import { Text } from "./text";

interface SwitchRowProps {
  description?: string;
  isDisabled?: boolean;
  isOn: boolean;
  label: string;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, so that its touch target is large. */
export function SwitchRow({
  label,
  description,
  isOn,
  onChange,
  isDisabled = false,
}: SwitchRowProps) {
  return (
    <PressableScale
      accessibilityHint={description}
      aria-checked={isOn}
      aria-label={label}
      className="min-h-14 flex-row items-center gap-4 py-3"
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      role="switch"
    >
      <View className="flex-1">
        <Text
          color={isDisabled ? "muted-foreground" : "foreground"}
          variant="bodyStrong"
        >
          {label}
        </Text>
        {description ? (
          <Text color="muted-foreground" variant="caption">
            {description}
          </Text>
        ) : null}
      </View>
      <View
        className={clsx(
          "w-[52px] rounded-full p-1",
          isOn ? "items-end bg-primary" : "items-start bg-input",
          isDisabled && "opacity-50"
        )}
      >
        <View className="h-6 w-6 rounded-full bg-card" />
      </View>
    </PressableScale>
  );
}
