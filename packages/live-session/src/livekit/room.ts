import type { Schemas } from "@sutura/api/types";
import {
  DefaultReconnectPolicy,
  type RemoteParticipant,
  Room,
  RoomEvent,
  Track,
} from "livekit-client";
import { parseDrawingMessage } from "../drawing/messages";
import type { DrawingChannel, Participant, VideoSource } from "../types";

// The SDK's default keeps trying for 45 s, although only our API can recreate a room after a server restart.
const RECONNECT_DELAYS_MS = [0, 300, 1200, 2700];

export function createRoom(): Room {
  return new Room({
    adaptiveStream: { pixelDensity: "screen" },
    dynacast: true,
    reconnectPolicy: new DefaultReconnectPolicy(RECONNECT_DELAYS_MS),
    // useLocalMedia owns the tracks, which outlive a connection.
    stopLocalTrackOnUnpublish: false,
  });
}

export function createDrawingChannel(room: Room): DrawingChannel {
  return {
    sendMessage(message) {
      const payload = new TextEncoder().encode(JSON.stringify(message));
      room.localParticipant
        .publishData(payload, { reliable: true })
        // This fails only while disconnected, which the screen shows.
        .catch(() => undefined);
    },
    subscribe(listener) {
      function handleData(payload: Uint8Array, sender?: RemoteParticipant) {
        const message = parseDrawingMessage(new TextDecoder().decode(payload));
        if (message) {
          listener(message, sender?.identity ?? null);
        }
      }
      room.on(RoomEvent.DataReceived, handleData);
      return () => room.off(RoomEvent.DataReceived, handleData);
    },
  };
}

function getVideoSource(
  participant: RemoteParticipant,
  source: Track.Source
): VideoSource | null {
  const publication = participant.getTrackPublication(source);
  return publication?.videoTrack && !publication.isMuted
    ? { publication, track: publication.videoTrack }
    : null;
}

/** Returns null until the metadata has arrived, which our server signs into each token. */
export function buildRemoteParticipant(
  participant: RemoteParticipant
): Participant | null {
  if (!participant.metadata) {
    return null;
  }
  const profile: Schemas["ParticipantProfile"] = JSON.parse(
    participant.metadata
  );
  return {
    ...profile,
    camera: getVideoSource(participant, Track.Source.Camera),
    isLocal: false,
    isMuted: !participant.isMicrophoneEnabled,
    isSpeaking: participant.isSpeaking,
    lastSpokeAtMs: participant.lastSpokeAt?.getTime() ?? 0,
    screen: getVideoSource(participant, Track.Source.ScreenShare),
  };
}
