import { useEffect } from "react";
import type { ViewProps } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

export const FADE_DURATION_MS = 220;

export function FadeInView({
  style,
  ...viewProps
}: Omit<ViewProps, "className">) {
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withTiming(1, { duration: FADE_DURATION_MS }));
  }, [opacity]);

  return <Animated.View style={[style, fadeStyle]} {...viewProps} />;
}
