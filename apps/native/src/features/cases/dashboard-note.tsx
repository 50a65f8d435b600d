import { useQuery } from "@tanstack/react-query";
import { Text } from "@/components/ui/text";
import { CASE_SUMMARY_QUERY } from "./case-queries";

export function DashboardNote() {
  const { data: summary } = useQuery(CASE_SUMMARY_QUERY);
  return (
    <Text
      className="px-4 text-center"
      color="muted-foreground"
      selectable
      variant="caption"
    >
      The full dashboard is on the web, with charts, reports and logbook import
      {summary ? `: ${new URL(summary.dashboardUrl).host}` : "."}
    </Text>
  );
}
