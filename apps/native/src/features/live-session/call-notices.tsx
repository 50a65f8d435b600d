import {
  CONNECTION_NOTICES,
  getDeviceNotice,
  isAnyDeviceDenied,
} from "@sutura/live-session/labels";
import type { ConnectionStatus, LocalMedia } from "@sutura/live-session/types";
import type { AudioOnlyMode } from "@sutura/live-session/use-audio-only-mode";
import { openSettings } from "expo-linking";
import { Notice } from "@/components/ui/notice";

export function DeviceNotice({ localMedia }: { localMedia: LocalMedia }) {
  const message = getDeviceNotice(localMedia);

  return message ? (
    <Notice
      action={
        isAnyDeviceDenied(localMedia)
          ? { label: "Settings", onPress: openSettings }
          : undefined
      }
      icon={localMedia.microphone.failure ? "mic-off" : "video-off"}
      message={message}
      tone="warning"
    />
  ) : null;
}

interface ConnectionNoticeProps {
  audioOnlyMode: AudioOnlyMode;
  status: ConnectionStatus;
}

export function ConnectionNotice({
  status,
  audioOnlyMode,
}: ConnectionNoticeProps) {
  if (status === "reconnecting") {
    return (
      <Notice
        icon="wifi-off"
        message={CONNECTION_NOTICES.reconnecting}
        tone="warning"
      />
    );
  }
  if (audioOnlyMode.isOn) {
    return (
      <Notice
        action={{
          label: "Show video",
          onPress: () => audioOnlyMode.setIsOn(false),
        }}
        icon="headphones"
        message={CONNECTION_NOTICES.audioOnly}
      />
    );
  }
  return status === "poor" ? (
    <Notice
      action={{
        label: "Audio only",
        onPress: () => audioOnlyMode.setIsOn(true),
      }}
      icon="wifi"
      message={CONNECTION_NOTICES.poor}
      tone="warning"
    />
  ) : null;
}
