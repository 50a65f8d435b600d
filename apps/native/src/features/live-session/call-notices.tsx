import {
  CONNECTION_NOTICES,
  getDeviceNotice,
  isAnyDeviceDenied,
} from "@sutura/live-session/labels";
import type { ConnectionStatus, LocalMedia } from "@sutura/live-session/types";
import type { AudioOnlyMode } from "@sutura/live-session/use-audio-only-mode";
import type { Tone } from "@sutura/theme/tones";
import { openSettings } from "expo-linking";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import type { IconName } from "@/components/ui/icon";
import { Notice } from "@/components/ui/notice";
import { ToneView } from "@/components/ui/tone-view";

interface ActionNoticeProps {
  action?: { label: string; onPress: () => void };
  icon: IconName;
  message: string;
  tone?: Tone;
}

function ActionNotice({
  action,
  tone = "warning",
  ...noticeProps
}: ActionNoticeProps) {
  return (
    <ToneView className="flex-row items-center rounded-tile" tone={tone}>
      <View className="flex-1">
        <Notice tone={tone} {...noticeProps} />
      </View>
      {action ? (
        <Button className="-ml-3" isCompact variant="plain" {...action} />
      ) : null}
    </ToneView>
  );
}

export function DeviceNotice({ localMedia }: { localMedia: LocalMedia }) {
  const message = getDeviceNotice(localMedia);

  return message ? (
    <ActionNotice
      action={
        isAnyDeviceDenied(localMedia)
          ? { label: "Settings", onPress: openSettings }
          : undefined
      }
      icon={localMedia.microphone.failure ? "mic-off" : "video-off"}
      message={message}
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
      <ActionNotice icon="wifi-off" message={CONNECTION_NOTICES.reconnecting} />
    );
  }
  if (audioOnlyMode.isOn) {
    return (
      <ActionNotice
        action={{
          label: "Show video",
          onPress: () => audioOnlyMode.setIsOn(false),
        }}
        icon="headphones"
        message={CONNECTION_NOTICES.audioOnly}
        tone="primary"
      />
    );
  }
  return status === "poor" ? (
    <ActionNotice
      action={{
        label: "Audio only",
        onPress: () => audioOnlyMode.setIsOn(true),
      }}
      icon="wifi"
      message={CONNECTION_NOTICES.poor}
    />
  ) : null;
}
