import { BrowserVideoView } from "@sutura/live-session/browser/video-view";
import { getStrokeAttributes } from "@sutura/live-session/drawing/appearance";
import { convertToPoint } from "@sutura/live-session/drawing/geometry";
import type { Point } from "@sutura/live-session/drawing/messages";
import type { Size, VideoSource } from "@sutura/live-session/types";
import type { Stage } from "@sutura/live-session/use-stage";
import { type PointerEvent, useState } from "react";
import { cn } from "@/lib/class-names";

function getPointerPoint(event: PointerEvent): Point {
  const bounds = event.currentTarget.getBoundingClientRect();
  return convertToPoint(
    { x: event.clientX - bounds.x, y: event.clientY - bounds.y },
    bounds
  );
}

interface StageVideoProps extends Pick<Stage, "pen" | "strokes"> {
  source: VideoSource;
}

/** The frame is neither cropped nor mirrored, and the drawing surface covers exactly the frame. */
export function StageVideo({ source, pen, strokes }: StageVideoProps) {
  const [frameSize, setFrameSize] = useState<Size | null>(null);

  function handlePointerDown(event: PointerEvent) {
    if (event.isPrimary && event.button === 0) {
      event.currentTarget.setPointerCapture(event.pointerId);
      pen.startStroke(getPointerPoint(event));
    }
  }

  function handlePointerMove(event: PointerEvent) {
    if (event.currentTarget.hasPointerCapture(event.pointerId)) {
      pen.extendStroke(getPointerPoint(event));
    }
  }

  return (
    <div className="absolute inset-0 flex items-center justify-center [container-type:size]">
      <BrowserVideoView
        fit="contain"
        onFrameSizeChange={setFrameSize}
        source={source}
      />
      {frameSize?.height ? (
        <svg
          aria-label="Drawings"
          className={cn(
            "relative touch-none select-none",
            pen.isActive ? "cursor-crosshair" : "pointer-events-none"
          )}
          onPointerDown={handlePointerDown}
          onPointerMove={handlePointerMove}
          role="img"
          style={{
            width: `min(100cqw, ${(100 * frameSize.width) / frameSize.height}cqh)`,
          }}
          viewBox={`0 0 ${frameSize.width} ${frameSize.height}`}
        >
          {strokes.map((stroke) => {
            const { outline, line } = getStrokeAttributes(stroke, frameSize);
            return (
              <g key={stroke.key}>
                <path {...outline} vectorEffect="non-scaling-stroke" />
                <path {...line} vectorEffect="non-scaling-stroke" />
              </g>
            );
          })}
        </svg>
      ) : null}
    </div>
  );
}
