import { useMicrophoneLevel } from "@sutura/live-session/browser/use-microphone-level";
import { BrowserVideoView } from "@sutura/live-session/browser/video-view";
import { useDevSession } from "@sutura/live-session/dev/use-dev-session";
import { useLocalMedia } from "@sutura/live-session/livekit/use-local-media";
import type { CallAudio, VideoService } from "@/services/video-service";

/** A browser routes audio by itself. */
const fakeCallAudio: CallAudio = {
  startSession: () => Promise.resolve(),
  stopSession: () => Promise.resolve(),
  listOutputs: () => Promise.resolve(["speaker", "earpiece"]),
  selectOutput: () => Promise.resolve(),
};

export const browserVideoService: VideoService = {
  audio: fakeCallAudio,
  useLiveSession: useDevSession,
  useLocalMedia,
  useMicrophoneLevel,
  VideoView: BrowserVideoView,
};
