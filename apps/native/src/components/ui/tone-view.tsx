import { TONES, type Tone } from "@sutura/theme/tones";
import { View, type ViewProps } from "react-native";
import { usePalette } from "@/lib/theme/theme-scope";

interface ToneViewProps extends ViewProps {
  tone: Tone;
}

/** A view filled with a tone's surface colour. */
export function ToneView({ tone, style, ...viewProps }: ToneViewProps) {
  return (
    <View
      style={[{ backgroundColor: usePalette()[TONES[tone].surface] }, style]}
      {...viewProps}
    />
  );
}
