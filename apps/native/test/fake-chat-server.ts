import { randomUUID } from "node:crypto";
import type { Message } from "@/features/chat/thread";

export const CONVERSATION_ID = "00000000-0000-4000-8000-000000000001";

/** One conversation, with the server's rules for timestamps, deduplication and pages. */
export function createFakeChatServer(pageSize: number) {
  let messages: Message[] = [];
  let clockMs = Date.parse("2020-01-08T09:00:00Z");
  const allocateTimestamp = () => new Date(++clockMs).toISOString();

  return {
    /** Newest first. */
    listMessages: () => messages,
    storeMessage({ clientId = randomUUID(), ...fields }) {
      const duplicate = messages.find((stored) => stored.clientId === clientId);
      if (duplicate) {
        return duplicate;
      }
      const sentAt = allocateTimestamp();
      const message = {
        id: randomUUID(),
        clientId,
        conversationId: CONVERSATION_ID,
        senderId: "peer",
        sender: null,
        media: null,
        isRemoved: false,
        sentAt,
        updatedAt: sentAt,
        ...fields,
      };
      messages = [message, ...messages];
      return message;
    },
    removeMessage(message) {
      const removedMessage = {
        ...message,
        text: null,
        isRemoved: true,
        updatedAt: allocateTimestamp(),
      };
      messages = messages.map((stored) =>
        stored.id === message.id ? removedMessage : stored
      );
      return removedMessage;
    },
    getPage({ since, before }: { since?: string; before?: string }) {
      const items = since
        ? messages
            .filter(({ updatedAt }) => updatedAt > since)
            .sort((first, second) =>
              first.updatedAt.localeCompare(second.updatedAt)
            )
        : messages.filter(({ sentAt }) => !before || sentAt < before);
      return {
        items: items.slice(0, pageSize),
        nextCursor: items.length > pageSize ? "next" : null,
      };
    },
  };
}
