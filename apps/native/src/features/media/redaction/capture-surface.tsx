import { useEffect, useEffectEvent, useRef } from "react";
import { PixelRatio, View } from "react-native";
import type { Box } from "./box-geometry";
import { type Photo, RedactedPhoto } from "./redacted-photo";

const DISPLAY_TIMEOUT_MS = 15_000;

interface CaptureSurfaceProps {
  boxes: Box[];
  onError: (error: Error) => void;
  onReady: (view: View | null) => void;
  photo: Photo;
}

/**
 * A hidden copy of the photo with one screen pixel for each of its own, since Android captures a view at
 * its layout size. It mounts with its final boxes, so they are in place once the image is displayed.
 */
export function CaptureSurface({
  photo,
  boxes,
  onReady,
  onError,
}: CaptureSurfaceProps) {
  const viewRef = useRef<View>(null);
  const reportTimeout = useEffectEvent(() =>
    onError(
      new Error(`the photo was not displayed in ${DISPLAY_TIMEOUT_MS} ms`)
    )
  );

  useEffect(() => {
    const timeout = setTimeout(() => reportTimeout(), DISPLAY_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, []);

  return (
    <>
      <RedactedPhoto
        boxes={boxes}
        onDisplay={() => onReady(viewRef.current)}
        onError={() => onError(new Error("decoding the photo failed"))}
        photo={photo}
        ref={viewRef}
        scale={1 / PixelRatio.get()}
      />
      <View className="absolute inset-0 bg-background" />
    </>
  );
}
