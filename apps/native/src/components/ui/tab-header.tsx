import type { ReactNode } from "react";
import { View } from "react-native";
import { FontScaleLimit } from "./font-scale";
import { Text } from "./text";

interface TabHeaderProps {
  action?: ReactNode;
  overline: string;
  title: string;
}

/** The heading of a tab's screen. */
export function TabHeader({ overline, title, action }: TabHeaderProps) {
  return (
    <FontScaleLimit>
      <View className="flex-row items-center gap-3 px-4 pt-2 pb-1">
        <View className="flex-1">
          <Text color="accent-text" numberOfLines={1} variant="overline">
            {overline}
          </Text>
          <Text variant="title">{title}</Text>
        </View>
        {action}
      </View>
    </FontScaleLimit>
  );
}
