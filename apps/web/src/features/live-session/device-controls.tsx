import {
  getDeviceNotice,
  isAnyDeviceDenied,
} from "@sutura/live-session/labels";
import type { LocalMedia } from "@sutura/live-session/types";
import { Mic, MicOff, Video, VideoOff } from "lucide-react";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";

interface DeviceProps {
  localMedia: LocalMedia;
}

export function DeviceControls({ localMedia }: DeviceProps) {
  const { microphone, camera } = localMedia;
  return (
    <>
      <Button
        className="w-28"
        icon={microphone.isOn ? Mic : MicOff}
        onClick={() => microphone.setIsOn(!microphone.isOn)}
        variant={microphone.isOn ? "secondary" : "primary"}
      >
        {microphone.isOn ? "Mute" : "Unmute"}
      </Button>
      <Button
        aria-label={camera.isOn ? "Turn camera off" : "Turn camera on"}
        icon={camera.isOn ? Video : VideoOff}
        onClick={() => camera.setIsOn(!camera.isOn)}
        variant={camera.isOn ? "secondary" : "primary"}
      >
        Camera
      </Button>
    </>
  );
}

export function DeviceNotice({ localMedia }: DeviceProps) {
  const message = getDeviceNotice(localMedia);
  return message ? (
    <Notice
      icon={localMedia.microphone.failure ? MicOff : VideoOff}
      role="alert"
    >
      {message}
      {isAnyDeviceDenied(localMedia)
        ? " Allow access from your browser’s address bar."
        : null}
    </Notice>
  ) : null;
}
