import type { Schemas } from "@sutura/api/types";
import type {
  LocalAudioTrack,
  LocalVideoTrack,
  RemoteTrackPublication,
  VideoTrack,
} from "livekit-client";
import type { DrawingMessage } from "./drawing/messages";

export interface Size {
  height: number;
  width: number;
}

/** Screens pass this to a video view without reading it. */
export interface VideoSource {
  /** Null for the user's own video. */
  publication: RemoteTrackPublication | null;
  track: VideoTrack;
}

export interface VideoViewProps {
  fit: "contain" | "cover";
  isMirrored?: boolean;
  /** Receives the size of the frame as it is displayed, after any rotation. */
  onFrameSizeChange?: (frameSize: Size) => void;
  source: VideoSource;
}

export type DeviceFailure = "denied" | "unavailable";

interface LocalDevice<DeviceTrack = unknown> {
  failure: DeviceFailure | null;
  isOn: boolean;
  /** After a failure, turning the device on asks for it again. */
  setIsOn: (isOn: boolean) => void;
  track: DeviceTrack | null;
}

export interface LocalMedia {
  camera: LocalDevice<LocalVideoTrack>;
  flipCamera: () => void;
  isFrontCamera: boolean;
  microphone: LocalDevice<LocalAudioTrack>;
  screen: LocalDevice<LocalVideoTrack>;
}

export type Participant = Schemas["ParticipantProfile"] & {
  camera: VideoSource | null;
  isLocal: boolean;
  isMuted: boolean;
  isSpeaking: boolean;
  /** 0 for a participant who has not spoken. */
  lastSpokeAtMs: number;
  screen: VideoSource | null;
};

export type ConnectionStatus = "connecting" | "good" | "poor" | "reconnecting";

/** Why a call stopped without the user leaving it. */
export type StopReason = "ended" | "removed" | "replaced";

export type Credentials = Schemas["SessionJoinResponse"];

export interface LiveSessionOptions {
  /** For the first connection. They must not change while the hook is mounted. */
  credentials: Credentials;
  localMedia: LocalMedia;
  onConnectFailure: () => void;
  onStop: (reason: StopReason) => void;
  /** Joins through the API again, which also recreates a room that the media server has lost. */
  requestCredentials: () => Promise<Credentials>;
}

/** senderId is null when the message arrives before the announcement of its sender. */
export type MessageListener = (
  message: DrawingMessage,
  senderId: string | null
) => void;

export interface DrawingChannel {
  sendMessage: (message: DrawingMessage) => void;
  subscribe: (listener: MessageListener) => () => void;
}

export interface LiveSession {
  drawingChannel: DrawingChannel;
  localParticipant: Participant;
  remoteParticipants: Participant[];
  status: ConnectionStatus;
}
