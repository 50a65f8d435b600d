import { useBlocker } from "@tanstack/react-router";
import { useEffect } from "react";
import { create } from "zustand";
import { confirmDiscard } from "@/lib/forms/use-discard-guard";
import type { ReplyDraft } from "./ticket-reply-form";

type DraftsByTicketId = Record<string, ReplyDraft | undefined>;

const useDraftStore = create<DraftsByTicketId>(() => ({}));

function hasUnsentReply(drafts: DraftsByTicketId): boolean {
  return Object.values(drafts).some((draft) => draft?.text.trim());
}

/** Resolves with true, without a question, when no reply is unsent. */
export async function confirmReplyDiscard(): Promise<boolean> {
  return (
    !hasUnsentReply(useDraftStore.getState()) ||
    (await confirmDiscard("A reply that you wrote hasn’t been sent."))
  );
}

/** Keeps each ticket's draft while the reviewer opens other tickets, and asks before they leave the page. */
export function useReplyDrafts() {
  const draftsByTicketId = useDraftStore();
  useBlocker({
    disabled: !hasUnsentReply(draftsByTicketId),
    shouldBlockFn: async ({ current, next }) =>
      next.pathname !== current.pathname && !(await confirmReplyDiscard()),
  });
  useEffect(() => () => useDraftStore.setState({}, true), []);

  return {
    draftsByTicketId,
    setDraft: (ticketId: string, draft: ReplyDraft | undefined) =>
      useDraftStore.setState({ [ticketId]: draft }),
  };
}
