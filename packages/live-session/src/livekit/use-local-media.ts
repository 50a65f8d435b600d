import {
  createLocalAudioTrack,
  LocalVideoTrack,
  Track,
  TrackEvent,
} from "livekit-client";
import { useEffect, useState } from "react";
import type { LocalMedia } from "../types";
import { type TrackRequest, useCapture } from "./use-capture";

const CAMERA_CONSTRAINTS = { width: 1280, height: 720, frameRate: 30 };
const SCREEN_CONSTRAINTS = {
  width: { max: 1920 },
  height: { max: 1080 },
  frameRate: 15,
};

type VideoRequest = TrackRequest<LocalVideoTrack>;

/**
 * The SDK restarts the tracks that it created when it reconnects, which on a phone selects the front
 * camera. It does not restart a track that wraps the app's own stream.
 */
function wrapVideoStream(
  stream: MediaStream,
  source: Track.Source
): LocalVideoTrack {
  const [streamTrack] = stream.getVideoTracks();
  if (!streamTrack) {
    throw new Error(`the stream for source ${source} has no video track`);
  }
  const track = new LocalVideoTrack(streamTrack);
  track.source = source;
  track.mediaStream = stream;
  return track;
}

function buildCameraRequest(isFrontCamera: boolean): VideoRequest {
  const video = {
    ...CAMERA_CONSTRAINTS,
    facingMode: isFrontCamera ? "user" : "environment",
  };
  return {
    createTrack: async () =>
      wrapVideoStream(
        await navigator.mediaDevices.getUserMedia({ video }),
        Track.Source.Camera
      ),
  };
}

function buildScreenRequest(): VideoRequest {
  return {
    createTrack: async () =>
      wrapVideoStream(
        await navigator.mediaDevices.getDisplayMedia({
          video: SCREEN_CONSTRAINTS,
        }),
        Track.Source.ScreenShare
      ),
  };
}

function useVideoCapture(initialRequest: VideoRequest | null) {
  const [request, setRequest] = useState(initialRequest);
  const { track, failure } = useCapture(request);

  // A track ends when its camera is unplugged, or through the browser's own "Stop sharing" button.
  useEffect(() => {
    const showAsOff = () => setRequest(null);
    track?.on(TrackEvent.Ended, showAsOff);
    return () => {
      track?.off(TrackEvent.Ended, showAsOff);
    };
  }, [track]);

  return [
    { track, failure, isOn: Boolean(request) && !failure },
    setRequest,
  ] as const;
}

/** Muting keeps the track, so that unmuting needs no negotiation with the media server. */
function useMicrophone(): LocalMedia["microphone"] {
  const [request, setRequest] = useState({
    createTrack: createLocalAudioTrack,
  });
  const [isMuted, setIsMuted] = useState(false);
  const { track, failure } = useCapture(request);

  useEffect(() => {
    const showAsMuted = () => setIsMuted(true);
    (isMuted ? track?.mute() : track?.unmute())?.catch(showAsMuted);
    // The SDK mutes a track whose device is lost.
    track?.on(TrackEvent.Muted, showAsMuted);
    return () => {
      track?.off(TrackEvent.Muted, showAsMuted);
    };
  }, [track, isMuted]);

  return {
    track,
    failure,
    isOn: !(isMuted || failure),
    setIsOn(isOn) {
      setIsMuted(!isOn);
      if (isOn && failure) {
        setRequest({ ...request });
      }
    },
  };
}

/** Captures the microphone and the camera while mounted, so that the pre-join check and the call share them. */
export function useLocalMedia(): LocalMedia {
  const microphone = useMicrophone();
  const [isFrontCamera, setIsFrontCamera] = useState(true);
  const [camera, requestCamera] = useVideoCapture(
    buildCameraRequest(isFrontCamera)
  );
  const [screen, requestScreen] = useVideoCapture(null);

  return {
    microphone,
    camera: {
      ...camera,
      setIsOn: (isOn) =>
        requestCamera(isOn ? buildCameraRequest(isFrontCamera) : null),
    },
    screen: {
      ...screen,
      setIsOn: (isOn) => requestScreen(isOn ? buildScreenRequest() : null),
    },
    isFrontCamera,
    flipCamera() {
      // Many phones cannot open a second camera while the first is running.
      camera.track?.stop();
      setIsFrontCamera(!isFrontCamera);
      requestCamera(buildCameraRequest(!isFrontCamera));
    },
  };
}
