import type { ErrorCode } from "@sutura/api/api-error";
import { removeMatches } from "@sutura/domain/patient-identifiers";
import { showActionSheet } from "@/components/ui/action-sheet";
import { confirmAction } from "@/components/ui/dialog";
import { showToast } from "@/components/ui/toast";
import { deleteAttachment } from "@/features/media/attachment";
import { warnAboutIdentifiers } from "@/features/patient-identifiers/identifier-warning";
import { copyText } from "@/lib/copy-text";
import type { FileService } from "@/services/file-service";
import { moveOutboxItemToDraft } from "./chat-draft";
import { buildCopyAction, confirmDeletion } from "./message-actions";
import {
  findOutboxItem,
  type OutboxItem,
  removeOutboxItem,
  retryOutboxItem,
  selectConversationItems,
  useOutboxStore,
} from "./outbox";
import { isThreadOpen } from "./thread-cache";

export function discardOutboxItem(
  files: FileService,
  { clientId, attachment }: OutboxItem
): void {
  removeOutboxItem(clientId);
  if (attachment) {
    deleteAttachment(files, attachment);
  }
}

async function deleteUnsentMessage(
  files: FileService,
  item: OutboxItem
): Promise<void> {
  if (
    !(await confirmDeletion(
      "It hasn’t been sent, and will be deleted from this phone."
    ))
  ) {
    return;
  }
  if (findOutboxItem(item.clientId)) {
    discardOutboxItem(files, item);
  } else {
    showToast(
      "It was sent in the meantime. Delete it again to remove it for everyone."
    );
  }
}

export function showOutboxItemActions(
  files: FileService,
  item: OutboxItem
): Promise<void> {
  const hasFailed = item.failure !== null;
  return showActionSheet("Unsent message", [
    hasFailed && {
      icon: "edit-3",
      label: "Edit",
      onPress: () => moveOutboxItemToDraft(item),
    },
    buildCopyAction(item.text),
    {
      icon: "trash-2",
      label: "Delete",
      isDestructive: true,
      onPress: () => deleteUnsentMessage(files, item),
    },
  ]);
}

/** Lets the user resolve the server's warning about an unsent message. */
export async function reviewIdentifiers(item: OutboxItem): Promise<void> {
  const texts = { text: item.text };
  const matches = item.failure?.identifierMatches ?? [];
  const decision = await warnAboutIdentifiers({
    texts,
    matches,
    submitVerb: "send",
  });
  const { text } = removeMatches(texts, matches);

  if (decision === undefined) {
    moveOutboxItemToDraft(item);
  } else if (decision === "confirm") {
    retryOutboxItem(item.clientId, { confirmNoIdentifiers: true });
  } else if (text || item.attachment) {
    retryOutboxItem(item.clientId, { text });
  } else {
    removeOutboxItem(item.clientId);
  }
}

/** Returns the discarded items. */
export function discardConversationItems(
  files: FileService,
  conversationId: string
): OutboxItem[] {
  const items = selectConversationItems(
    useOutboxStore.getState(),
    conversationId
  );
  for (const item of items) {
    discardOutboxItem(files, item);
  }
  return items;
}

/** No screen can show the unsent messages of a chat from which the user was removed. */
async function offerOrphanedText(
  files: FileService,
  conversationId: string
): Promise<void> {
  const text = discardConversationItems(files, conversationId)
    .map((item) => item.text)
    .join("\n")
    .trim();
  const message = "You’re no longer in a chat that you wrote to.";
  if (!text) {
    showToast(message, "destructive");
  } else if (
    await confirmAction({
      icon: "alert-circle",
      title: "Your message wasn’t sent",
      message,
      confirmLabel: "Copy what I wrote",
      cancelLabel: "Discard",
    })
  ) {
    await copyText(text);
  }
}

export function announceFailure(
  files: FileService,
  { conversationId }: OutboxItem,
  code: ErrorCode
): void {
  if (code === "not_found") {
    offerOrphanedText(files, conversationId);
  } else if (!isThreadOpen(conversationId)) {
    showToast("A message wasn’t sent. Find it in Chats.", "destructive");
  }
}
