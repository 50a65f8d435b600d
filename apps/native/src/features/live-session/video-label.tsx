import { getTileState, type Tile } from "@sutura/live-session/tiles";
import { View } from "react-native";
import { Icon, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";

const TILE_ICONS = {
  screen: "monitor",
  muted: "mic-off",
  unmuted: "mic",
} as const;

export function getTileIcon(tile: Tile): IconName {
  return TILE_ICONS[getTileState(tile)];
}

interface VideoLabelProps {
  icon: IconName;
  label: string;
}

/** A caption that stays legible on any video. */
export function VideoLabel({ icon, label }: VideoLabelProps) {
  return (
    <View className="max-w-full flex-row items-center gap-1 rounded-full bg-background px-2 py-[3px]">
      <Icon name={icon} size={12} />
      <Text className="shrink" numberOfLines={1} variant="tag">
        {label}
      </Text>
    </View>
  );
}
