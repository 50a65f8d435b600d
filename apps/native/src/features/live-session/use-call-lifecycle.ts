import type { LocalMedia } from "@sutura/live-session/types";
import { useKeepAwake } from "expo-keep-awake";
import { useEffect, useEffectEvent, useRef } from "react";
import { AppState, type AppStateStatus } from "react-native";
import { showToast } from "@/components/ui/toast";
import { useServices } from "@/services/app-services";
import type { CallAudio } from "@/services/video-service";

function startAudio(audio: CallAudio): void {
  audio
    .startSession()
    .catch(() =>
      showToast(
        "Keep Sutura open: sound may stop if you lock your phone.",
        "destructive"
      )
    );
}

/** Both systems stop the camera of a background app, which would leave the others with a frozen frame. */
function useBackgroundCameraPause({ camera }: LocalMedia): void {
  const isPaused = useRef(false);

  const handleStateChange = useEffectEvent((state: AppStateStatus) => {
    if (state === "background" && camera.track) {
      isPaused.current = true;
      camera.setIsOn(false);
    } else if (state === "active" && isPaused.current) {
      isPaused.current = false;
      camera.setIsOn(true);
    }
  });

  useEffect(() => {
    const subscription = AppState.addEventListener("change", handleStateChange);
    return () => subscription.remove();
  }, []);
}

/** Keeps the screen awake, and the audio running when the user locks the phone or switches apps. */
export function useCallLifecycle(localMedia: LocalMedia): void {
  const { audio } = useServices().video;
  const hasMicrophone = localMedia.microphone.track !== null;

  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useBackgroundCameraPause(localMedia);

  // biome-ignore lint/correctness/useExhaustiveDependencies: Android's service covers the microphone only if it starts after the permission.
  useEffect(() => startAudio(audio), [audio, hasMicrophone]);

  useEffect(
    () => () => {
      audio.stopSession();
    },
    [audio]
  );
}
