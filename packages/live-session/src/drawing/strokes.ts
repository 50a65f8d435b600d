import type { Participant } from "../types";
import type { Point, StrokeMessage, SyncMessage } from "./messages";

export const STROKE_LIFETIME_MS = 5000;
export const MAX_STROKE_COUNT = 200;
const FADE_DURATION_MS = 1000;

export interface Stroke {
  authorId: string;
  id: string;
  isKept: boolean;
  points: Point[];
  tileId: string;
  /** By this device's clock, so that a wrong clock elsewhere does not affect fading. */
  updatedAtMs: number;
}

export interface VisibleStroke {
  author: Participant;
  isRecent: boolean;
  key: string;
  opacity: number;
  points: Point[];
}

export function applyStrokeMessage(
  strokes: Stroke[],
  { id, tileId, isKept, startIndex, points }: StrokeMessage,
  authorId: string,
  nowMs: number
): Stroke[] {
  const previousStroke = strokes.find(
    (stroke) => stroke.authorId === authorId && stroke.id === id
  );
  const previousPoints = previousStroke?.points.slice(0, startIndex) ?? [];
  const updatedStroke = {
    id,
    tileId,
    isKept,
    authorId,
    points: [...previousPoints, ...points],
    updatedAtMs: nowMs,
  };
  return [
    ...strokes.filter((stroke) => stroke !== previousStroke),
    updatedStroke,
  ].slice(-MAX_STROKE_COUNT);
}

export function applyClearMessage(
  strokes: Stroke[],
  sender: Pick<Participant, "id" | "isHost">
): Stroke[] {
  return sender.isHost
    ? []
    : strokes.filter(({ authorId }) => authorId !== sender.id);
}

/** Removes the strokes that their author no longer holds, and therefore could not clear. */
export function applySyncMessage(
  strokes: Stroke[],
  { authorId, strokeIds }: SyncMessage
): Stroke[] {
  return strokes.filter(
    (stroke) => stroke.authorId !== authorId || strokeIds.includes(stroke.id)
  );
}

function getRemainingMs(stroke: Stroke, nowMs: number): number {
  return Math.max(stroke.updatedAtMs + STROKE_LIFETIME_MS - nowMs, 0);
}

export function isRecentStroke(stroke: Stroke, nowMs: number): boolean {
  return getRemainingMs(stroke, nowMs) > 0;
}

export function removeFadedStrokes(strokes: Stroke[], nowMs: number): Stroke[] {
  return strokes.filter(
    (stroke) => stroke.isKept || isRecentStroke(stroke, nowMs)
  );
}

/** Leaves out the strokes of authors who are not among participants. */
export function listVisibleStrokes(
  strokes: Stroke[],
  participants: Participant[],
  nowMs: number
): VisibleStroke[] {
  return strokes.flatMap((stroke) => {
    const author = participants.find(({ id }) => id === stroke.authorId);
    if (!author) {
      return [];
    }
    const fadeFraction = getRemainingMs(stroke, nowMs) / FADE_DURATION_MS;
    return {
      author,
      key: `${author.id}:${stroke.id}`,
      points: stroke.points,
      isRecent: isRecentStroke(stroke, nowMs),
      opacity: stroke.isKept ? 1 : Math.min(fadeFraction, 1),
    };
  });
}

/** Returns the colleague who drew last, while that stroke is recent. */
export function findActiveAuthor(
  strokes: VisibleStroke[]
): Participant | undefined {
  return strokes
    .filter(({ isRecent, author }) => isRecent && !author.isLocal)
    .at(-1)?.author;
}
