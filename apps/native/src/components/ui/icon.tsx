import Feather from "@expo/vector-icons/Feather";
import type { ColorToken } from "@sutura/theme/colors";
import { usePalette } from "@/lib/theme/theme-scope";

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  color?: ColorToken;
  name: IconName;
  size?: number;
}

export function Icon({ name, color = "foreground", size = 20 }: IconProps) {
  return (
    <Feather aria-hidden color={usePalette()[color]} name={name} size={size} />
  );
}
