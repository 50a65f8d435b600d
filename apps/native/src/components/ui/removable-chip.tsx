import { View } from "react-native";
import { Icon } from "./icon";
import { PressableScale } from "./pressable-scale";
import { Text } from "./text";

interface RemovableChipProps {
  label: string;
  onRemove: () => void;
}

/** A chosen value. Its touch target is taller than the chip, so rows of chips need no vertical gap. */
export function RemovableChip({ label, onRemove }: RemovableChipProps) {
  return (
    <PressableScale
      aria-label={`Remove ${label}`}
      className="min-h-11 justify-center py-1"
      containerClassName="max-w-64"
      onPress={onRemove}
    >
      <View className="flex-row items-center gap-1.5 rounded-full bg-primary-soft py-2 pr-2.5 pl-3.5">
        <Text
          className="shrink"
          color="primary"
          numberOfLines={1}
          variant="label"
        >
          {label}
        </Text>
        <Icon color="primary" name="x" size={16} />
      </View>
    </PressableScale>
  );
}
