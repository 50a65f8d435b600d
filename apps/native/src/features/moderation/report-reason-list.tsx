import type { Schemas } from "@sutura/api/types";
import { REPORT_REASON_LABELS } from "@sutura/domain/reports";
import { View } from "react-native";
import { Divider } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";

export type ReportReason = Schemas["ReportReason"];

const REASON_OPTIONS: { reason: ReportReason; description: string }[] = [
  {
    reason: "patient_identifiers",
    description: "A name, face, birth date or record number",
  },
  { reason: "harassment", description: "Insults, threats or unwanted contact" },
  { reason: "unsafe_advice", description: "Advice that could harm a patient" },
  {
    reason: "impersonation",
    description: "A false identity or false credentials",
  },
  { reason: "spam", description: "Advertising, scams or repeated posts" },
  { reason: "other", description: "Tell us in your own words" },
];

export function ReportReasonList({
  onSelect,
}: {
  onSelect: (reason: ReportReason) => void;
}) {
  return (
    <View>
      <Text className="mt-1 mb-3" color="muted-foreground">
        What’s wrong? Only Sutura’s reviewers will see your report.
      </Text>
      {REASON_OPTIONS.map(({ reason, description }) => (
        <View key={reason}>
          <Divider />
          <ListRow
            hasChevron
            onPress={() => onSelect(reason)}
            subtitle={description}
            title={REPORT_REASON_LABELS[reason]}
          />
        </View>
      ))}
    </View>
  );
}
