import { useBlocker } from "@tanstack/react-router";
import { useState } from "react";
import { confirmDiscard } from "@/lib/forms/use-discard-guard";
import type { ReplyDraft } from "./ticket-reply-form";

/** Keeps each ticket's draft while the reviewer opens other tickets, and asks before they leave the page. */
export function useReplyDrafts() {
  const [draftsByTicketId, setDraftsByTicketId] = useState<
    Record<string, ReplyDraft | undefined>
  >({});
  useBlocker({
    disabled: !Object.values(draftsByTicketId).some((draft) =>
      draft?.text.trim()
    ),
    shouldBlockFn: async ({ current, next }) =>
      next.pathname !== current.pathname &&
      !(await confirmDiscard("A reply that you wrote hasn’t been sent.")),
  });

  return {
    draftsByTicketId,
    setDraft: (ticketId: string, draft: ReplyDraft | undefined) =>
      setDraftsByTicketId((drafts) => ({ ...drafts, [ticketId]: draft })),
  };
}
