import {
  useConnectionState,
  useRemoteParticipants,
} from "@livekit/components-react";
import {
  ConnectionQuality,
  ConnectionState,
  type LocalTrack,
  type Room,
} from "livekit-client";
import { useEffect, useEffectEvent, useState } from "react";
import { buildLocalParticipant } from "../local-participant";
import type {
  ConnectionStatus,
  LiveSession,
  LiveSessionOptions,
} from "../types";
import {
  buildRemoteParticipant,
  createDrawingChannel,
  createRoom,
} from "./room";
import { maintainConnection } from "./room-connection";

const POOR_QUALITIES = [ConnectionQuality.Poor, ConnectionQuality.Lost];

/** Publishes track on each new connection, and withdraws it when it is replaced. */
function usePublishedTrack(room: Room, track: LocalTrack | null): void {
  const isConnected = useConnectionState(room) === ConnectionState.Connected;

  useEffect(() => {
    const { localParticipant } = room;
    if (isConnected && track && !isPublished(room, track)) {
      // Disconnecting makes the app join again, rather than leave the user unheard without knowing it.
      localParticipant.publishTrack(track).catch(() => {
        if (track.mediaStreamTrack.readyState === "live") {
          room.disconnect(false);
        }
      });
    }
  }, [room, track, isConnected]);

  useEffect(
    () => () => {
      if (track) {
        // This fails only while disconnected, when nothing is published.
        room.localParticipant.unpublishTrack(track).catch(() => undefined);
      }
    },
    [room, track]
  );
}

function isPublished(room: Room, track: LocalTrack): boolean {
  return room.localParticipant
    .getTrackPublications()
    .some((publication) => publication.track === track);
}

function useConnectionStatus(room: Room): ConnectionStatus {
  const isConnected = useConnectionState(room) === ConnectionState.Connected;
  const [hasConnected, setHasConnected] = useState(false);

  if (!isConnected) {
    return hasConnected ? "reconnecting" : "connecting";
  }
  if (!hasConnected) {
    setHasConnected(true);
  }
  return POOR_QUALITIES.includes(room.localParticipant.connectionQuality)
    ? "poor"
    : "good";
}

/**
 * The call, for the phone, the preview and the web app. A browser passes playAudio, a function that
 * returns its cleanup; the phone's WebRTC plays remote audio by itself.
 */
export function useLiveKitSession(
  options: LiveSessionOptions,
  playAudio?: (room: Room) => () => void
): LiveSession {
  const { credentials, localMedia } = options;
  const [room] = useState(createRoom);
  const [drawingChannel] = useState(() => createDrawingChannel(room));
  const requestCredentials = useEffectEvent(options.requestCredentials);
  const onConnectFailure = useEffectEvent(options.onConnectFailure);
  const onStop = useEffectEvent(options.onStop);
  // This also renders again when the local participant's speaking state or connection quality changes.
  const remoteParticipants = useRemoteParticipants({ room });
  const status = useConnectionStatus(room);

  useEffect(() => playAudio?.(room), [room, playAudio]);
  useEffect(
    () =>
      maintainConnection(room, {
        credentials,
        requestCredentials,
        onConnectFailure,
        onStop,
      }),
    [room, credentials]
  );
  usePublishedTrack(room, localMedia.microphone.track);
  usePublishedTrack(room, localMedia.camera.track);
  usePublishedTrack(room, localMedia.screen.track);

  return {
    status,
    drawingChannel,
    localParticipant: {
      ...buildLocalParticipant(options),
      isSpeaking: room.localParticipant.isSpeaking,
    },
    remoteParticipants: remoteParticipants
      .map(buildRemoteParticipant)
      .filter((participant) => participant !== null),
  };
}
