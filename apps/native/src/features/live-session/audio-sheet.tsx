import type { AudioOnlyMode } from "@sutura/live-session/use-audio-only-mode";
import { View } from "react-native";
import { CheckMark } from "@/components/ui/checkbox";
import type { IconName } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { ListHeading } from "@/components/ui/list-heading";
import { PressableScale } from "@/components/ui/pressable-scale";
import { presentSheet } from "@/components/ui/sheet";
import { SwitchRow } from "@/components/ui/switch-row";
import { Text } from "@/components/ui/text";
import type { AudioOutput, CallAudio } from "@/services/video-service";

const OUTPUT_APPEARANCES: Record<
  AudioOutput,
  { icon: IconName; label: string }
> = {
  automatic: { icon: "headphones", label: "Headphones, when connected" },
  bluetooth: { icon: "bluetooth", label: "Bluetooth" },
  headset: { icon: "headphones", label: "Headphones" },
  speaker: { icon: "volume-2", label: "Speaker" },
  earpiece: { icon: "smartphone", label: "Phone earpiece" },
};

interface OutputRowProps {
  isChecked: boolean;
  onPress: () => void;
  output: AudioOutput;
}

function OutputRow({ output, isChecked, onPress }: OutputRowProps) {
  const { icon, label } = OUTPUT_APPEARANCES[output];
  return (
    <PressableScale
      aria-checked={isChecked}
      className="min-h-14 flex-row items-center gap-3 py-2"
      onPress={onPress}
      role="radio"
    >
      <IconTile icon={icon} size={40} />
      <Text className="flex-1">{label}</Text>
      <CheckMark isChecked={isChecked} isRound />
    </PressableScale>
  );
}

export async function showAudioSheet(
  audio: CallAudio,
  audioOnlyMode: AudioOnlyMode
): Promise<void> {
  const outputs = await audio.listOutputs();
  const currentOutput =
    outputs.find((output) => output === audio.getSelectedOutput()) ??
    outputs[0];
  const selectedOutput = await presentSheet<AudioOutput>({
    title: "Audio",
    renderContent: (close) => (
      <View>
        <SwitchRow
          description="Turns off your camera and everyone’s video. Best on a weak connection."
          isOn={audioOnlyMode.isOn}
          label="Audio only"
          onChange={(isOn) => {
            audioOnlyMode.setIsOn(isOn);
            close();
          }}
        />
        <ListHeading className="mt-2">Play sound through</ListHeading>
        <View aria-label="Play sound through" role="radiogroup">
          {outputs.map((output) => (
            <OutputRow
              isChecked={output === currentOutput}
              key={output}
              onPress={() => close(output)}
              output={output}
            />
          ))}
        </View>
      </View>
    ),
  });
  if (selectedOutput) {
    await audio.selectOutput(selectedOutput);
  }
}
