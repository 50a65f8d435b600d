import type { Size } from "../types";
import type { Point } from "./messages";

const FRACTION_DIGIT_COUNT = 4;

/** Returns the size at which a frame is displayed whole inside a container, or null until both are known. */
export function fitFrame(
  frameSize: Size | null,
  containerSize: Size | null
): Size | null {
  if (!(frameSize?.width && frameSize.height && containerSize)) {
    return null;
  }
  const scale = Math.min(
    containerSize.width / frameSize.width,
    containerSize.height / frameSize.height
  );
  return { width: frameSize.width * scale, height: frameSize.height * scale };
}

function convertToFraction(offset: number, length: number): number {
  const fraction = Math.min(Math.max(offset / length, 0), 1);
  return Number(fraction.toFixed(FRACTION_DIGIT_COUNT));
}

/** position is relative to the displayed frame's top left corner. One outside the frame moves to its edge. */
export function convertToPoint(
  position: { x: number; y: number },
  displaySize: Size
): Point {
  return [
    convertToFraction(position.x, displaySize.width),
    convertToFraction(position.y, displaySize.height),
  ];
}

/** Returns SVG path data. The first point is repeated, so that a stroke of one point shows as a dot. */
export function buildStrokePath(points: Point[], displaySize: Size): string {
  const coordinates = points.map(
    ([x, y]) =>
      `${(x * displaySize.width).toFixed(1)} ${(y * displaySize.height).toFixed(1)}`
  );
  return `M${coordinates[0]}L${coordinates.join("L")}`;
}
