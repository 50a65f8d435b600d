import { useNavigation } from "@react-navigation/native";
import {
  SUPPORT_TEAM_NAME,
  TICKET_STATUS_TAGS,
  TICKET_TYPE_LABELS,
} from "@sutura/domain/support";
import { formatDate } from "@sutura/domain/time";
import { View } from "react-native";
import { Card } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon-tile";
import { ListRow } from "@/components/ui/list-row";
import { PressableScale } from "@/components/ui/pressable-scale";
import { Tag } from "@/components/ui/tag";
import { Text } from "@/components/ui/text";
import { useCurrentUser } from "@/lib/auth/current-user";
import type { Ticket } from "./ticket-queries";

const TYPE_APPEARANCES = {
  issue: { icon: "tool", tone: "accent" },
  suggestion: { icon: "star", tone: "info" },
  help: { icon: "help-circle", tone: "primary" },
} as const;

export function TicketHeading({ ticket }: { ticket: Ticket }) {
  const { timezone } = useCurrentUser();
  return (
    <ListRow
      leading={<IconTile size={44} {...TYPE_APPEARANCES[ticket.type]} />}
      subtitle={formatDate(ticket.createdAt, timezone)}
      title={TICKET_TYPE_LABELS[ticket.type]}
      trailing={<Tag {...TICKET_STATUS_TAGS[ticket.status]} />}
    />
  );
}

export function TicketCard({ ticket }: { ticket: Ticket }) {
  const navigation = useNavigation();
  const latestReply = ticket.replies.at(-1);

  return (
    <PressableScale
      onPress={() =>
        navigation.navigate("SupportTicket", { ticketId: ticket.id })
      }
    >
      <Card className="px-4 pt-2 pb-4">
        <TicketHeading ticket={ticket} />
        <Text numberOfLines={2}>{ticket.message}</Text>
        {latestReply ? (
          <View className="mt-3 rounded-field bg-muted px-3.5 py-2.5">
            <Text variant="label">
              {latestReply.by === "staff" ? SUPPORT_TEAM_NAME : "You"}
            </Text>
            <Text color="muted-foreground" numberOfLines={2} variant="caption">
              {latestReply.text}
            </Text>
          </View>
        ) : null}
      </Card>
    </PressableScale>
  );
}
