import type {
  LiveSession,
  LiveSessionOptions,
  LocalMedia,
  VideoViewProps,
} from "@sutura/live-session/types";
import type { ComponentType } from "react";

export type AudioOutput =
  | "automatic"
  | "speaker"
  | "earpiece"
  | "headset"
  | "bluetooth";

export interface CallAudio {
  /** The output that the user has selected during this call, if any. */
  getSelectedOutput(): AudioOutput | null;
  /** In order of preference: without a selection, sound plays through the first. */
  listOutputs(): Promise<AudioOutput[]>;
  selectOutput(output: AudioOutput): Promise<void>;
  /** Routes audio for a call, and keeps it running while the phone is locked. Call it again once the microphone is permitted. */
  startSession(): Promise<void>;
  stopSession(): Promise<void>;
}

export interface VideoService {
  audio: CallAudio;
  useLiveSession: (options: LiveSessionOptions) => LiveSession;
  useLocalMedia: () => LocalMedia;
  /** Fills its parent. */
  VideoView: ComponentType<VideoViewProps>;
}
