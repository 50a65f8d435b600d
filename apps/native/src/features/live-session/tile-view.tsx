import { getFirstName } from "@sutura/domain/text";
import { describeParticipant } from "@sutura/live-session/labels";
import { getTileLabel, type Tile } from "@sutura/live-session/tiles";
import type { Size } from "@sutura/live-session/types";
import { clsx } from "clsx";
import { View } from "react-native";
import { Avatar } from "@/components/ui/avatar";
import { PressableScale } from "@/components/ui/pressable-scale";
import { useServices } from "@/services/app-services";
import { getTileIcon, VideoLabel } from "./video-label";

interface TileViewProps {
  isMirrored: boolean;
  onPress: () => void;
  size: Size;
  tile: Tile;
}

export function TileView({ tile, size, isMirrored, onPress }: TileViewProps) {
  const { VideoView } = useServices().video;
  const { participant, video } = tile;

  return (
    <PressableScale
      accessibilityHint={describeParticipant(participant)}
      aria-label={`Pin ${getTileLabel(tile)}`}
      onPress={onPress}
    >
      <View
        className="items-center justify-end overflow-hidden rounded-tile bg-card p-1.5"
        style={size}
      >
        {video ? (
          <VideoView fit="cover" isMirrored={isMirrored} source={video} />
        ) : (
          <View className="flex-1 justify-center">
            <Avatar size={Math.round(size.height * 0.44)} user={participant} />
          </View>
        )}
        <VideoLabel
          icon={getTileIcon(tile)}
          label={
            participant.isLocal ? "You" : getFirstName(participant.displayName)
          }
        />
        <View
          className={clsx(
            "absolute inset-0 rounded-tile border-2",
            participant.isSpeaking ? "border-primary" : "border-transparent"
          )}
        />
      </View>
    </PressableScale>
  );
}
