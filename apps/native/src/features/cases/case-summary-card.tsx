import type { Schemas } from "@sutura/api/types";
import { formatNumber } from "@sutura/domain/text";
import { View } from "react-native";
import { LARGE_FONT_SCALE } from "@/components/ui/font-scale";
import { Text } from "@/components/ui/text";

function Statistic({ value = "–", label }: { value?: string; label: string }) {
  return (
    <View accessible>
      <Text color="primary-foreground" role="none" variant="title">
        {value}
      </Text>
      <Text
        color="primary-foreground"
        maxFontSizeMultiplier={LARGE_FONT_SCALE}
        variant="caption"
      >
        {label}
      </Text>
    </View>
  );
}

interface CaseSummaryCardProps {
  /** Undefined until it has loaded. */
  summary?: Schemas["CaseSummaryResponse"];
}

export function CaseSummaryCard({ summary }: CaseSummaryCardProps) {
  return (
    <View className="flex-row flex-wrap justify-between gap-3 rounded-card bg-primary px-5 py-4">
      <Statistic
        label={summary?.caseCount === 1 ? "case" : "cases"}
        value={summary && formatNumber(summary.caseCount)}
      />
      <Statistic
        label="this month"
        value={summary && formatNumber(summary.currentMonthCount)}
      />
      <Statistic
        label="as primary"
        value={
          summary?.caseCount
            ? `${Math.round((100 * summary.primaryCount) / summary.caseCount)}%`
            : undefined
        }
      />
    </View>
  );
}
