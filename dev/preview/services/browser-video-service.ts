import { BrowserVideoView } from "@sutura/live-session/browser/video-view";
import { useDevSession } from "@sutura/live-session/dev/use-dev-session";
import { useLocalMedia } from "@sutura/live-session/livekit/use-local-media";
import type {
  AudioOutput,
  CallAudio,
  VideoService,
} from "@/services/video-service";

let selectedOutput: AudioOutput | null = null;

/** A browser routes audio by itself. */
const fakeCallAudio: CallAudio = {
  startSession: () => Promise.resolve(),
  stopSession: () => Promise.resolve(),
  listOutputs: () => Promise.resolve(["speaker", "earpiece"]),
  getSelectedOutput: () => selectedOutput,
  selectOutput(output) {
    selectedOutput = output;
    return Promise.resolve();
  },
};

export const browserVideoService: VideoService = {
  audio: fakeCallAudio,
  useLiveSession: useDevSession,
  useLocalMedia,
  VideoView: BrowserVideoView,
};
