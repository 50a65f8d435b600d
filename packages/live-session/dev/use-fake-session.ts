import { useEffect, useEffectEvent, useState } from "react";
import type { Point } from "../src/drawing/messages";
import { buildLocalParticipant } from "../src/local-participant";
import type {
  DrawingChannel,
  LiveSession,
  LiveSessionOptions,
  MessageListener,
  Participant,
  VideoSource,
} from "../src/types";
import { createPracticePadVideo } from "./practice-pad-video";
import { SCRIPT_EVENT_TYPE, type ScriptChange } from "./script-event";

const NAMES = ["Grace Banda", "Daniel Okoro", "Sofía Reyes"];
const SURGEON_INDEX = 0;
const MENTOR_INDEX = 1;

const CIRCLE_POINTS = Array.from({ length: 41 }, (_, index): Point => {
  const angle = (index / 40) * 2 * Math.PI;
  return [0.58 + 0.13 * Math.cos(angle), 0.38 + 0.09 * Math.sin(angle)];
});
const ARROW_POINTS: Point[] = [
  [0.72, 0.78],
  [0.62, 0.54],
  [0.6, 0.6],
  [0.62, 0.54],
  [0.68, 0.58],
];

function getParticipantId(index: number): string {
  return `scripted-${String(index).padStart(2, "0")}`;
}

function buildParticipant(
  index: number,
  surgeonVideo: VideoSource
): Participant {
  return {
    id: getParticipantId(index),
    displayName: NAMES[index] ?? `Observer ${index + 1}`,
    photoUrl: null,
    isVerified: true,
    isHost: false,
    joinIndex: index + 1,
    camera: index === SURGEON_INDEX ? surgeonVideo : null,
    screen: null,
    isLocal: false,
    isMuted: index > MENTOR_INDEX,
    isSpeaking: index === MENTOR_INDEX,
    lastSpokeAtMs: 0,
  };
}

/** The mentor answers a sync request with two kept strokes on the surgeon's video. */
function createDrawingChannel(): DrawingChannel {
  const listeners = new Set<MessageListener>();
  const tileId = `${getParticipantId(SURGEON_INDEX)}:camera`;

  function deliverStroke(id: string, points: Point[]) {
    for (const listener of listeners) {
      listener(
        { type: "stroke", id, tileId, isKept: true, startIndex: 0, points },
        getParticipantId(MENTOR_INDEX)
      );
    }
  }

  return {
    sendMessage(message) {
      if (message.type === "sync") {
        deliverStroke("circle", CIRCLE_POINTS);
        deliverStroke("arrow", ARROW_POINTS);
      }
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** A call without a media server: a surgeon films a practice pad, a mentor speaks and draws, and others watch. */
export function useFakeSession(options: LiveSessionOptions): LiveSession {
  const [drawingChannel] = useState(createDrawingChannel);
  const [surgeonVideo] = useState(createPracticePadVideo);
  const [script, setScript] = useState<ScriptChange>({});

  const handleScriptEvent = useEffectEvent(
    ({ detail }: CustomEvent<ScriptChange>) => {
      setScript({ ...script, ...detail });
      if (detail.stopReason) {
        options.onStop(detail.stopReason);
      }
    }
  );

  useEffect(() => surgeonVideo.startPainting(), [surgeonVideo]);

  useEffect(() => {
    window.addEventListener(SCRIPT_EVENT_TYPE, handleScriptEvent);
    return () =>
      window.removeEventListener(SCRIPT_EVENT_TYPE, handleScriptEvent);
  }, []);

  return {
    status: script.status ?? "good",
    drawingChannel,
    localParticipant: buildLocalParticipant(options),
    remoteParticipants: Array.from(
      { length: script.remoteParticipantCount ?? NAMES.length },
      (_, index) => buildParticipant(index, surgeonVideo.source)
    ),
  };
}
