import { useNavigation } from "@react-navigation/native";
import {
  formatCountdown,
  getJoinState,
} from "@sutura/domain/surgical-sessions";
import { formatCount } from "@sutura/domain/text";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { IconTile } from "@/components/ui/icon-tile";
import { ListRow } from "@/components/ui/list-row";
import { api } from "@/lib/api/client";
import { useIsOnline } from "@/lib/api/connectivity";
import { useCurrentUser } from "@/lib/auth/current-user";
import { useCurrentTime } from "@/lib/hooks/use-current-time";

const CLOCK_INTERVAL_MS = 5000;
// More than one, so that the next session follows without a request when one ends.
const SESSION_COUNT = 3;

export function UpcomingSessionBanner() {
  const navigation = useNavigation();
  const { timezone } = useCurrentUser();
  const isOnline = useIsOnline();
  const now = useCurrentTime(CLOCK_INTERVAL_MS);
  const { data } = api.useQuery(
    "get",
    "/sessions/upcoming",
    { params: { query: { limit: SESSION_COUNT } } },
    { meta: { isPersisted: true } }
  );
  // The server lists an ended session only while its call overruns and the user can rejoin it.
  const session = data?.items.find(
    (item) => item.status === "ended" || getJoinState(item, now) !== "closed"
  );
  if (!session) {
    return null;
  }

  const isJoinOpen = getJoinState(session, now) !== "early";
  const attendance =
    session.ownResponse === "pending" && !isJoinOpen
      ? "Reply needed"
      : formatCount(session.participantCount, "person", "people").replace(
          " ",
          "\u00a0"
        );
  return (
    <View
      aria-label="Upcoming session"
      className="rounded-card bg-primary-soft px-3 py-1"
      role="group"
    >
      <ListRow
        action={
          isJoinOpen ? (
            <Button
              accessibilityLabel={`Join ${session.title}`}
              isCompact
              isDisabled={!isOnline}
              label="Join"
              onPress={() =>
                navigation.navigate("LiveSession", { sessionId: session.id })
              }
            />
          ) : null
        }
        hasChevron={!isJoinOpen}
        leading={<IconTile icon="video" tone="solid" />}
        onPress={() =>
          navigation.navigate("SessionDetail", { sessionId: session.id })
        }
        subtitle={`${formatCountdown(session, timezone, now)} · ${attendance}`}
        title={session.title}
      />
    </View>
  );
}
