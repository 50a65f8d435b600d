import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { FontScaleLimit } from "@/components/ui/font-scale";
import { IconTile } from "@/components/ui/icon-tile";
import { ListRow } from "@/components/ui/list-row";
import { PaginatedList } from "@/components/ui/paginated-list";
import { useIsOnline } from "@/lib/api/connectivity";
import { useMonthQuery } from "./calendar-queries";
import { DayHeading } from "./day-heading";
import { EntryCard } from "./entry-card";
import { MonthGrid } from "./month-grid";
import { ScheduleSkeletons } from "./schedule-card";

interface MonthViewProps {
  onAdd: () => void;
  onSelect: (date: string) => void;
  selectedDate: string;
}

export function MonthView({ selectedDate, onSelect, onAdd }: MonthViewProps) {
  const isOnline = useIsOnline();
  const monthQuery = useMonthQuery(selectedDate);

  return (
    <PaginatedList
      emptyState={
        <Card className="px-4 py-1.5">
          <ListRow
            action={
              <Button
                accessibilityLabel="Add to this day"
                isCompact
                isDisabled={!isOnline}
                label="Add"
                onPress={onAdd}
                variant="soft"
              />
            }
            leading={<IconTile icon="sun" size={44} tone="accent" />}
            title="Nothing planned"
          />
        </Card>
      }
      hasTallHeader
      header={
        <>
          <FontScaleLimit>
            <MonthGrid
              entryDates={monthQuery.data?.entryDates ?? []}
              onSelect={onSelect}
              selectedDate={selectedDate}
            />
          </FontScaleLimit>
          {monthQuery.data || monthQuery.isFetching ? (
            <DayHeading date={selectedDate} />
          ) : null}
        </>
      }
      query={monthQuery}
      renderItem={(entry) => <EntryCard entry={entry} />}
      skeleton={<ScheduleSkeletons count={2} />}
    />
  );
}
