import { z } from "zod";

// A whole stroke then fits in one data packet, whose limit is 15 KiB.
export const MAX_POINT_COUNT = 500;
const MAX_ID_LENGTH = 100;

const fractionSchema = z.number().min(0).max(1);
const pointSchema = z.tuple([fractionSchema, fractionSchema]);

const strokeMessageSchema = z.object({
  type: z.literal("stroke"),
  id: z.string().max(MAX_ID_LENGTH),
  tileId: z.string().max(MAX_ID_LENGTH),
  isKept: z.boolean(),
  /** The index of points[0] in the stroke, which makes a repeated message harmless. */
  startIndex: z.int().min(0).max(MAX_POINT_COUNT),
  points: z.array(pointSchema).min(1).max(MAX_POINT_COUNT),
});

/** Sent on each connection. Asks every author to send their kept strokes again. */
const syncMessageSchema = z.object({
  type: z.literal("sync"),
  /** The sender, whom the media server may not have announced yet. */
  authorId: z.string().max(MAX_ID_LENGTH),
  /** The sender's strokes that they still hold: none after leaving and rejoining. */
  strokeIds: z.array(z.string().max(MAX_ID_LENGTH)),
});

const drawingMessageSchema = z.discriminatedUnion("type", [
  strokeMessageSchema,
  z.object({ type: z.literal("clear") }),
  syncMessageSchema,
]);

/** Fractions of the video frame's width and height, from its top left corner. */
export type Point = z.infer<typeof pointSchema>;
export type StrokeMessage = z.infer<typeof strokeMessageSchema>;
export type SyncMessage = z.infer<typeof syncMessageSchema>;
export type DrawingMessage = z.infer<typeof drawingMessageSchema>;

/** Messages come from other clients, past our server. Returns null for an invalid one. */
export function parseDrawingMessage(json: string): DrawingMessage | null {
  try {
    return drawingMessageSchema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}
