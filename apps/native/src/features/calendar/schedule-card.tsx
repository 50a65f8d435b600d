import {
  formatDuration,
  type TimeSpan,
} from "@sutura/domain/surgical-sessions";
import { formatTime } from "@sutura/domain/time";
import { clsx } from "clsx";
import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Line } from "react-native-svg";
import { Card } from "@/components/ui/card";
import { FontScaleLimit, useIsLargeText } from "@/components/ui/font-scale";
import { PressableScale } from "@/components/ui/pressable-scale";
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { useCurrentUser } from "@/lib/auth/current-user";
import { usePalette } from "@/lib/theme/theme-scope";

const DIVIDER_HEIGHT = 46;

function DashedDivider() {
  return (
    <Svg aria-hidden height={DIVIDER_HEIGHT} width={2}>
      <Line
        stroke={usePalette().accent}
        strokeDasharray="6 4"
        strokeWidth={2}
        x1={1}
        x2={1}
        y2={DIVIDER_HEIGHT}
      />
    </Svg>
  );
}

interface ScheduleCardProps {
  entry: TimeSpan & { title: string };
  onPress: () => void;
  subtitle: string;
  tag: ReactNode;
}

export function ScheduleCard({
  entry,
  subtitle,
  tag,
  onPress,
}: ScheduleCardProps) {
  const isLargeText = useIsLargeText();
  const { timezone } = useCurrentUser();
  return (
    <PressableScale onPress={onPress}>
      <Card className="flex-row items-start gap-3 px-4 py-3">
        <View
          className={clsx("gap-0.5", isLargeText ? "min-w-16" : "min-w-12")}
        >
          <FontScaleLimit>
            <Text variant="bodyStrong">
              {formatTime(entry.startAt, timezone)}
            </Text>
            <Text color="muted-foreground" variant="caption">
              {formatDuration(entry.durationMin)}
            </Text>
          </FontScaleLimit>
        </View>
        <DashedDivider />
        <View className="flex-1">
          <Text
            className="text-left"
            numberOfLines={isLargeText ? 4 : 2}
            variant="bodyStrong"
          >
            {entry.title}
          </Text>
          <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
            <Text
              className={clsx(
                "shrink grow text-left",
                isLargeText ? "basis-full" : "basis-28"
              )}
              color="muted-foreground"
              numberOfLines={isLargeText ? 2 : 1}
              variant="caption"
            >
              {subtitle}
            </Text>
            {tag}
          </View>
        </View>
      </Card>
    </PressableScale>
  );
}

export function ScheduleSkeletons({ count }: { count: number }) {
  return (
    <SkeletonGroup repeatCount={count}>
      <Card className="flex-row items-center gap-6 p-4">
        <View className="h-10 w-12 rounded-lg bg-muted" />
        <View className="flex-1 gap-2">
          <Skeleton className="h-3.5 w-3/4" />
          <Skeleton className="h-3 w-1/2" />
        </View>
      </Card>
    </SkeletonGroup>
  );
}
