import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { View } from "react-native";
import { Divider } from "./card";
import { CheckMark } from "./checkbox";
import { EmptyState } from "./empty-state";
import { PressableScale } from "./pressable-scale";
import { SearchField } from "./search-field";
import type { Option } from "./segmented-control";
import { Text } from "./text";

function foldText(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase()
    .trim();
}

interface OptionListProps {
  onSelect: (value: string) => void;
  options: readonly Option[];
  selectedValue?: string;
}

/** A searchable list of choices, for a tall sheet. */
export function OptionList({
  options,
  selectedValue,
  onSelect,
}: OptionListProps) {
  const [searchText, setSearchText] = useState("");

  return (
    <View className="flex-1 gap-2">
      <SearchField label="Search" onChange={setSearchText} value={searchText} />
      <FlashList
        data={options.filter((option) =>
          foldText(option.label).includes(foldText(searchText))
        )}
        ItemSeparatorComponent={Divider}
        keyboardShouldPersistTaps="handled"
        keyExtractor={(option) => option.value}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            message="Try another spelling."
            title="No results"
          />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item: option }) => (
          <PressableScale
            aria-checked={option.value === selectedValue}
            className="min-h-control flex-row items-center gap-3 px-1 py-2"
            onPress={() => onSelect(option.value)}
            role="radio"
          >
            <Text className="flex-1">{option.label}</Text>
            {option.value === selectedValue ? (
              <CheckMark isChecked isRound />
            ) : null}
          </PressableScale>
        )}
      />
    </View>
  );
}
