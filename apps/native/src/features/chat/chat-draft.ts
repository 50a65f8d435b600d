import { getDraft, updateDraft } from "@/features/drafts/use-draft";
import { enqueueMessage, type OutboxItem, removeOutboxItem } from "./outbox";

export function getChatDraftKey(conversationId: string): string {
  return `chat:${conversationId}`;
}

/** Each attachment becomes a message of its own, and the text goes with the last one. */
export function moveDraftToOutbox(conversationId: string): void {
  const draftKey = getChatDraftKey(conversationId);
  const draft = getDraft(draftKey);
  const text = draft.text.trim();
  const lastAttachment = draft.attachments.at(-1) ?? null;
  for (const attachment of draft.attachments.slice(0, -1)) {
    enqueueMessage({ conversationId, text: "", attachment });
  }
  if (text || lastAttachment) {
    enqueueMessage({ conversationId, text, attachment: lastAttachment });
  }
  updateDraft(draftKey, { text: "", attachments: [] });
}

/** Puts an unsent message back into the field, before whatever has been typed since. */
export function moveOutboxItemToDraft({
  clientId,
  conversationId,
  text,
  attachment,
}: OutboxItem): void {
  const draftKey = getChatDraftKey(conversationId);
  const draft = getDraft(draftKey);
  updateDraft(draftKey, {
    text: [text, draft.text].filter(Boolean).join("\n"),
    attachments: attachment
      ? [attachment, ...draft.attachments]
      : draft.attachments,
  });
  removeOutboxItem(clientId);
}
