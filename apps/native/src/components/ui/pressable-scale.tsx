import { clsx } from "clsx";
import type { ReactNode } from "react";
import { Pressable, type PressableProps, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from "react-native-reanimated";

const PRESS_DURATION_MS = 90;

interface PressableScaleProps extends Omit<PressableProps, "children"> {
  children: ReactNode;
  /** Classes that position the control in its parent, such as flex-1. className styles its surface. */
  containerClassName?: string;
}

/** The base of every control: a button that shrinks and dims while it is pressed. */
export function PressableScale({
  children,
  className,
  containerClassName,
  ...pressableProps
}: PressableScaleProps) {
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: 1 - 0.2 * pressProgress.get(),
    transform: [{ scale: 1 - 0.02 * pressProgress.get() }],
  }));

  return (
    <Pressable
      className={clsx("justify-center", containerClassName)}
      onPressIn={() =>
        pressProgress.set(withTiming(1, { duration: PRESS_DURATION_MS }))
      }
      onPressOut={() =>
        pressProgress.set(withSpring(0, { overshootClamping: true }))
      }
      role="button"
      {...pressableProps}
    >
      {/* With flexGrow here, Yoga would expand a content-sized control to the height of the screen. */}
      <Animated.View style={pressStyle}>
        <View className={className}>{children}</View>
      </Animated.View>
    </Pressable>
  );
}
