// JPEG encodes colour in squares of this side.
const JPEG_BLOCK_SIDE_PX = 16;

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  height: number;
  width: number;
}

/** In the photo's pixels, from its top left corner. */
export type Box = Point & Size;

function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

export function clampPoint({ x, y }: Point, photoSize: Size): Point {
  return { x: clamp(x, 0, photoSize.width), y: clamp(y, 0, photoSize.height) };
}

/** Keeps a box visible and inside the photo. */
export function clampBox(box: Box, photoSize: Size): Box {
  const width = clamp(box.width, JPEG_BLOCK_SIDE_PX, photoSize.width);
  const height = clamp(box.height, JPEG_BLOCK_SIDE_PX, photoSize.height);
  return {
    x: clamp(box.x, 0, photoSize.width - width),
    y: clamp(box.y, 0, photoSize.height - height),
    width,
    height,
  };
}

export function createBoxFromCorners(first: Point, second: Point): Box {
  return {
    x: Math.min(first.x, second.x),
    y: Math.min(first.y, second.y),
    width: Math.abs(first.x - second.x),
    height: Math.abs(first.y - second.y),
  };
}

export function translateBox(box: Box, offset: Point): Box {
  return { ...box, x: box.x + offset.x, y: box.y + offset.y };
}

/** Moves each edge outwards by marginPx, or inwards when it is negative. */
export function inflateBox(box: Box, marginPx: number): Box {
  return {
    x: box.x - marginPx,
    y: box.y - marginPx,
    width: box.width + 2 * marginPx,
    height: box.height + 2 * marginPx,
  };
}

/** Grows a box to whole JPEG blocks, so that no pixel is partly covered and compression keeps the box uniform. */
export function alignBox(box: Box, photoSize: Size): Box {
  const alignPoint = (x: number, y: number, round: typeof Math.round) =>
    clampPoint(
      {
        x: round(x / JPEG_BLOCK_SIDE_PX) * JPEG_BLOCK_SIDE_PX,
        y: round(y / JPEG_BLOCK_SIDE_PX) * JPEG_BLOCK_SIDE_PX,
      },
      photoSize
    );
  return createBoxFromCorners(
    alignPoint(box.x, box.y, Math.floor),
    alignPoint(box.x + box.width, box.y + box.height, Math.ceil)
  );
}

export function containsPoint(box: Box, { x, y }: Point): boolean {
  return (
    x >= box.x &&
    x <= box.x + box.width &&
    y >= box.y &&
    y <= box.y + box.height
  );
}

/** Says where a box is, for screen readers. */
export function describeBox(box: Box, index: number, photoSize: Size): string {
  const formatRange = (start: number, length: number, total: number) =>
    [start, start + length]
      .map((position) => `${Math.round((100 * position) / total)}%`)
      .join(" to ");
  return `Box ${index + 1}: ${formatRange(box.x, box.width, photoSize.width)} across, ${formatRange(box.y, box.height, photoSize.height)} down`;
}
