import type { StaticScreenProps } from "@react-navigation/native";
import { listTicketMessages } from "@sutura/domain/support";
import { useQuery } from "@tanstack/react-query";
import { useRef } from "react";
import { ScrollView } from "react-native";
import { Card } from "@/components/ui/card";
import { KeyboardAvoidingScreen } from "@/components/ui/keyboard-avoiding-screen";
import { OfflineNotice } from "@/components/ui/notice";
import {
  getAvailableData,
  QueryFallback,
} from "@/components/ui/query-fallback";
import { ScrollScreen } from "@/components/ui/scroll-screen";
import { CardSkeletons } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { TopBar } from "@/components/ui/top-bar";
import { TicketHeading } from "./ticket-card";
import { TicketMessageBubble } from "./ticket-message-bubble";
import { buildTicketQuery, type Ticket } from "./ticket-queries";
import { TicketReplyBar } from "./ticket-reply-bar";

const STATUS_EXPLANATIONS: Record<Ticket["status"], string> = {
  open: "We’ll notify you when we reply.",
  answered: "Still need help? A reply reopens this ticket.",
  closed: "This ticket is closed. A reply reopens it.",
};

export function TicketScreen({
  route,
}: StaticScreenProps<{ ticketId: string }>) {
  const ticketQuery = useQuery(buildTicketQuery(route.params.ticketId));
  const ticket = getAvailableData(ticketQuery);
  const scrollRef = useRef<ScrollView>(null);

  function scrollToLatestMessage() {
    scrollRef.current?.scrollToEnd({ animated: false });
  }

  if (!ticket) {
    return (
      <ScrollScreen title="Ticket">
        <QueryFallback
          query={ticketQuery}
          skeleton={<CardSkeletons count={2} />}
        />
      </ScrollScreen>
    );
  }
  return (
    <KeyboardAvoidingScreen>
      <TopBar title="Ticket" />
      <ScrollView
        contentContainerClassName="gap-3 px-4 py-1"
        keyboardDismissMode="on-drag"
        onContentSizeChange={scrollToLatestMessage}
        onLayout={scrollToLatestMessage}
        ref={scrollRef}
        tabIndex={0}
      >
        <Card className="px-4 py-2">
          <TicketHeading ticket={ticket} />
        </Card>
        {listTicketMessages(ticket).map((message) => (
          <TicketMessageBubble key={message.id} message={message} />
        ))}
        <Text
          className="text-center"
          color="muted-foreground"
          variant="caption"
        >
          {STATUS_EXPLANATIONS[ticket.status]}
        </Text>
        <OfflineNotice consequence="Reconnect to reply." />
      </ScrollView>
      <TicketReplyBar ticketId={ticket.id} />
    </KeyboardAvoidingScreen>
  );
}
