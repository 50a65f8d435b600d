import { useNavigation } from "@react-navigation/native";
import type { Schemas } from "@sutura/api/types";
import { Tag } from "@/components/ui/tag";
import { SessionCard } from "@/features/surgical-sessions/session-card";
import { cacheEvent } from "./calendar-queries";
import { ScheduleCard } from "./schedule-card";

export function EntryCard({ entry }: { entry: Schemas["CalendarEntry"] }) {
  const navigation = useNavigation();
  return entry.kind === "session" ? (
    <SessionCard session={entry} />
  ) : (
    <ScheduleCard
      entry={entry}
      onPress={() => {
        // The editor then opens at once, and offline too.
        cacheEvent(entry);
        navigation.navigate("CalendarEvent", { eventId: entry.id });
      }}
      subtitle={entry.note || "Only you see this"}
      tag={<Tag icon="lock" label="Private" tone="info" />}
    />
  );
}
