import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;
const SWIPE_DISTANCE_PX = 60;

interface ZoomableViewProps {
  children: ReactNode;
  /** Called with 1 or -1 after a horizontal swipe while not zoomed in. */
  onSwipe: (step: number) => void;
}

/** Pinch or double-tap to zoom, and drag to move. */
export function ZoomableView({ children, onSwipe }: ZoomableViewProps) {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });

  function clampOffset(value: number, sidePx: number): number {
    "worklet";
    const maxOffset = (sidePx * (scale.get() - 1)) / 2;
    return clamp(value, -maxOffset, maxOffset);
  }

  const pinch = Gesture.Pinch().onChange((event) => {
    scale.set(clamp(scale.get() * event.scaleChange, 1, MAX_SCALE));
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange((event) => {
      const { x, y } = offset.get();
      offset.set({
        x: clampOffset(x + event.changeX, width),
        y: clampOffset(y + event.changeY, height),
      });
    })
    .onEnd((event) => {
      if (
        scale.get() === 1 &&
        Math.abs(event.translationX) > SWIPE_DISTANCE_PX
      ) {
        scheduleOnRN(onSwipe, -Math.sign(event.translationX));
      }
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(() => {
      offset.set({ x: 0, y: 0 });
      scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));
    });

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offset.get().x, width) },
      { translateY: clampOffset(offset.get().y, height) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View className="flex-1 overflow-hidden" collapsable={false}>
        <Animated.View style={[{ flex: 1 }, zoomStyle]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
