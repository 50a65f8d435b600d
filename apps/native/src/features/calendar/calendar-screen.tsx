import { useNavigation } from "@react-navigation/native";
import { formatZone } from "@sutura/domain/time";
import { useState } from "react";
import { View } from "react-native";
import { showActionSheet } from "@/components/ui/action-sheet";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { Screen } from "@/components/ui/screen";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { TabHeader } from "@/components/ui/tab-header";
import { useIsOnline } from "@/lib/api/connectivity";
import { useCurrentUser } from "@/lib/auth/current-user";
import { useToday } from "@/lib/hooks/use-today";
import { AgendaView } from "./agenda-view";
import { MonthView } from "./month-view";

const VIEW_OPTIONS = [
  { value: "month", label: "Month" },
  { value: "agenda", label: "Agenda" },
];

export function CalendarScreen() {
  const navigation = useNavigation();
  const { timezone } = useCurrentUser();
  const isOnline = useIsOnline();
  const today = useToday();
  const [view, setView] = useState("month");
  // Until the user picks a date, the selection follows today across midnight.
  const [pickedDate, setPickedDate] = useState<string>();
  const selectedDate = (view === "month" && pickedDate) || today;

  function chooseEntryKind() {
    showActionSheet("Add to your calendar", [
      {
        icon: "video",
        label: "Surgical session",
        onPress: () =>
          navigation.navigate("NewSession", {
            date: selectedDate < today ? today : selectedDate,
          }),
      },
      {
        icon: "lock",
        label: "Private event",
        onPress: () =>
          navigation.navigate("NewCalendarEvent", { date: selectedDate }),
      },
    ]);
  }

  return (
    <Screen>
      <TabHeader
        action={
          <View className="flex-row items-center">
            {selectedDate === today ? null : (
              <Button
                isCompact
                label="Today"
                onPress={() => setPickedDate(undefined)}
                variant="link"
              />
            )}
            <IconButton
              icon="plus"
              isDisabled={!isOnline}
              label="New session or event"
              onPress={chooseEntryKind}
              variant="primary"
            />
          </View>
        }
        overline={formatZone(new Date(), timezone, " · ")}
        title="Calendar"
      />
      <View className="px-4 pt-1 pb-2">
        <SegmentedControl
          label="Calendar view"
          onChange={setView}
          options={VIEW_OPTIONS}
          value={view}
        />
      </View>
      {view === "month" ? (
        <MonthView
          onAdd={chooseEntryKind}
          onSelect={setPickedDate}
          selectedDate={selectedDate}
        />
      ) : (
        <AgendaView />
      )}
    </Screen>
  );
}
