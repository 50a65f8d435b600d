import type { ErrorCode } from "@sutura/api/api-error";
import type { IdentifierMatch } from "@sutura/domain/patient-identifiers";
import { randomUUID } from "expo-crypto";
import type { Attachment } from "@/features/media/attachment";
import { measureJsonBytes } from "@/lib/storage/encrypted-storage";
import { createUserStore } from "@/lib/storage/user-stores";
import type { Message } from "./thread";

// Nothing is ever evicted, so a full outbox refuses new messages before it outgrows its AsyncStorage value.
const MAX_OUTBOX_SIZE_BYTES = 500_000;

export interface OutboxItem {
  attachment: Attachment | null;
  clientId: string;
  confirmNoIdentifiers: boolean;
  conversationId: string;
  failedAttemptCount: number;
  /** Null while the message is "sending". */
  failure: { code: ErrorCode; identifierMatches: IdentifierMatch[] } | null;
  /** Set once the attachment is uploaded, so that a retry does not upload it again. */
  mediaKey: string | null;
  text: string;
}

interface Outbox {
  items: OutboxItem[];
}

export const useOutboxStore = createUserStore<Outbox>({
  name: "message-outbox",
  initialState: { items: [] },
  countUnsentItems: ({ items }) => items.length,
});

export function selectConversationItems(
  { items }: Outbox,
  conversationId: string
): OutboxItem[] {
  return items.filter((item) => item.conversationId === conversationId);
}

export function isOutboxFull(): boolean {
  return measureJsonBytes(useOutboxStore.getState()) > MAX_OUTBOX_SIZE_BYTES;
}

export function enqueueMessage(
  content: Pick<OutboxItem, "conversationId" | "text" | "attachment">
): void {
  const item: OutboxItem = {
    ...content,
    clientId: randomUUID(),
    confirmNoIdentifiers: false,
    failedAttemptCount: 0,
    failure: null,
    mediaKey: null,
  };
  useOutboxStore.setState(({ items }) => ({ items: [...items, item] }));
}

export function findOutboxItem(clientId: string): OutboxItem | undefined {
  return useOutboxStore
    .getState()
    .items.find((item) => item.clientId === clientId);
}

export function updateOutboxItem(
  clientId: string,
  change: Partial<OutboxItem>
): void {
  useOutboxStore.setState(({ items }) => ({
    items: items.map((item) =>
      item.clientId === clientId ? { ...item, ...change } : item
    ),
  }));
}

export function retryOutboxItem(
  clientId: string,
  change: Partial<OutboxItem> = {}
): void {
  updateOutboxItem(clientId, {
    ...change,
    failedAttemptCount: 0,
    failure: null,
  });
}

export function removeOutboxItem(clientId: string): void {
  useOutboxStore.setState(({ items }) => ({
    items: items.filter((item) => item.clientId !== clientId),
  }));
}

/** A fetch can return a message whose acknowledgement was lost. */
export function isStored(
  { clientId }: OutboxItem,
  messages: Message[]
): boolean {
  return messages.some((message) => message.clientId === clientId);
}
