import { MediaStream, RTCView } from "@livekit/react-native-webrtc";
import type {
  Size,
  VideoSource,
  VideoViewProps,
} from "@sutura/live-session/types";
import { useEffect, useState } from "react";
import {
  AppState,
  PixelRatio,
  Platform,
  StyleSheet,
  useWindowDimensions,
} from "react-native";

/** The media server sends a video only while a view asks for it, and in the size that the view needs. */
function useRemoteVideo(
  { publication }: VideoSource,
  viewSize: Size | null
): void {
  useEffect(() => {
    if (!publication) {
      return;
    }
    publication.setEnabled(AppState.currentState !== "background");
    const subscription = AppState.addEventListener("change", (state) =>
      publication.setEnabled(state !== "background")
    );
    return () => {
      subscription.remove();
      publication.setEnabled(false);
    };
  }, [publication]);

  useEffect(() => {
    if (viewSize) {
      publication?.setVideoDimensions({
        width: PixelRatio.getPixelSizeForLayoutSize(viewSize.width),
        height: PixelRatio.getPixelSizeForLayoutSize(viewSize.height),
      });
    }
  }, [publication, viewSize]);
}

/** Uses RTCView, because the SDK's VideoTrack neither reports the frame size nor shows an unpublished track. */
export function DeviceVideoView({
  source,
  fit,
  isMirrored = false,
  onFrameSizeChange,
}: VideoViewProps) {
  const [viewSize, setViewSize] = useState<Size | null>(null);
  const [bufferSize, setBufferSize] = useState<Size | null>(null);
  const windowSize = useWindowDimensions();
  const isWindowPortrait = windowSize.height > windowSize.width;
  const isAndroidCamera = Platform.OS === "android" && !source.publication;
  const stream: unknown = source.track.mediaStream;
  useRemoteVideo(source, viewSize);

  // Android reports the size of its own camera's frames before their rotation, which follows the window.
  useEffect(() => {
    if (bufferSize) {
      const { width, height } = bufferSize;
      const isRotated = isAndroidCamera && height > width !== isWindowPortrait;
      onFrameSizeChange?.(
        isRotated ? { width: height, height: width } : { width, height }
      );
    }
  }, [bufferSize, isAndroidCamera, isWindowPortrait, onFrameSizeChange]);

  return (
    <RTCView
      mirror={isMirrored}
      objectFit={fit}
      onDimensionsChange={({ nativeEvent }) => setBufferSize(nativeEvent)}
      onLayout={({ nativeEvent }) => setViewSize(nativeEvent.layout)}
      streamURL={stream instanceof MediaStream ? stream.toURL() : undefined}
      style={StyleSheet.absoluteFill}
    />
  );
}
