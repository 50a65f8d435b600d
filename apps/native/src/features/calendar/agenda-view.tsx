import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { PaginatedList } from "@/components/ui/paginated-list";
import { useIsOnline } from "@/lib/api/connectivity";
import { listPageItems } from "@/lib/api/pagination";
import { useCurrentUser } from "@/lib/auth/current-user";
import { useAgendaQuery } from "./calendar-queries";
import { DayHeading, getHeadingDates } from "./day-heading";
import { EntryCard } from "./entry-card";
import { ScheduleSkeletons } from "./schedule-card";

export function AgendaView() {
  const navigation = useNavigation();
  const { timezone } = useCurrentUser();
  const isOnline = useIsOnline();
  const agendaQuery = useAgendaQuery();
  const headingDates = getHeadingDates(
    listPageItems(agendaQuery.data),
    timezone
  );

  return (
    <PaginatedList
      emptyState={
        <EmptyState
          icon="calendar"
          message="Invite a mentor into your theatre, or teach a colleague from yours."
          title="Nothing coming up"
        >
          <Button
            isDisabled={!isOnline}
            label="Schedule a session"
            onPress={() => navigation.navigate("NewSession")}
          />
        </EmptyState>
      }
      query={agendaQuery}
      renderItem={(entry) => (
        <View className="gap-3">
          <DayHeading date={headingDates.get(entry.id)} />
          <EntryCard entry={entry} />
        </View>
      )}
      skeleton={<ScheduleSkeletons count={5} />}
    />
  );
}
