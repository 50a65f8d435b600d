import type { Schemas } from "@sutura/api/types";
import { api } from "@/lib/api/client";
import {
  listPageItems,
  type PagedData,
  updatePageItems,
} from "@/lib/api/pagination";
import { queryClient } from "@/lib/api/query-client";
import { refetchRoute } from "@/lib/realtime/refetch-route";
import type { Message } from "./thread";

export type Conversation = Schemas["ConversationResponse"];

const LIST_KEY = ["get", "/conversations", {}];

export function buildConversationParams(conversationId: string) {
  return { params: { path: { conversation_id: conversationId } } };
}

export function buildConversationQuery(conversationId: string) {
  return api.queryOptions(
    "get",
    "/conversations/{conversation_id}",
    buildConversationParams(conversationId),
    {
      meta: { isPersisted: true },
    }
  );
}

export function findListedConversation(
  isMatch: (conversation: Conversation) => boolean
): Conversation | undefined {
  return listPageItems(
    queryClient.getQueryData<PagedData<Conversation>>(LIST_KEY)
  ).find(isMatch);
}

function updateList(
  updateItems: (items: Conversation[], pageIndex: number) => Conversation[]
): void {
  queryClient.setQueryData<PagedData<Conversation>>(LIST_KEY, (data) =>
    updatePageItems(data, updateItems)
  );
  // A response that is in flight would overwrite the change.
  if (queryClient.isFetching({ queryKey: LIST_KEY })) {
    refetchRoute("/conversations");
  }
}

export function updateConversation(
  conversationId: string,
  change: Partial<Conversation>
): void {
  updateList((items) =>
    items.map((item) =>
      item.id === conversationId ? { ...item, ...change } : item
    )
  );
  queryClient.setQueryData<Conversation>(
    buildConversationQuery(conversationId).queryKey,
    (conversation) => conversation && { ...conversation, ...change }
  );
}

export async function refetchConversations(): Promise<void> {
  await Promise.all([
    refetchRoute("/conversations"),
    refetchRoute("/conversations/unread-count"),
    refetchRoute("/conversations/{conversation_id}"),
    refetchRoute("/conversations/{conversation_id}/members"),
  ]);
}

/** Moves the message's conversation to the top of the list, without a request when the list holds it. */
export function applyNewMessage(message: Message, currentUserId: string): void {
  const isIncoming = message.senderId !== currentUserId;
  if (isIncoming) {
    refetchRoute("/conversations/unread-count");
  }
  const conversation = findListedConversation(
    ({ id }) => id === message.conversationId
  );
  if (!conversation || message.sentAt < conversation.lastMessageAt) {
    refetchRoute("/conversations");
  } else if (message.sentAt > conversation.lastMessageAt) {
    const updatedConversation = {
      ...conversation,
      lastMessage: message,
      lastMessageAt: message.sentAt,
      unreadCount: conversation.unreadCount + Number(isIncoming),
    };
    updateList((items, pageIndex) => {
      const otherItems = items.filter(({ id }) => id !== conversation.id);
      return pageIndex === 0
        ? [updatedConversation, ...otherItems]
        : otherItems;
    });
  }
}

export function applyReadMarker(
  conversationId: string,
  lastReadAt: string
): void {
  const conversation = findListedConversation(
    ({ id }) => id === conversationId
  );
  const isFullyRead = !conversation || lastReadAt >= conversation.lastMessageAt;
  updateConversation(
    conversationId,
    isFullyRead ? { lastReadAt, unreadCount: 0 } : { lastReadAt }
  );
  if (!isFullyRead) {
    refetchRoute("/conversations");
  }
  refetchRoute("/conversations/unread-count");
}
