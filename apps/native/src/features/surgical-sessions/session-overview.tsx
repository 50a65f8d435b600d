import { useNavigation } from "@react-navigation/native";
import {
  formatTimeRange,
  SESSION_STATUS_TAGS,
} from "@sutura/domain/surgical-sessions";
import { formatZone } from "@sutura/domain/time";
import { View } from "react-native";
import { Card, Divider } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon-tile";
import { ListRow } from "@/components/ui/list-row";
import { Tag } from "@/components/ui/tag";
import { getTitleVariant, Text } from "@/components/ui/text";
import { useCurrentUser } from "@/lib/auth/current-user";
import { AddToCalendarButton } from "./add-to-calendar-button";
import type { SurgicalSession } from "./session-queries";

interface SessionOverviewProps {
  isActive: boolean;
  session: SurgicalSession;
  status: SurgicalSession["status"];
}

export function SessionOverview({
  session,
  status,
  isActive,
}: SessionOverviewProps) {
  const navigation = useNavigation();
  const { timezone } = useCurrentUser();
  const { groupId, groupName } = session;

  return (
    <>
      {status === "scheduled" ? null : (
        <View className="flex-row">
          <Tag {...SESSION_STATUS_TAGS[status]} />
        </View>
      )}
      <View>
        <Text color="accent-text" variant="overline">
          {session.procedure}
        </Text>
        <Text variant={getTitleVariant(session.title)}>{session.title}</Text>
      </View>
      <Card className="px-4 py-1.5">
        <ListRow
          leading={<IconTile icon="calendar" />}
          subtitle={`Your time · ${formatZone(session.startAt, timezone)}`}
          title={formatTimeRange(session, timezone)}
        />
        {groupId && groupName ? (
          <ListRow
            hasChevron
            leading={<IconTile icon="users" tone="info" />}
            onPress={() => navigation.navigate("Group", { groupId })}
            subtitle="Group"
            title={groupName}
          />
        ) : null}
        {isActive ? (
          <View className="-mb-1.5 pt-1.5">
            <Divider />
            <AddToCalendarButton session={session} />
          </View>
        ) : null}
      </Card>
    </>
  );
}
