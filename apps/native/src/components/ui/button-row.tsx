import { Children, type ReactNode } from "react";
import { View } from "react-native";
import { useIsLargeText } from "./font-scale";

/** Buttons of equal width, side by side. With large text they stack, so that no label breaks inside a word. */
export function ButtonRow({ children }: { children: ReactNode }) {
  if (useIsLargeText()) {
    return <View className="flex-col gap-2">{children}</View>;
  }
  return (
    <View className="flex-row gap-3">
      {Children.map(children, (button) => (
        <View className="flex-1">{button}</View>
      ))}
    </View>
  );
}
