import {
  type Box,
  clampBox,
  clampPoint,
  containsPoint,
  createBoxFromCorners,
  inflateBox,
  type Point,
  type Size,
  translateBox,
} from "./box-geometry";

// These are fractions of the photo's longer side.
const DEFAULT_BOX_SIDE = 0.2;
const ADJUSTMENT_STEP = 0.03;
const MAX_TAP_DISTANCE = 0.015;

/** A change to the selected box, in steps. */
type Adjustment = Partial<Point & { growth: number }>;

export interface EditorState {
  boxes: Box[];
  /** index is that of the box being moved, or the next free one while drawing. */
  drag: { index: number; initialBoxes: Box[]; origin: Point } | null;
  photoSize: Size;
  /** No box is selected while this is out of range. */
  selectedIndex: number;
  undoStack: Box[][];
}

export type EditorAction =
  | { type: "startDrag" | "moveDrag"; point: Point }
  | { type: "selectBox"; index: number }
  | { type: "adjustBox"; adjustment: Adjustment }
  | { type: "endDrag" | "addBox" | "removeBox" | "undo" };

export function createEditorState(photoSize: Size): EditorState {
  return { photoSize, boxes: [], undoStack: [], selectedIndex: -1, drag: null };
}

function convertToPixels(fraction: number, { width, height }: Size): number {
  return fraction * Math.max(width, height);
}

/** Sets the box at index, which may be one past the end, and selects it. */
function setBox(state: EditorState, index: number, box: Box): EditorState {
  const boxes = [...state.boxes];
  boxes[index] = clampBox(box, state.photoSize);
  return { ...state, boxes, selectedIndex: index };
}

function pushUndoEntry(state: EditorState): EditorState {
  return { ...state, undoStack: [...state.undoStack, state.boxes] };
}

function addBox(state: EditorState, center: Point): EditorState {
  const sidePx = convertToPixels(DEFAULT_BOX_SIDE, state.photoSize);
  const box = inflateBox({ ...center, width: 0, height: 0 }, sidePx / 2);
  return setBox(pushUndoEntry(state), state.boxes.length, box);
}

function adjustBox(
  state: EditorState,
  { x = 0, y = 0, growth = 0 }: Adjustment
): EditorState {
  const box = state.boxes[state.selectedIndex];
  if (!box) {
    return state;
  }
  const stepPx = convertToPixels(ADJUSTMENT_STEP, state.photoSize);
  const movedBox = translateBox(box, { x: x * stepPx, y: y * stepPx });
  return setBox(
    pushUndoEntry(state),
    state.selectedIndex,
    inflateBox(movedBox, (growth * stepPx) / 2)
  );
}

function startDrag(state: EditorState, origin: Point): EditorState {
  const { boxes } = state;
  const selectedIndex = boxes.findIndex((box) => containsPoint(box, origin));
  const index = selectedIndex < 0 ? boxes.length : selectedIndex;
  return {
    ...state,
    selectedIndex,
    drag: { index, origin, initialBoxes: boxes },
  };
}

function moveDrag(state: EditorState, point: Point): EditorState {
  if (!state.drag) {
    return state;
  }
  const { index, origin, initialBoxes } = state.drag;
  const offset = { x: point.x - origin.x, y: point.y - origin.y };
  const isFirstMove = state.boxes === initialBoxes;
  const tapDistancePx = convertToPixels(MAX_TAP_DISTANCE, state.photoSize);
  if (isFirstMove && Math.hypot(offset.x, offset.y) <= tapDistancePx) {
    return state;
  }
  const movedBox = initialBoxes[index];
  return setBox(
    isFirstMove ? pushUndoEntry(state) : state,
    index,
    movedBox
      ? translateBox(movedBox, offset)
      : createBoxFromCorners(origin, clampPoint(point, state.photoSize))
  );
}

/** A tap outside every box adds one there. */
function endDrag(state: EditorState): EditorState {
  const { drag, boxes } = state;
  const idleState = { ...state, drag: null };
  return drag?.index === boxes.length
    ? addBox(idleState, drag.origin)
    : idleState;
}

function replaceBoxes(state: EditorState, boxes: Box[]): EditorState {
  const selectedIndex =
    boxes.length === state.boxes.length
      ? state.selectedIndex
      : boxes.length - 1;
  return { ...state, boxes, selectedIndex, drag: null };
}

export function reduceEditorState(
  state: EditorState,
  action: EditorAction
): EditorState {
  const { boxes, photoSize, selectedIndex, undoStack } = state;
  switch (action.type) {
    case "startDrag":
      return startDrag(state, action.point);
    case "moveDrag":
      return moveDrag(state, action.point);
    case "endDrag":
      return endDrag(state);
    case "addBox":
      return addBox(state, { x: photoSize.width / 2, y: photoSize.height / 2 });
    case "selectBox":
      return { ...state, selectedIndex: action.index };
    case "adjustBox":
      return adjustBox(state, action.adjustment);
    case "removeBox":
      return replaceBoxes(
        pushUndoEntry(state),
        boxes.filter((_box, index) => index !== selectedIndex)
      );
    case "undo":
      return replaceBoxes(
        { ...state, undoStack: undoStack.slice(0, -1) },
        undoStack.at(-1) ?? boxes
      );
    default:
      return state;
  }
}
