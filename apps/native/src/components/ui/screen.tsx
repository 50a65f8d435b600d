import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

interface ScreenProps {
  /** Decoration that fills the screen behind the content, under the status bar too. */
  backdrop?: ReactNode;
  children: ReactNode;
}

/** Clears the top and side safe areas. Scrolling content clears the bottom with useBottomClearance. */
export function Screen({ children, backdrop }: ScreenProps) {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 overflow-hidden bg-background">
      {backdrop ? (
        <View className="pointer-events-none absolute inset-0 overflow-hidden">
          {backdrop}
        </View>
      ) : null}
      <View
        className="flex-1"
        style={{
          marginTop: insets.top,
          marginLeft: insets.left,
          marginRight: insets.right,
        }}
      >
        {children}
      </View>
    </View>
  );
}
