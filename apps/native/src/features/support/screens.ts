import { NewTicketScreen } from "./new-ticket-screen";
import { SupportCenterScreen } from "./support-center-screen";
import { TicketScreen } from "./ticket-screen";

export const SUPPORT_SCREENS = {
  SupportCenter: { screen: SupportCenterScreen, linking: "support" },
  NewSupportTicket: { screen: NewTicketScreen, linking: "support/new" },
  SupportTicket: { screen: TicketScreen, linking: "support/:ticketId" },
};
