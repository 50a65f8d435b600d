import type { LiveSession } from "@sutura/live-session/types";
import { useStage } from "@sutura/live-session/use-stage";
import { FlatList, useWindowDimensions, View } from "react-native";
import { StageView } from "./stage-view";
import { TileView } from "./tile-view";

const GUTTER = 16;
const TILE_GAP = 8;
const TILE_HEIGHT_FRACTION = 0.14;
const LANDSCAPE_TILE_SIZE = { width: 116, height: 92 };

interface VideoAreaProps {
  isAudioOnly: boolean;
  isFrontCamera: boolean;
  isLandscape: boolean;
  liveSession: LiveSession;
}

/** The stage and the strip of other tiles. */
export function VideoArea({
  liveSession,
  isAudioOnly,
  isFrontCamera,
  isLandscape,
}: VideoAreaProps) {
  const stage = useStage(liveSession, isAudioOnly);
  const windowSize = useWindowDimensions();
  // Part of the next tile shows that the strip scrolls.
  const visibleTileCount = stage.otherTiles.length > 3 ? 2.7 : 3;
  const portraitTileSize = {
    width:
      (windowSize.width - 2 * GUTTER + TILE_GAP) / visibleTileCount - TILE_GAP,
    height: windowSize.height * TILE_HEIGHT_FRACTION,
  };

  return (
    <>
      <StageView stage={stage} />
      {stage.otherTiles.length > 0 ? (
        <View>
          <FlatList
            contentContainerStyle={{ gap: TILE_GAP }}
            data={stage.otherTiles}
            horizontal={!isLandscape}
            initialNumToRender={4}
            key={String(isLandscape)}
            renderItem={({ item }) => (
              <TileView
                isMirrored={item.participant.isLocal && isFrontCamera}
                onPress={() => stage.pinTile(item.id)}
                size={isLandscape ? LANDSCAPE_TILE_SIZE : portraitTileSize}
                tile={item}
              />
            )}
            showsHorizontalScrollIndicator={false}
            showsVerticalScrollIndicator={false}
            // A mounted tile receives video, so few are kept outside the viewport.
            windowSize={2}
          />
        </View>
      ) : null}
    </>
  );
}
