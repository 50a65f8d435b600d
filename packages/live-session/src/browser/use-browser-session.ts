import { type RemoteTrack, type Room, RoomEvent, Track } from "livekit-client";
import { useLiveKitSession } from "../livekit/use-livekit-session";
import type { LiveSession, LiveSessionOptions } from "../types";

function attachAudio(track: RemoteTrack): void {
  if (track.kind === Track.Kind.Audio) {
    track.attach();
  }
}

function playAudio(room: Room): () => void {
  // A browser that blocks autoplay allows playback inside a click.
  function resumePlayback() {
    if (!room.canPlaybackAudio) {
      room.startAudio();
    }
  }

  room.on(RoomEvent.TrackSubscribed, attachAudio);
  document.addEventListener("click", resumePlayback);
  return () => {
    room.off(RoomEvent.TrackSubscribed, attachAudio);
    document.removeEventListener("click", resumePlayback);
  };
}

export function useBrowserSession(options: LiveSessionOptions): LiveSession {
  return useLiveKitSession(options, playAudio);
}
