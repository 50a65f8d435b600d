import type { StaticScreenProps } from "@react-navigation/native";
import {
  getCurrentStatus,
  getJoinState,
} from "@sutura/domain/surgical-sessions";
import { View } from "react-native";
import { Card } from "@/components/ui/card";
import { FontScaleLimit } from "@/components/ui/font-scale";
import { OfflineNotice } from "@/components/ui/notice";
import {
  getAvailableData,
  QueryFallback,
} from "@/components/ui/query-fallback";
import { ScrollScreen } from "@/components/ui/scroll-screen";
import { RowSkeleton, Skeleton, SkeletonGroup } from "@/components/ui/skeleton";
import { useCurrentUser } from "@/lib/auth/current-user";
import { useCurrentTime } from "@/lib/hooks/use-current-time";
import { SessionFooter } from "./session-footer";
import { SessionMenuButton } from "./session-menu-button";
import { SessionOverview } from "./session-overview";
import { SessionPeople } from "./session-people";
import { type SurgicalSession, useSessionQuery } from "./session-queries";
import { SessionReply } from "./session-reply";

function SessionSkeleton() {
  return (
    <SkeletonGroup>
      <View className="gap-3">
        <Skeleton className="h-3 w-1/2" />
        <Skeleton className="h-8 w-3/4" />
        <Card className="gap-3 p-4">
          <RowSkeleton />
          <RowSkeleton />
        </Card>
        <Skeleton className="mt-2 h-6 w-28" />
        <RowSkeleton />
        <RowSkeleton />
        <RowSkeleton />
      </View>
    </SkeletonGroup>
  );
}

function SessionDetail({ session }: { session: SurgicalSession }) {
  const isHost = useCurrentUser().id === session.hostId;
  const now = useCurrentTime();
  const isActive = getJoinState(session, now) !== "closed";
  const isInvited =
    session.ownResponse === "accepted" || session.ownResponse === "pending";
  const hasFooter = isHost || isInvited || session.status === "cancelled";

  return (
    <ScrollScreen
      action={
        isHost && isActive ? <SessionMenuButton session={session} /> : null
      }
      footer={
        hasFooter ? (
          <FontScaleLimit>
            <SessionFooter session={session} />
          </FontScaleLimit>
        ) : null
      }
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
      <QueryFallback query={sessionQuery} skeleton={<SessionSkeleton />} />
    </ScrollScreen>
  );
}
