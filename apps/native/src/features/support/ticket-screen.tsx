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
import { RowSkeleton, Skeleton, SkeletonGroup } from "@/components/ui/skeleton";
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

function TicketSkeleton() {
  return (
    <SkeletonGroup>
      <Card className="px-4 py-3">
        <RowSkeleton />
      </Card>
      <Skeleton className="mt-3 h-20 w-3/4 self-end" />
      <Skeleton className="mt-2 h-3 w-1/3 self-end" />
      <Skeleton className="mt-3 h-24 w-3/4" />
      <Skeleton className="mt-2 h-3 w-1/3" />
    </SkeletonGroup>
  );
}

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
        <QueryFallback query={ticketQuery} skeleton={<TicketSkeleton />} />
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
