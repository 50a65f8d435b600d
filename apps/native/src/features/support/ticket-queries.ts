import type { Schemas } from "@sutura/api/types";
import { api } from "@/lib/api/client";
import { PAGINATION_OPTIONS } from "@/lib/api/pagination";
import { invalidateRoutes, queryClient } from "@/lib/api/query-client";

export type Ticket = Schemas["TicketResponse"];

export function useTicketsQuery() {
  return api.useInfiniteQuery(
    "get",
    "/support-tickets",
    {},
    { ...PAGINATION_OPTIONS, staleTime: 0 }
  );
}

export function buildTicketQuery(ticketId: string) {
  return api.queryOptions(
    "get",
    "/support-tickets/{ticket_id}",
    { params: { path: { ticket_id: ticketId } } },
    { staleTime: 0 }
  );
}

export function cacheTicket(ticket: Ticket): void {
  queryClient.setQueryData(buildTicketQuery(ticket.id).queryKey, ticket);
  invalidateRoutes("/support-tickets");
}
