import { alignBox } from "./box-geometry";
import { createEditorState, reduceEditorState } from "./editor-state";

const PHOTO_SIZE = { width: 1000, height: 500 };
const DRAWN_BOX = { x: 100, y: 100, width: 200, height: 100 };

function buildDrag([startX, startY], [endX, endY]) {
  return [
    { type: "startDrag", point: { x: startX, y: startY } },
    { type: "moveDrag", point: { x: (startX + endX) / 2, y: endY } },
    { type: "moveDrag", point: { x: endX, y: endY } },
    { type: "endDrag" },
  ];
}

/** Draws DRAWN_BOX, applies the actions, and returns the boxes. */
function applyActions(...actions) {
  return [...buildDrag([300, 200], [100, 100]), ...actions].reduce(
    reduceEditorState,
    createEditorState(PHOTO_SIZE)
  ).boxes;
}

describe("reduceEditorState", () => {
  it("draws a box between the ends of a drag", () => {
    expect(applyActions()).toEqual([DRAWN_BOX]);
  });

  it("ends a drawn box at the photo's edge", () => {
    expect(applyActions(...buildDrag([900, 400], [1200, 700]))[1]).toEqual({
      x: 900,
      y: 400,
      width: 100,
      height: 100,
    });
  });

  it("centres a new box on a tap", () => {
    expect(applyActions(...buildDrag([600, 300], [602, 301]))[1]).toEqual({
      x: 500,
      y: 200,
      width: 200,
      height: 200,
    });
  });

  it("adds no box for a tap on a box", () => {
    expect(applyActions(...buildDrag([150, 150], [152, 151]))).toEqual([
      DRAWN_BOX,
    ]);
  });

  it("moves a dragged box no further than the photo's edge", () => {
    expect(applyActions(...buildDrag([150, 150], [0, 200]))).toEqual([
      { ...DRAWN_BOX, x: 0, y: 150 },
    ]);
  });

  it.each([
    [{ x: 1 }, { ...DRAWN_BOX, x: 130 }],
    [{ growth: 1 }, { x: 85, y: 85, width: 230, height: 130 }],
  ])("adjusts the selected box by %j", (adjustment, expectedBox) => {
    expect(applyActions({ type: "adjustBox", adjustment })).toEqual([
      expectedBox,
    ]);
  });

  it("removes only the selected box", () => {
    expect(applyActions({ type: "addBox" }, { type: "removeBox" })).toEqual([
      DRAWN_BOX,
    ]);
  });

  it.each([
    ["a drawing", buildDrag([500, 300], [700, 400])],
    ["a move", buildDrag([150, 150], [400, 300])],
    ["a removal", [{ type: "removeBox" }]],
  ])("undoes %s in one step", (_name, actions) => {
    expect(applyActions(...actions, { type: "undo" })).toEqual([DRAWN_BOX]);
  });
});

describe("alignBox", () => {
  it("grows a box to JPEG blocks within the photo", () => {
    expect(
      alignBox({ x: 20.5, y: 470, width: 20, height: 29 }, PHOTO_SIZE)
    ).toEqual({ x: 16, y: 464, width: 32, height: 36 });
  });
});
