import { useEffect, useEffectEvent, useRef, useState } from "react";
import { isConnected } from "../connection-status";
import type { LiveSession, MessageListener, Participant } from "../types";
import {
  type DrawingMessage,
  MAX_POINT_COUNT,
  type Point,
  type StrokeMessage,
  type SyncMessage,
} from "./messages";
import {
  applyClearMessage,
  applyStrokeMessage,
  applySyncMessage,
  isRecentStroke,
  removeFadedStrokes,
  type Stroke,
} from "./strokes";

const FADE_INTERVAL_MS = 100;

type StrokeOptions = Pick<Stroke, "tileId" | "isKept">;

/** Holds the strokes on every tile, and exchanges them with the other participants. */
export function useStrokes(session: LiveSession) {
  const { drawingChannel, localParticipant, remoteParticipants } = session;
  const [strokes, setStrokes] = useState<Stroke[]>([]);
  const lastSentMessage = useRef<StrokeMessage | null>(null);
  const canSend = isConnected(session);
  const hasChangingStrokes = strokes.some(
    (stroke) => !stroke.isKept || isRecentStroke(stroke, Date.now())
  );

  function applyMessage(message: DrawingMessage, sender: Participant) {
    if (message.type === "stroke") {
      setStrokes((current) =>
        applyStrokeMessage(current, message, sender.id, Date.now())
      );
    } else if (message.type === "clear") {
      setStrokes((current) => applyClearMessage(current, sender));
    }
  }

  function publishMessage(message: DrawingMessage) {
    drawingChannel.sendMessage(message);
    applyMessage(message, localParticipant);
    lastSentMessage.current = message.type === "stroke" ? message : null;
  }

  function resendKeptStrokes() {
    for (const { authorId, id, tileId, isKept, points } of strokes) {
      if (isKept && authorId === localParticipant.id) {
        const stroke = { id, tileId, isKept, points, startIndex: 0 };
        drawingChannel.sendMessage({ type: "stroke", ...stroke });
      }
    }
  }

  function receiveSyncMessage(message: SyncMessage, senderId: string | null) {
    // An unannounced sender cannot be someone who is already in the call.
    const isFromAuthor = senderId
      ? senderId === message.authorId
      : ![localParticipant, ...remoteParticipants].some(
          ({ id }) => id === message.authorId
        );
    if (isFromAuthor) {
      setStrokes((current) => applySyncMessage(current, message));
    }
    resendKeptStrokes();
  }

  function startStroke({ tileId, isKept }: StrokeOptions, ...points: Point[]) {
    const id = Math.random().toString(36).slice(2);
    publishMessage({
      type: "stroke",
      id,
      tileId,
      isKept,
      startIndex: 0,
      points,
    });
  }

  function extendStroke(point: Point) {
    const previous = lastSentMessage.current;
    if (!previous) {
      return;
    }
    const startIndex = previous.startIndex + previous.points.length;
    if (startIndex < MAX_POINT_COUNT) {
      publishMessage({ ...previous, startIndex, points: [point] });
    } else {
      startStroke(previous, ...previous.points, point);
    }
  }

  const receiveMessage = useEffectEvent<MessageListener>(
    (message, senderId) => {
      const sender = remoteParticipants.find(({ id }) => id === senderId);
      if (message.type === "sync") {
        receiveSyncMessage(message, senderId);
      } else if (sender) {
        applyMessage(message, sender);
      }
    }
  );

  const sendSyncMessage = useEffectEvent(() =>
    drawingChannel.sendMessage({
      type: "sync",
      authorId: localParticipant.id,
      strokeIds: strokes
        .filter(({ authorId }) => authorId === localParticipant.id)
        .map(({ id }) => id),
    })
  );

  useEffect(() => drawingChannel.subscribe(receiveMessage), [drawingChannel]);

  // Strokes can have been added or cleared while this device was disconnected.
  useEffect(() => {
    if (canSend) {
      setStrokes((current) =>
        current.filter(({ authorId }) => authorId === localParticipant.id)
      );
      sendSyncMessage();
    }
  }, [canSend, localParticipant.id]);

  useEffect(() => {
    if (hasChangingStrokes) {
      const interval = setInterval(
        () => setStrokes((current) => removeFadedStrokes(current, Date.now())),
        FADE_INTERVAL_MS
      );
      return () => clearInterval(interval);
    }
  }, [hasChangingStrokes]);

  return {
    strokes,
    startStroke,
    extendStroke,
    clearStrokes: () => publishMessage({ type: "clear" }),
  };
}
