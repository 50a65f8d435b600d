import { formatCount } from "@sutura/domain/text";
import { formatCalendarDate } from "@sutura/domain/time";
import { clsx } from "clsx";
import { View } from "react-native";
import { Card } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { PressableScale } from "@/components/ui/pressable-scale";
import { Text } from "@/components/ui/text";
import { useToday } from "@/lib/hooks/use-today";
import { getMonthStart, listMonthWeeks } from "./month-dates";

interface DayCellProps {
  date: string;
  entryCount: number;
  isSelected: boolean;
  isToday: boolean;
  onSelect: (date: string) => void;
}

function DayCell({
  date,
  entryCount,
  isSelected,
  isToday,
  onSelect,
}: DayCellProps) {
  const labelParts = [
    formatCalendarDate(date, "EEEE d MMMM"),
    isToday && "today",
    entryCount > 0 && formatCount(entryCount, "entry", "entries"),
  ];
  return (
    <PressableScale
      aria-checked={isSelected}
      aria-label={labelParts.filter(Boolean).join(", ")}
      className="h-11 items-center justify-center"
      containerClassName="flex-1"
      onPress={() => onSelect(date)}
      role="radio"
    >
      <View
        className={clsx(
          "h-[38px] w-[38px] items-center justify-center rounded-full",
          {
            "bg-primary": isSelected,
            "bg-primary-soft": isToday && !isSelected,
            "bg-card": !(isToday || isSelected),
          }
        )}
      >
        <Text
          color={isSelected ? "primary-foreground" : "foreground"}
          variant={isSelected || isToday ? "bodyStrong" : "body"}
        >
          {formatCalendarDate(date, "d")}
        </Text>
        {entryCount > 0 && !isSelected ? (
          <View className="absolute bottom-[3px] h-[5px] w-[5px] rounded-full bg-accent" />
        ) : null}
      </View>
    </PressableScale>
  );
}

interface MonthGridProps {
  /** The date of each entry, so a date can repeat. */
  entryDates: string[];
  onSelect: (date: string) => void;
  selectedDate: string;
}

export function MonthGrid({
  selectedDate,
  entryDates,
  onSelect,
}: MonthGridProps) {
  const today = useToday();
  const monthStart = getMonthStart(selectedDate);
  const weeks = listMonthWeeks(monthStart);

  function selectMonth(monthOffset: number) {
    const date = getMonthStart(monthStart, monthOffset);
    onSelect(date === getMonthStart(today) ? today : date);
  }

  return (
    <Card className="px-1.5 py-2">
      <View className="flex-row items-center pl-3.5">
        <Text aria-live="polite" className="flex-1" variant="section">
          {formatCalendarDate(monthStart, "MMMM yyyy")}
        </Text>

        <IconButton
          icon="chevron-left"
          label="Previous month"
          onPress={() => selectMonth(-1)}
          variant="plain"
        />
        <IconButton
          icon="chevron-right"
          label="Next month"
          onPress={() => selectMonth(1)}
          variant="plain"
        />
      </View>
      <View aria-hidden className="flex-row py-1">
        {weeks[0]?.map((date) => (
          <Text
            className="flex-1 text-center"
            color="muted-foreground"
            key={date}
            variant="caption"
          >
            {formatCalendarDate(date, "EEEEE")}
          </Text>
        ))}
      </View>
      <View aria-label="Day" role="radiogroup">
        {weeks.map((week) => (
          <View className="flex-row" key={week[0]}>
            {week.map((date) =>
              getMonthStart(date) === monthStart ? (
                <DayCell
                  date={date}
                  entryCount={
                    entryDates.filter((entryDate) => entryDate === date).length
                  }
                  isSelected={date === selectedDate}
                  isToday={date === today}
                  key={date}
                  onSelect={onSelect}
                />
              ) : (
                <View className="flex-1" key={date} />
              )
            )}
          </View>
        ))}
      </View>
    </Card>
  );
}
