import { useEffect, useRef } from "react";
import type { VideoViewProps } from "../types";

/** Fills its nearest positioned ancestor. */
export function BrowserVideoView({
  source: { track },
  fit,
  isMirrored = false,
  onFrameSizeChange,
}: VideoViewProps) {
  const elementRef = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    const element = elementRef.current;
    if (element) {
      track.attach(element);
      return () => {
        track.detach(element);
      };
    }
  }, [track]);

  return (
    <video
      muted
      onResize={({ currentTarget }) =>
        onFrameSizeChange?.({
          width: currentTarget.videoWidth,
          height: currentTarget.videoHeight,
        })
      }
      playsInline
      ref={elementRef}
      style={{
        position: "absolute",
        inset: 0,
        width: "100%",
        height: "100%",
        objectFit: fit,
        transform: isMirrored ? "scaleX(-1)" : undefined,
      }}
    />
  );
}
