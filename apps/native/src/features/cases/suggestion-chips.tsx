import { ScrollView } from "react-native";
import { LARGE_FONT_SCALE } from "@/components/ui/font-scale";
import { PressableScale } from "@/components/ui/pressable-scale";
import type { Option } from "@/components/ui/segmented-control";
import { Text } from "@/components/ui/text";

interface SuggestionChipsProps {
  onSelect: (value: string) => void;
  options: Option[];
}

/** One scrolling row, since that is all that fits between a focused field and the keyboard. */
export function SuggestionChips({ options, onSelect }: SuggestionChipsProps) {
  if (options.length === 0) {
    return null;
  }
  return (
    <ScrollView
      className="-mx-4"
      contentContainerClassName="gap-2 px-4"
      horizontal
      // New suggestions start at the beginning of the row.
      key={options[0]?.value}
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
    >
      {options.map(({ value, label }) => (
        <PressableScale
          className="min-h-11 max-w-[272px] justify-center rounded-card bg-primary-soft px-4 py-1"
          key={value}
          onPress={() => onSelect(value)}
        >
          <Text
            color="primary"
            maxFontSizeMultiplier={LARGE_FONT_SCALE}
            numberOfLines={3}
            variant="label"
          >
            {label}
          </Text>
        </PressableScale>
      ))}
    </ScrollView>
  );
}
