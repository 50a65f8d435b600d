import { describe, expect, it } from "vitest";
import type { StrokeMessage } from "./messages";
import {
  applyClearMessage,
  applyStrokeMessage,
  MAX_STROKE_COUNT,
  removeFadedStrokes,
  STROKE_LIFETIME_MS,
  type Stroke,
} from "./strokes";

function addStroke(
  strokes: Stroke[],
  authorId: string,
  fields: Partial<StrokeMessage> = {}
) {
  const message: StrokeMessage = {
    type: "stroke",
    id: "a",
    tileId: "host:camera",
    isKept: false,
    startIndex: 0,
    points: [[0, 0]],
    ...fields,
  };
  return applyStrokeMessage(strokes, message, authorId, 0);
}

function listAuthorIds(strokes: Stroke[]) {
  return strokes.map(({ authorId }) => authorId);
}

describe("applyStrokeMessage", () => {
  it("appends points to their stroke", () => {
    const strokes = addStroke(addStroke([], "mentor"), "mentor", {
      startIndex: 1,
      points: [[1, 1]],
    });

    expect(strokes).toMatchObject([
      {
        points: [
          [0, 0],
          [1, 1],
        ],
      },
    ]);
  });

  it("ignores a repeated message", () => {
    const strokes = addStroke([], "mentor");

    expect(addStroke(strokes, "mentor")).toEqual(strokes);
  });

  it("keeps another author's stroke with the same id", () => {
    const strokes = addStroke(addStroke([], "mentor"), "trainee");

    expect(listAuthorIds(strokes)).toEqual(["mentor", "trainee"]);
  });

  it("drops the oldest stroke past the limit", () => {
    let strokes: Stroke[] = [];
    for (let index = 0; index <= MAX_STROKE_COUNT; index++) {
      strokes = addStroke(strokes, "mentor", { id: String(index) });
    }

    expect(strokes[0]?.id).toBe("1");
  });
});

describe("applyClearMessage", () => {
  it.each([
    [true, []],
    [false, ["trainee"]],
  ])("from a sender with isHost %s leaves the strokes of %j", (isHost, expectedAuthorIds) => {
    const strokes = addStroke(addStroke([], "mentor"), "trainee");

    expect(
      listAuthorIds(applyClearMessage(strokes, { id: "mentor", isHost }))
    ).toEqual(expectedAuthorIds);
  });
});

describe("removeFadedStrokes", () => {
  it.each([
    [STROKE_LIFETIME_MS - 1, ["mentor", "trainee"]],
    [STROKE_LIFETIME_MS, ["mentor"]],
  ])("after %i ms leaves the strokes of %j", (nowMs, expectedAuthorIds) => {
    const strokes = addStroke(
      addStroke([], "mentor", { isKept: true }),
      "trainee"
    );

    expect(listAuthorIds(removeFadedStrokes(strokes, nowMs))).toEqual(
      expectedAuthorIds
    );
  });
});
