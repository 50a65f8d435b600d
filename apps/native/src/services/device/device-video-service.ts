// This import installs polyfills that livekit-client needs when it loads, so it stays first.
import { registerGlobals } from "@livekit/react-native";
import { useLiveKitSession } from "@sutura/live-session/livekit/use-livekit-session";
import { useLocalMedia } from "@sutura/live-session/livekit/use-local-media";
import type { VideoService } from "../video-service";
import { deviceCallAudio } from "./device-call-audio";
import { DeviceVideoView } from "./device-video-view";

registerGlobals();

export const deviceVideoService: VideoService = {
  audio: deviceCallAudio,
  useLiveSession: useLiveKitSession,
  useLocalMedia,
  VideoView: DeviceVideoView,
};
