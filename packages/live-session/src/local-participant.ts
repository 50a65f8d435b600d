import type {
  LiveSessionOptions,
  LocalMedia,
  Participant,
  VideoSource,
} from "./types";

export function getLocalVideo({
  track,
}: LocalMedia["camera" | "screen"]): VideoSource | null {
  return track && { track, publication: null };
}

/** Built from the devices rather than the room, so that it also exists while disconnected. */
export function buildLocalParticipant({
  credentials,
  localMedia,
}: LiveSessionOptions): Participant {
  return {
    ...credentials.participant,
    camera: getLocalVideo(localMedia.camera),
    isLocal: true,
    isMuted: !localMedia.microphone.isOn,
    isSpeaking: false,
    lastSpokeAtMs: 0,
    screen: getLocalVideo(localMedia.screen),
  };
}
