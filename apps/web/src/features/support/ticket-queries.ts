import type { Schemas } from "@sutura/api/types";
import { QUEUE_POLLING_OPTIONS } from "@/features/review-queue/queue-query-options";
import { api } from "@/lib/api/client";
import { invalidateRoutes } from "@/lib/api/query-client";

export type StaffTicket = Schemas["StaffTicketResponse"];

export function useTicketSummary() {
  return api.useQuery(
    "get",
    "/staff/support-tickets/summary",
    undefined,
    QUEUE_POLLING_OPTIONS
  ).data;
}

export function invalidateTickets() {
  return invalidateRoutes(
    "/staff/support-tickets",
    "/staff/support-tickets/summary",
    "/staff/support-tickets/{ticket_id}"
  );
}
