import { clsx } from "clsx";
import { type ReactNode, useEffect } from "react";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import { Card } from "./card";

const PULSE_DURATION_MS = 900;

interface SkeletonGroupProps {
  children: ReactNode;
  repeatCount?: number;
}

/** Repeats and pulses a placeholder made of Skeleton blocks. */
export function SkeletonGroup({
  children,
  repeatCount = 1,
}: SkeletonGroupProps) {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true)
    );
  }, [opacity]);

  return (
    <Animated.View
      accessible
      aria-label="Loading"
      role="progressbar"
      style={[{ gap: 12 }, pulseStyle]}
    >
      {[...new Array(repeatCount).keys()].map((repetition) => (
        <View key={repetition}>{children}</View>
      ))}
    </Animated.View>
  );
}

export function Skeleton({ className }: { className: string }) {
  return <View className={clsx("rounded-card bg-muted", className)} />;
}

export function HeaderCardSkeleton({ className }: { className: string }) {
  return <View className={clsx("rounded-header bg-muted", className)} />;
}

export function RowSkeleton() {
  return (
    <View className="flex-row items-center gap-3 py-1">
      <Skeleton className="h-11 w-11" />
      <View className="flex-1 gap-2">
        <Skeleton className="h-3.5 w-1/2" />
        <Skeleton className="h-3 w-3/4" />
      </View>
    </View>
  );
}

export function RowSkeletons() {
  return (
    <SkeletonGroup repeatCount={5}>
      <RowSkeleton />
    </SkeletonGroup>
  );
}

export function CardRowSkeletons({ count = 5 }: { count?: number }) {
  return (
    <SkeletonGroup repeatCount={count}>
      <Card className="px-3 py-2.5">
        <RowSkeleton />
      </Card>
    </SkeletonGroup>
  );
}

/** A form's labelled single-line fields, and then its text area. */
export function FormSkeleton({ fieldCount }: { fieldCount: number }) {
  return (
    <SkeletonGroup>
      {[...new Array(fieldCount + 1).keys()].map((index) => (
        <View className="mb-4 gap-2" key={index}>
          <Skeleton className="h-3.5 w-24" />
          <View
            className={clsx(
              "rounded-field bg-muted",
              index < fieldCount ? "h-[50px]" : "h-32"
            )}
          />
        </View>
      ))}
    </SkeletonGroup>
  );
}

export function CardSkeletons({ count = 3 }: { count?: number }) {
  return (
    <SkeletonGroup repeatCount={count}>
      <Card className="gap-3 p-4">
        <RowSkeleton />
        <Skeleton className="h-3.5" />
        <Skeleton className="h-3.5" />
        <Skeleton className="h-3.5 w-2/3" />
      </Card>
    </SkeletonGroup>
  );
}
