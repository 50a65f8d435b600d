import type { Page, Schemas } from "@sutura/api/types";

export type Message = Schemas["MessageResponse"];

export const THREAD_PAGE_SIZE = 40;
const EPOCH = new Date(0).toISOString();

/** What the device holds of one conversation. The server's timestamps are ordered as strings. */
export interface Thread {
  /** Newest first. */
  messages: Message[];
  /** The sentAt before which the history is not loaded, or null when there is no more. */
  olderBoundary: string | null;
  /** Every change up to this updatedAt has been fetched. Null until the first fetch. */
  since: string | null;
}

export const EMPTY_THREAD: Thread = {
  messages: [],
  olderBoundary: null,
  since: null,
};

export interface ThreadSource {
  fetchPage(query: { since?: string; before?: string }): Promise<Page<Message>>;
  getThread(): Thread;
  setThread(thread: Thread): void;
}

/** Keeps the latest version of each message, whatever the order and number of arrivals. It never advances since. */
export function mergeMessages(
  thread: Thread,
  incomingMessages: Message[]
): Thread {
  const messagesById = new Map(
    thread.messages.map((message) => [message.id, message])
  );
  for (const message of incomingMessages) {
    const heldMessage = messagesById.get(message.id);
    if (!heldMessage || heldMessage.updatedAt < message.updatedAt) {
      messagesById.set(message.id, message);
    }
  }
  const messages = [...messagesById.values()].sort((first, second) =>
    first.sentAt < second.sentAt ? 1 : -1
  );
  return { ...thread, messages };
}

/** Leaves out changes to messages in the unloaded history. They are held in case an outdated page is in flight. */
export function listLoadedMessages({
  messages,
  olderBoundary,
}: Thread): Message[] {
  return messages.filter(({ sentAt }) => sentAt >= (olderBoundary ?? EPOCH));
}

export function keepNewestPage(
  thread: Thread,
  pageSize = THREAD_PAGE_SIZE
): Thread {
  const loadedMessages = listLoadedMessages(thread);
  const messages = loadedMessages.slice(0, pageSize);
  const cutoff =
    loadedMessages.length > pageSize ? messages.at(-1)?.sentAt : undefined;
  return { ...thread, messages, olderBoundary: cutoff ?? thread.olderBoundary };
}

function getOlderBoundary({ items, nextCursor }: Page<Message>): string | null {
  return nextCursor && (items.at(-1)?.sentAt ?? null);
}

function getLatestChange({ items }: Page<Message>, since: string): string {
  return items.reduce(
    (latest, { updatedAt }) => (updatedAt > latest ? updatedAt : latest),
    since
  );
}

/** Fetches the newest page the first time, and afterwards every change since the last fetch. */
export async function catchUpThread({
  fetchPage,
  getThread,
  setThread,
}: ThreadSource): Promise<void> {
  let isCaughtUp = false;
  while (!isCaughtUp) {
    const { since } = getThread();
    const page = await fetchPage(since ? { since } : {});
    const thread = getThread();
    // When a concurrent catch-up has moved since, the loop continues from there.
    if (thread.since === since) {
      setThread({
        ...mergeMessages(thread, page.items),
        since: getLatestChange(page, since ?? EPOCH),
        olderBoundary: since ? thread.olderBoundary : getOlderBoundary(page),
      });
      isCaughtUp = since === null || page.nextCursor === null;
    }
  }
}

export async function loadOlderMessages({
  fetchPage,
  getThread,
  setThread,
}: ThreadSource): Promise<void> {
  const { olderBoundary } = getThread();
  if (!olderBoundary) {
    return;
  }
  const page = await fetchPage({ before: olderBoundary });
  const thread = getThread();
  if (thread.olderBoundary === olderBoundary) {
    setThread({
      ...mergeMessages(thread, page.items),
      olderBoundary: getOlderBoundary(page),
    });
  }
}
