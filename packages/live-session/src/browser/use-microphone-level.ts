import { useTrackVolume } from "@livekit/components-react";
import type { LocalMedia } from "../types";

/** Returns a value from 0 to 1. */
export function useMicrophoneLevel({ microphone }: LocalMedia): number {
  return useTrackVolume(microphone.track ?? undefined);
}
