import type { ReactNode } from "react";
import { View } from "react-native";
import { BackButton } from "@/navigation/back-button";
import { FontScaleLimit } from "./font-scale";
import { Text } from "./text";

interface TopBarProps {
  action?: ReactNode;
  title?: string;
}

/** The bar of a stacked screen: back, a centred title and one action. */
export function TopBar({ title, action }: TopBarProps) {
  return (
    <FontScaleLimit>
      <View className="min-h-[60px] flex-row items-center gap-2 px-4 py-2">
        <View className="w-11">
          <BackButton />
        </View>
        <Text
          className="flex-1 text-center"
          numberOfLines={1}
          role={title ? "heading" : undefined}
          variant="barTitle"
        >
          {title}
        </Text>
        <View className="min-w-11 items-end">{action}</View>
      </View>
    </FontScaleLimit>
  );
}
