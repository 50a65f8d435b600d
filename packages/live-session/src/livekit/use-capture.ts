import type { LocalTrack } from "livekit-client";
import { useEffect, useState } from "react";
import type { DeviceFailure } from "../types";

// Browsers use the first name, and react-native-webrtc the second.
const DENIAL_ERROR_NAMES = ["NotAllowedError", "SecurityError"];

export interface TrackRequest<CapturedTrack> {
  createTrack: () => Promise<CapturedTrack>;
}

interface CaptureState<CapturedTrack> {
  failure: DeviceFailure | null;
  track: CapturedTrack | null;
}

/** Captures a track for each new request object, and stops the previous one. */
export function useCapture<CapturedTrack extends LocalTrack>(
  request: TrackRequest<CapturedTrack> | null
): CaptureState<CapturedTrack> {
  const [state, setState] = useState<CaptureState<CapturedTrack>>({
    track: null,
    failure: null,
  });

  useEffect(() => {
    if (!request) {
      return;
    }
    let isCurrent = true;
    const capture = request.createTrack().then(
      (track): CaptureState<CapturedTrack> => ({ track, failure: null }),
      (error: Error): CaptureState<CapturedTrack> => ({
        track: null,
        failure: DENIAL_ERROR_NAMES.includes(error.name)
          ? "denied"
          : "unavailable",
      })
    );
    capture.then((result) => isCurrent && setState(result));
    return () => {
      isCurrent = false;
      capture.then(({ track }) => track?.stop());
      setState({ track: null, failure: null });
    };
  }, [request]);

  return state;
}
