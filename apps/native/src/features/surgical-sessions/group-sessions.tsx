import { useNavigation } from "@react-navigation/native";
import { Fragment } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { ErrorNotice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { DayHeading, getHeadingDates } from "@/features/calendar/day-heading";
import { ScheduleSkeletons } from "@/features/calendar/schedule-card";
import { api } from "@/lib/api/client";
import { useIsOnline } from "@/lib/api/connectivity";
import { listPageItems, PAGINATION_OPTIONS } from "@/lib/api/pagination";
import { useCurrentUser } from "@/lib/auth/current-user";
import { SessionCard } from "./session-card";

const PAGE_SIZE = 2;

/** The upcoming sessions of a group that the user has joined. Renders nothing unless the user is verified. */
export function GroupSessions({ groupId }: { groupId: string }) {
  const navigation = useNavigation();
  const { isVerified, timezone } = useCurrentUser();
  const isOnline = useIsOnline();
  const query = api.useInfiniteQuery(
    "get",
    "/groups/{group_id}/sessions",
    { params: { path: { group_id: groupId }, query: { limit: PAGE_SIZE } } },
    { ...PAGINATION_OPTIONS, enabled: isVerified }
  );
  if (!isVerified) {
    return null;
  }

  const sessions = listPageItems(query.data);
  const headingDates = getHeadingDates(sessions, timezone);
  return (
    <View className="gap-2">
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="section">Sessions</Text>
        <Button
          accessibilityLabel="Schedule a session"
          icon="plus"
          isCompact
          isDisabled={!isOnline}
          label="Schedule"
          onPress={() => navigation.navigate("NewSession", { groupId })}
          variant="soft"
        />
      </View>
      {query.isLoading ? <ScheduleSkeletons count={1} /> : null}
      {isOnline ? <ErrorNotice error={query.error} /> : null}
      {query.isSuccess && sessions.length === 0 ? (
        <Text color="muted-foreground" variant="caption">
          Nothing is scheduled for this group yet.
        </Text>
      ) : null}
      {sessions.map((session) => (
        <Fragment key={session.id}>
          <DayHeading date={headingDates.get(session.id)} />
          <SessionCard session={session} />
        </Fragment>
      ))}
      {query.hasNextPage && isOnline ? (
        <Button
          isCompact
          isLoading={query.isFetchingNextPage}
          label="More sessions"
          onPress={query.fetchNextPage}
          variant="link"
        />
      ) : null}
    </View>
  );
}
