import type { LocalMedia } from "@sutura/live-session/types";
import type { Tone } from "@sutura/theme/tones";
import { clsx } from "clsx";
import { ImpactFeedbackStyle, impactAsync } from "expo-haptics";
import { Card } from "@/components/ui/card";
import type { IconName } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { PressableScale } from "@/components/ui/pressable-scale";
import { Text } from "@/components/ui/text";

// Five captions share the width of the screen.
const MAX_CAPTION_SCALE = 1.2;

interface Control {
  accessibilityLabel?: string;
  icon: IconName;
  isDisabled?: boolean;
  label: string;
  onPress: () => void;
  tone?: Tone;
}

function buildDeviceControls({
  microphone,
  camera,
  isFrontCamera,
  flipCamera,
}: LocalMedia): Record<string, Control> {
  return {
    microphone: {
      label: microphone.isOn ? "Mute" : "Unmute",
      icon: microphone.isOn ? "mic" : "mic-off",
      tone: microphone.isOn ? "muted" : "solid",
      onPress() {
        impactAsync(ImpactFeedbackStyle.Medium);
        microphone.setIsOn(!microphone.isOn);
      },
    },
    camera: {
      label: "Camera",
      accessibilityLabel: camera.isOn ? "Turn camera off" : "Turn camera on",
      icon: camera.isOn ? "video" : "video-off",
      tone: camera.isOn ? "muted" : "solid",
      onPress: () => camera.setIsOn(!camera.isOn),
    },
    flip: {
      label: "Flip",
      accessibilityLabel: isFrontCamera
        ? "Flip to back camera"
        : "Flip to front camera",
      icon: "refresh-cw",
      isDisabled: !camera.isOn,
      onPress: flipCamera,
    },
  };
}

interface ControlBarProps {
  extraControls?: Record<string, Control>;
  isVertical?: boolean;
  localMedia: LocalMedia;
}

export function ControlBar({
  localMedia,
  extraControls,
  isVertical = false,
}: ControlBarProps) {
  const controls = { ...buildDeviceControls(localMedia), ...extraControls };

  return (
    <Card className={isVertical ? "px-3 py-1" : "flex-row px-1 py-3.5"}>
      {Object.entries(controls).map(([key, control]) => (
        <PressableScale
          aria-label={control.accessibilityLabel ?? control.label}
          className={clsx(
            "items-center justify-center gap-1",
            control.isDisabled ? "opacity-50" : "opacity-100"
          )}
          containerClassName="flex-1"
          disabled={control.isDisabled}
          key={key}
          onPress={() => control.onPress()}
        >
          <IconTile
            icon={control.icon}
            isRound
            size={isVertical ? 44 : 50}
            tone={control.tone ?? "muted"}
          />
          {isVertical ? null : (
            <Text
              maxFontSizeMultiplier={MAX_CAPTION_SCALE}
              numberOfLines={1}
              variant="tag"
            >
              {control.label}
            </Text>
          )}
        </PressableScale>
      ))}
    </Card>
  );
}
