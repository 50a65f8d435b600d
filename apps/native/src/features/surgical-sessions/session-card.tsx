import { useNavigation } from "@react-navigation/native";
import type { Schemas } from "@sutura/api/types";
import { getSessionTag } from "@sutura/domain/surgical-sessions";
import { FORMER_MEMBER_NAME } from "@sutura/domain/text";
import { Tag } from "@/components/ui/tag";
import { ScheduleCard } from "@/features/calendar/schedule-card";
import { useCurrentUser } from "@/lib/auth/current-user";
import { useCurrentTime } from "@/lib/hooks/use-current-time";

export function SessionCard({
  session,
}: {
  session: Schemas["SessionSummary"];
}) {
  const navigation = useNavigation();
  const isHost = useCurrentUser().id === session.hostId;
  const now = useCurrentTime();

  return (
    <ScheduleCard
      entry={session}
      onPress={() =>
        navigation.navigate("SessionDetail", { sessionId: session.id })
      }
      subtitle={
        isHost
          ? `You host · ${session.participantCount - 1}\u00a0invited`
          : (session.host?.displayName ?? FORMER_MEMBER_NAME)
      }
      tag={<Tag {...getSessionTag(session, now)} />}
    />
  );
}
