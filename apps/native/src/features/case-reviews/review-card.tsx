import type { CaseLog } from "@sutura/domain/cases";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { ReviewStatusTag } from "./review-status-tag";

interface ReviewCardProps {
  children: ReactNode;
  review: CaseLog["review"];
}

export function ReviewCard({ review, children }: ReviewCardProps) {
  return (
    <Card className="gap-2 p-4">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="section">Review</Text>
        {review ? <ReviewStatusTag status={review.status} /> : null}
      </View>
      {children}
    </Card>
  );
}
