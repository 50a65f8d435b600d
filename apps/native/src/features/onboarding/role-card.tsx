import { clsx } from "clsx";
import { View } from "react-native";
import { CheckMark } from "@/components/ui/checkbox";
import { useIsLargeText } from "@/components/ui/font-scale";
import type { IconName } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { PressableScale } from "@/components/ui/pressable-scale";
import { Text } from "@/components/ui/text";

interface RoleCardProps {
  description: string;
  icon: IconName;
  isSelected: boolean;
  onSelect: () => void;
  title: string;
}

export function RoleCard({
  title,
  description,
  icon,
  isSelected,
  onSelect,
}: RoleCardProps) {
  const isLargeText = useIsLargeText();
  return (
    <PressableScale
      aria-checked={isSelected}
      className={clsx(
        "flex-row gap-3 rounded-card",
        isSelected
          ? "border-2 border-primary bg-primary-soft p-[19px]"
          : "border border-border bg-card p-5"
      )}
      onPress={onSelect}
      role="radio"
    >
      {isLargeText ? null : (
        <IconTile icon={icon} tone={isSelected ? "solid" : "accent"} />
      )}
      <View className="flex-1">
        <Text variant="barTitle">{title}</Text>
        <Text color="muted-foreground" variant="caption">
          {description}
        </Text>
      </View>
      <CheckMark isChecked={isSelected} isRound />
    </PressableScale>
  );
}
