import { useState } from "react";
import type { LocalMedia } from "./types";

export interface AudioOnlyMode {
  isOn: boolean;
  setIsOn: (isOn: boolean) => void;
}

/** Entering the mode turns the camera off. Leaving it does not turn the camera on unasked. */
export function useAudioOnlyMode({ camera }: LocalMedia): AudioOnlyMode {
  const [isOn, setIsOn] = useState(false);

  return {
    isOn,
    setIsOn(isAudioOnly) {
      setIsOn(isAudioOnly);
      if (isAudioOnly) {
        camera.setIsOn(false);
      }
    },
  };
}
