import { useEffect } from "react";
import { BackHandler, Platform } from "react-native";

/** While the component is mounted, Android's back button calls onPress instead of navigating. */
export function useBackButton(onPress: () => void): void {
  useEffect(() => {
    if (Platform.OS === "android") {
      const subscription = BackHandler.addEventListener(
        "hardwareBackPress",
        () => {
          onPress();
          return true;
        }
      );
      return () => subscription.remove();
    }
  }, [onPress]);
}
