import { formatDateTime } from "@sutura/domain/time";
import { View } from "react-native";
import Svg, { Line } from "react-native-svg";
import { Card } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon-tile";
import { Text } from "@/components/ui/text";
import { useCurrentUser } from "@/lib/auth/current-user";
import { usePalette } from "@/lib/theme/theme-scope";
import type { VerificationRequest } from "./use-verification-query";

const STEP_APPEARANCES = {
  complete: { icon: "check", tone: "solid" },
  current: { icon: "clock", tone: "warning" },
  locked: { icon: "lock", tone: "muted" },
} as const;

function StepConnector() {
  const palette = usePalette();
  return (
    <View className="min-h-5 w-0.5 grow">
      <Svg aria-hidden height="100%" style={{ position: "absolute" }} width={2}>
        <Line
          stroke={palette.accent}
          strokeDasharray="5 4"
          strokeWidth={2}
          x1={1}
          x2={1}
          y1={3}
          y2="100%"
        />
      </Svg>
    </View>
  );
}

interface TimelineStepProps {
  caption: string;
  isLast?: boolean;
  state: keyof typeof STEP_APPEARANCES;
  title: string;
}

function TimelineStep({ state, title, caption, isLast }: TimelineStepProps) {
  return (
    <View className="flex-row gap-3">
      <View className="items-center">
        <IconTile isRound size={38} {...STEP_APPEARANCES[state]} />
        {isLast ? null : <StepConnector />}
      </View>
      <View className={isLast ? "flex-1" : "flex-1 pb-3"}>
        <Text variant="bodyStrong">{title}</Text>
        <Text color="muted-foreground" variant="caption">
          {caption}
        </Text>
      </View>
    </View>
  );
}

/** The progress of a pending or approved request. */
export function VerificationTimeline({
  request: { createdAt, reviewedAt },
}: {
  request: VerificationRequest;
}) {
  const { timezone } = useCurrentUser();
  return (
    <Card className="p-4">
      <TimelineStep
        caption={formatDateTime(createdAt, timezone)}
        state="complete"
        title="Submitted"
      />
      <TimelineStep
        caption={
          reviewedAt
            ? `Approved ${formatDateTime(reviewedAt, timezone)}`
            : "We’ll notify you of the decision"
        }
        state={reviewedAt ? "complete" : "current"}
        title="Staff review"
      />
      <TimelineStep
        caption={reviewedAt ? "Ready to use" : "Available once you’re verified"}
        isLast
        state={reviewedAt ? "complete" : "locked"}
        title="Calendar, cases and your own groups"
      />
    </Card>
  );
}
