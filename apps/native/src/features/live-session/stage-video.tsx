import { getStrokeAttributes } from "@sutura/live-session/drawing/appearance";
import {
  convertToPoint,
  fitFrame,
} from "@sutura/live-session/drawing/geometry";
import type { VisibleStroke } from "@sutura/live-session/drawing/strokes";
import type { Size, VideoSource } from "@sutura/live-session/types";
import type { Pen } from "@sutura/live-session/use-stage";
import { useState } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Svg, { G, Path } from "react-native-svg";
import { useServices } from "@/services/app-services";

interface DrawingSurfaceProps {
  pen: Pen;
  size: Size;
  strokes: VisibleStroke[];
}

function DrawingSurface({ size, pen, strokes }: DrawingSurfaceProps) {
  const drawGesture = Gesture.Pan()
    .enabled(pen.isActive)
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin((event) => pen.startStroke(convertToPoint(event, size)))
    .onUpdate((event) => pen.extendStroke(convertToPoint(event, size)));

  return (
    <GestureDetector gesture={drawGesture}>
      <View
        accessible
        aria-label="Drawings"
        collapsable={false}
        role="img"
        style={size}
      >
        <Svg {...size}>
          {strokes.map((stroke) => {
            const { outline, line } = getStrokeAttributes(stroke, size);
            return (
              <G key={stroke.key}>
                <Path {...outline} />
                <Path {...line} />
              </G>
            );
          })}
        </Svg>
      </View>
    </GestureDetector>
  );
}

interface StageVideoProps extends Omit<DrawingSurfaceProps, "size"> {
  source: VideoSource;
}

/** The frame is neither cropped nor mirrored, so that everyone sees the same anatomy under a stroke. */
export function StageVideo({ source, pen, strokes }: StageVideoProps) {
  const { VideoView } = useServices().video;
  const [containerSize, setContainerSize] = useState<Size | null>(null);
  const [frameSize, setFrameSize] = useState<Size | null>(null);
  const displaySize = fitFrame(frameSize, containerSize);

  return (
    <View
      className="absolute inset-0 items-center justify-center"
      onLayout={({ nativeEvent }) => setContainerSize(nativeEvent.layout)}
    >
      <VideoView
        fit="contain"
        onFrameSizeChange={setFrameSize}
        source={source}
      />
      {displaySize ? (
        <DrawingSurface pen={pen} size={displaySize} strokes={strokes} />
      ) : null}
    </View>
  );
}
