import type { StaticScreenProps } from "@react-navigation/native";
import {
  getCurrentStatus,
  getJoinState,
} from "@sutura/domain/surgical-sessions";
import { OfflineNotice } from "@/components/ui/notice";
import {
  getAvailableData,
  QueryFallback,
} from "@/components/ui/query-fallback";
import { ScrollScreen } from "@/components/ui/scroll-screen";
import { CardSkeletons } from "@/components/ui/skeleton";
import { useCurrentUser } from "@/lib/auth/current-user";
import { useCurrentTime } from "@/lib/hooks/use-current-time";
import { SessionFooter } from "./session-footer";
import { SessionMenuButton } from "./session-menu-button";
import { SessionOverview } from "./session-overview";
import { SessionPeople } from "./session-people";
import { type SurgicalSession, useSessionQuery } from "./session-queries";
import { SessionReply } from "./session-reply";

function SessionDetail({ session }: { session: SurgicalSession }) {
  const isHost = useCurrentUser().id === session.hostId;
  const now = useCurrentTime();
  const isActive = getJoinState(session, now) !== "closed";

  return (
    <ScrollScreen
      action={
        isHost && isActive ? <SessionMenuButton session={session} /> : null
      }
      footer={<SessionFooter session={session} />}
      title="Session"
    >
      <OfflineNotice consequence="Reconnect to join or make changes." />
      <SessionOverview
        isActive={isActive}
        session={session}
        status={getCurrentStatus(session, now)}
      />
      {isActive && !isHost ? <SessionReply session={session} /> : null}
      <SessionPeople session={session} />
    </ScrollScreen>
  );
}

export function SessionDetailScreen({
  route,
}: StaticScreenProps<{ sessionId: string }>) {
  const sessionQuery = useSessionQuery(route.params.sessionId);
  const session = getAvailableData(sessionQuery);
  return session ? (
    <SessionDetail session={session} />
  ) : (
    <ScrollScreen title="Session">
      <QueryFallback
        query={sessionQuery}
        skeleton={<CardSkeletons count={2} />}
      />
    </ScrollScreen>
  );
}
