import { View } from "react-native";
import { useBottomClearance } from "@/navigation/use-bottom-clearance";
import { Icon, type IconName } from "./icon";
import { PressableScale } from "./pressable-scale";
import { FLOATING_SHADOW } from "./shadows";

/** The space that a list leaves under its last row for this button. */
export const FLOATING_BUTTON_CLEARANCE = 68;

interface FloatingButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

export function FloatingButton({ icon, label, onPress }: FloatingButtonProps) {
  const bottomClearance = useBottomClearance();
  return (
    <View
      className="absolute right-4 rounded-full"
      style={[FLOATING_SHADOW, { bottom: bottomClearance }]}
    >
      <PressableScale
        aria-label={label}
        className="h-14 w-14 items-center justify-center rounded-full bg-primary"
        onPress={onPress}
      >
        <Icon color="primary-foreground" name={icon} size={22} />
      </PressableScale>
    </View>
  );
}
