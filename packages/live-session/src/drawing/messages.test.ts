import { describe, expect, it } from "vitest";
import { MAX_POINT_COUNT, parseDrawingMessage } from "./messages";

const MESSAGE = {
  type: "stroke",
  id: "a",
  tileId: "b:camera",
  isKept: false,
  startIndex: 0,
  points: [[0.1, 0.2]],
};

describe("parseDrawingMessage", () => {
  it("accepts a stroke", () => {
    expect(parseDrawingMessage(JSON.stringify(MESSAGE))).toEqual(MESSAGE);
  });

  it("refuses text that is not JSON", () => {
    expect(parseDrawingMessage("{")).toBeNull();
  });

  it.each([
    ["an unknown type", { type: "erase" }],
    ["no points", { points: [] }],
    ["a point outside the frame", { points: [[2, 0]] }],
    [
      "too many points",
      { points: new Array(MAX_POINT_COUNT + 1).fill([0, 0]) },
    ],
  ])("refuses %s", (_description, fields) => {
    expect(
      parseDrawingMessage(JSON.stringify({ ...MESSAGE, ...fields }))
    ).toBeNull();
  });
});
