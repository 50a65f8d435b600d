import { useNavigation } from "@react-navigation/native";
import {
  formatJoinOpening,
  getJoinState,
} from "@sutura/domain/surgical-sessions";
import { getWallClock } from "@sutura/domain/time";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { useIsOnline } from "@/lib/api/connectivity";
import { useCurrentUser } from "@/lib/auth/current-user";
import { useCurrentTime } from "@/lib/hooks/use-current-time";
import type { SurgicalSession } from "./session-queries";

const CLOCK_INTERVAL_MS = 1000;

/** The session's main action, which changes by itself as time passes. */
export function SessionFooter({ session }: { session: SurgicalSession }) {
  const navigation = useNavigation();
  const { timezone, isVerified } = useCurrentUser();
  const isOnline = useIsOnline();
  const now = useCurrentTime(CLOCK_INTERVAL_MS);
  const joinState = getJoinState(session, now);

  if (session.status === "cancelled") {
    return (
      <Notice
        icon="x-circle"
        message="This session was cancelled."
        tone="muted"
      />
    );
  }

  if (joinState !== "closed" || session.canRejoin) {
    const openLabel = session.canRejoin ? "Rejoin session" : "Join session";
    return (
      <Button
        icon="video"
        isDisabled={joinState === "early" || !isOnline}
        label={
          joinState === "early"
            ? formatJoinOpening(session, timezone, now)
            : openLabel
        }
        onPress={() =>
          // pop returns to a running call, instead of stacking a second one on it.
          navigation.navigate(
            "LiveSession",
            { sessionId: session.id },
            { pop: true }
          )
        }
      />
    );
  }
  return isVerified ? (
    <Button
      icon="clipboard"
      label="Log this case"
      onPress={() =>
        navigation.navigate("CaseEditor", {
          date: getWallClock(session.startAt, timezone).date,
          procedure: session.procedure,
        })
      }
    />
  ) : (
    <Notice
      icon="check-circle"
      message="This session has ended."
      tone="muted"
    />
  );
}
