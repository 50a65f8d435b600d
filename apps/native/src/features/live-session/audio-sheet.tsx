import type { AudioOnlyMode } from "@sutura/live-session/use-audio-only-mode";
import { View } from "react-native";
import type { IconName } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { ListRow } from "@/components/ui/list-row";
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

export async function showAudioSheet(
  audio: CallAudio,
  audioOnlyMode: AudioOnlyMode
): Promise<void> {
  const outputs = await audio.listOutputs();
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
        <Text className="mt-2" color="accent-text" variant="overline">
          Play sound through
        </Text>
        {outputs.map((output) => (
          <ListRow
            key={output}
            leading={
              <IconTile icon={OUTPUT_APPEARANCES[output].icon} size={40} />
            }
            onPress={() => close(output)}
            title={OUTPUT_APPEARANCES[output].label}
          />
        ))}
      </View>
    ),
  });
  if (selectedOutput) {
    await audio.selectOutput(selectedOutput);
  }
}
