import { useNavigation } from "@react-navigation/native";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { HeaderCard } from "@/components/ui/header-card";
import { PaginatedList } from "@/components/ui/paginated-list";
import { Screen } from "@/components/ui/screen";
import { CardSkeletons } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { TopBar } from "@/components/ui/top-bar";
import { TicketCard } from "./ticket-card";
import { useTicketsQuery } from "./ticket-queries";

export function SupportCenterScreen() {
  const navigation = useNavigation();
  const ticketsQuery = useTicketsQuery();
  const hasTickets = Boolean(ticketsQuery.data?.pages[0]?.items.length);

  return (
    <Screen>
      <TopBar title="Support Center" />
      <PaginatedList
        emptyState={
          <EmptyState
            icon="life-buoy"
            message="What you send us, and our replies, will appear here."
            title="No tickets yet"
          />
        }
        header={
          <>
            <HeaderCard
              description="Report an issue, suggest an improvement or ask a question."
              title="How can we help?"
            >
              <Button
                icon="edit-3"
                isCompact
                label="New ticket"
                onPress={() => navigation.navigate("NewSupportTicket")}
                variant="soft"
              />
            </HeaderCard>
            {hasTickets || ticketsQuery.isLoading ? (
              <Text variant="section">Your tickets</Text>
            ) : null}
          </>
        }
        query={ticketsQuery}
        renderItem={(ticket) => <TicketCard ticket={ticket} />}
        skeleton={<CardSkeletons count={2} />}
      />
    </Screen>
  );
}
