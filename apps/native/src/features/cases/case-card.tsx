import type { Schemas } from "@sutura/api/types";
import {
  CASE_REVIEW_STATUS_LABELS,
  CASE_REVIEW_STATUS_TONES,
  CASE_ROLE_LABELS,
  type CaseLog,
  getOutcomeLabel,
  getOutcomeTone,
} from "@sutura/domain/cases";
import { formatCalendarDate } from "@sutura/domain/time";
import { TONES } from "@sutura/theme/tones";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Card } from "@/components/ui/card";
import { FontScaleLimit, useIsLargeText } from "@/components/ui/font-scale";
import { Icon } from "@/components/ui/icon";
import { PressableScale } from "@/components/ui/pressable-scale";
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton";
import { Tag } from "@/components/ui/tag";
import { Text } from "@/components/ui/text";
import { REVIEW_STATUS_ICONS } from "@/features/case-reviews/review-status-tag";

export function CaseTags({ role, outcome }: Pick<CaseLog, "role" | "outcome">) {
  return (
    <>
      <Tag label={CASE_ROLE_LABELS[role]} tone="info" />
      <Tag label={getOutcomeLabel(outcome)} tone={getOutcomeTone(outcome)} />
    </>
  );
}

function ReviewBadge({ status }: { status: Schemas["CaseReviewStatus"] }) {
  return (
    <View
      accessible
      aria-label={CASE_REVIEW_STATUS_LABELS[status]}
      className="absolute -right-2 -bottom-1.5 rounded-full bg-card p-0.5"
      role="img"
    >
      <Icon
        color={TONES[CASE_REVIEW_STATUS_TONES[status]].content}
        name={REVIEW_STATUS_ICONS[status]}
        size={16}
      />
    </View>
  );
}

interface CaseCardProps {
  /** The row under the procedure, usually tags. */
  children: ReactNode;
  fields: Pick<CaseLog, "date" | "procedure"> &
    Partial<Pick<CaseLog, "diagnosisCode" | "review">>;
  isDisabled?: boolean;
  onPress: () => void;
}

export function CaseCard({
  fields: { date, procedure, diagnosisCode, review },
  children,
  onPress,
  isDisabled,
}: CaseCardProps) {
  const isLargeText = useIsLargeText();
  return (
    <PressableScale disabled={isDisabled} onPress={onPress}>
      <Card className="flex-row items-center gap-3 p-3">
        <View className="min-w-12 items-center rounded-tile bg-muted px-2 py-1.5">
          <FontScaleLimit>
            <Text variant="barTitle">{formatCalendarDate(date, "d")}</Text>
            <Text
              className="uppercase"
              color="muted-foreground"
              variant="micro"
            >
              {formatCalendarDate(date, "MMM")}
            </Text>
          </FontScaleLimit>
          {review ? <ReviewBadge status={review.status} /> : null}
        </View>
        <View className="flex-1 gap-1.5">
          <View
            className={
              isLargeText
                ? "flex-col"
                : "flex-row items-baseline justify-between gap-2"
            }
          >
            <Text
              className="shrink text-left"
              numberOfLines={isLargeText ? 4 : 2}
              variant="bodyStrong"
            >
              {procedure}
            </Text>
            {diagnosisCode ? (
              <Text color="muted-foreground" variant="caption">
                {diagnosisCode}
              </Text>
            ) : null}
          </View>
          <View className="flex-row flex-wrap items-center gap-1">
            {children}
          </View>
        </View>
      </Card>
    </PressableScale>
  );
}

export function CaseCardSkeletons() {
  return (
    <SkeletonGroup repeatCount={5}>
      <Card className="flex-row items-center gap-3 p-3">
        <View className="h-[52px] w-12 rounded-tile bg-muted" />
        <View className="flex-1 gap-2.5">
          <Skeleton className="h-3.5 w-2/3" />
          <Skeleton className="h-5 w-1/2" />
        </View>
      </Card>
    </SkeletonGroup>
  );
}
