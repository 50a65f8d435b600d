import { describe, expect, it } from "vitest";
import { buildStrokePath, convertToPoint, fitFrame } from "./geometry";

const FRAME_SIZE = { width: 1280, height: 720 };

describe("fitFrame", () => {
  it.each([
    [
      { width: 320, height: 600 },
      { width: 320, height: 180 },
    ],
    [
      { width: 900, height: 360 },
      { width: 640, height: 360 },
    ],
  ])("fits the whole frame into %o", (containerSize, expectedSize) => {
    expect(fitFrame(FRAME_SIZE, containerSize)).toEqual(expectedSize);
  });

  it("returns null for a video that has no frame yet", () => {
    expect(fitFrame({ width: 0, height: 0 }, FRAME_SIZE)).toBeNull();
  });
});

describe("convertToPoint", () => {
  it("returns fractions of the frame", () => {
    expect(convertToPoint({ x: 320, y: 540 }, FRAME_SIZE)).toEqual([
      0.25, 0.75,
    ]);
  });

  it("moves a position outside the frame to its edge", () => {
    expect(convertToPoint({ x: -5, y: 900 }, FRAME_SIZE)).toEqual([0, 1]);
  });
});

describe("buildStrokePath", () => {
  it("draws a single point as a line of no length", () => {
    expect(buildStrokePath([[0.5, 0.5]], FRAME_SIZE)).toBe(
      "M640.0 360.0L640.0 360.0"
    );
  });
});
