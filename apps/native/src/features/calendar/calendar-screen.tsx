import { useNavigation } from "@react-navigation/native";
import { formatZone } from "@sutura/domain/time";
import { useState } from "react";
import { View } from "react-native";
import { showActionSheet } from "@/components/ui/action-sheet";
import { IconButton } from "@/components/ui/icon-button";
import { Screen } from "@/components/ui/screen";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { TabHeader } from "@/components/ui/tab-header";
import { useIsOnline } from "@/lib/api/connectivity";
import { useCurrentUser } from "@/lib/auth/current-user";
import { AgendaView } from "./agenda-view";
import { MonthView } from "./month-view";
import { useToday } from "./use-today";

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

  function chooseEntryKind() {
    const date = (view === "month" && pickedDate) || today;
    showActionSheet("Add to your calendar", [
      {
        icon: "video",
        label: "Surgical session",
        onPress: () =>
          navigation.navigate("NewSession", {
            date: date < today ? today : date,
          }),
      },
      {
        icon: "lock",
        label: "Private event",
        onPress: () => navigation.navigate("NewCalendarEvent", { date }),
      },
    ]);
  }

  return (
    <Screen>
      <TabHeader
        action={
          <IconButton
            icon="plus"
            isDisabled={!isOnline}
            label="New session or event"
            onPress={chooseEntryKind}
            variant="primary"
          />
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
          selectedDate={pickedDate ?? today}
        />
      ) : (
        <AgendaView />
      )}
    </Screen>
  );
}
