import type { Schemas } from "@sutura/api/types";
import { MAX_PARTICIPANT_COUNT } from "@sutura/domain/surgical-sessions";
import { formatLocalTime } from "@sutura/domain/time";
import { View } from "react-native";
import { Avatar } from "@/components/ui/avatar";
import { ListRow } from "@/components/ui/list-row";
import { Tag } from "@/components/ui/tag";
import { Text } from "@/components/ui/text";
import { UserRow } from "@/components/ui/user-row";
import { useCurrentUser } from "@/lib/auth/current-user";
import type { SurgicalSession } from "./session-queries";

const PARTICIPATION_TAGS = {
  host: { label: "Host", tone: "info" },
  accepted: { label: "Accepted", tone: "primary" },
  pending: { label: "Pending", tone: "muted" },
  declined: { label: "Declined", tone: "destructive" },
} as const;

interface ParticipantRowProps {
  participation: keyof typeof PARTICIPATION_TAGS;
  startAt: string;
  user: Schemas["UserSummary"] | null;
}

function ParticipantRow({ user, participation, startAt }: ParticipantRowProps) {
  const currentUser = useCurrentUser();
  const rowProps = {
    subtitle: user
      ? formatLocalTime(startAt, user.timezone, currentUser.timezone)
      : undefined,
    trailing: <Tag {...PARTICIPATION_TAGS[participation]} />,
  };
  return user?.id === currentUser.id ? (
    <ListRow leading={<Avatar user={user} />} title="You" {...rowProps} />
  ) : (
    <UserRow user={user} {...rowProps} />
  );
}

export function SessionPeople({ session }: { session: SurgicalSession }) {
  return (
    <View className="pt-1">
      <View className="flex-row items-baseline gap-2">
        <Text variant="section">People</Text>
        <Text color="muted-foreground" variant="caption">
          {session.participantCount} of {MAX_PARTICIPANT_COUNT}
        </Text>
      </View>
      <ParticipantRow
        participation="host"
        startAt={session.startAt}
        user={session.host}
      />
      {session.invites.map(({ userId, user, response }) => (
        <ParticipantRow
          key={userId}
          participation={response}
          startAt={session.startAt}
          user={user}
        />
      ))}
    </View>
  );
}
