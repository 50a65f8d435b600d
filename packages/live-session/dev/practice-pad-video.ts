import { LocalVideoTrack } from "livekit-client";
import type { VideoSource } from "../src/types";

const FRAME_SIZE = { width: 600, height: 860 };
const FRAME_INTERVAL_MS = 500;

function paintPracticePad(context: CanvasRenderingContext2D): void {
  context.resetTransform();
  context.fillStyle = "#3F7280";
  context.fillRect(0, 0, FRAME_SIZE.width, FRAME_SIZE.height);
  context.translate(0, 60);
  context.rotate(-0.12);
  context.fillStyle = "#EBC3A2";
  context.fillRect(-100, 150, 800, 490);
  context.fillStyle = "#B96E5C";
  context.fillRect(-100, 305, 800, 9);
  context.fillRect(-100, 480, 800, 9);

  context.strokeStyle = "#23305E";
  context.lineWidth = 6;
  context.lineCap = "round";
  for (let x = -60; x < FRAME_SIZE.width; x += 80) {
    context.stroke(
      new Path2D(`M${x} 350v-80l-18 -22m18 22l20 -20M${x} 525l44 -80`)
    );
  }
}

export function createPracticePadVideo(): {
  source: VideoSource;
  startPainting: () => () => void;
} {
  const canvas = Object.assign(document.createElement("canvas"), FRAME_SIZE);
  const context = canvas.getContext("2d");
  const [streamTrack] = canvas.captureStream().getVideoTracks();
  if (!(context && streamTrack)) {
    throw new Error("the canvas has no 2d context or no video track");
  }

  return {
    source: { track: new LocalVideoTrack(streamTrack), publication: null },
    // A canvas stream emits a frame only when the canvas is painted.
    startPainting() {
      paintPracticePad(context);
      const interval = setInterval(
        () => paintPracticePad(context),
        FRAME_INTERVAL_MS
      );
      return () => clearInterval(interval);
    },
  };
}
