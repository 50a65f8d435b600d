import type { Schemas } from "@sutura/api/types";

export const TICKET_STATUS_TAGS = {
  open: { label: "Open", tone: "warning" },
  answered: { label: "Answered", tone: "primary" },
  closed: { label: "Closed", tone: "muted" },
} as const satisfies Record<Schemas["TicketStatus"], object>;

export const TICKET_TYPES = ["issue", "suggestion", "help"] as const;

export const TICKET_TYPE_LABELS: Record<Schemas["TicketType"], string> = {
  issue: "Issue",
  suggestion: "Suggestion",
  help: "Help",
};

export const SUPPORT_TEAM_NAME = "Sutura Support";

export type TicketMessage = Schemas["TicketReplyResponse"] & {
  screenshot?: Schemas["MediaRef"] | null;
};

/** Returns the ticket's opening message followed by its replies. */
export function listTicketMessages({
  id,
  message,
  createdAt,
  screenshot,
  replies,
}: Schemas["TicketResponse"]): TicketMessage[] {
  return [
    { id, by: "user", text: message, at: createdAt, screenshot },
    ...replies,
  ];
}
