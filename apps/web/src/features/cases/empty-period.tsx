import { CalendarX } from "lucide-react";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { useUpdateFilters } from "@/lib/search-params";

export function EmptyPeriod() {
  const updateFilters = useUpdateFilters();
  return (
    <EmptyState
      icon={CalendarX}
      message="Choose other dates, or look at your whole logbook."
      title="No cases in these dates"
    >
      <Button
        onClick={() =>
          updateFilters({
            period: "all_time",
            dateFrom: undefined,
            dateTo: undefined,
          })
        }
        variant="secondary"
      >
        Show all time
      </Button>
    </EmptyState>
  );
}
