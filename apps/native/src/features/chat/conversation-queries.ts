import { readData } from "@sutura/api/client";
import { FIELD_LIMITS } from "@sutura/api/limits.gen";
import type { Schemas } from "@sutura/api/types";
import { useQuery } from "@tanstack/react-query";
import { api, apiClient } from "@/lib/api/client";
import { PAGINATION_OPTIONS } from "@/lib/api/pagination";
import { queryClient } from "@/lib/api/query-client";
import { refetchRoute } from "@/lib/realtime/refetch-route";
import {
  buildConversationParams,
  buildConversationQuery,
  type Conversation,
  findListedConversation,
} from "./conversation-cache";

export const MAX_MEMBER_COUNT =
  FIELD_LIMITS.ConversationCreateRequest.memberIds.maxItems;
const PERSISTED = { meta: { isPersisted: true } };

export function useConversationsQuery() {
  return api.useInfiniteQuery(
    "get",
    "/conversations",
    {},
    { ...PAGINATION_OPTIONS, ...PERSISTED }
  );
}

export function useUnreadMessageCount(): number {
  return (
    api.useQuery("get", "/conversations/unread-count", undefined, PERSISTED)
      .data?.unreadCount ?? 0
  );
}

/** Starts from the list's row, so that a chat opens at once, and offline too. */
export function useConversationQuery(conversationId: string) {
  return useQuery({
    ...buildConversationQuery(conversationId),
    initialData: () =>
      findListedConversation(({ id }) => id === conversationId),
    initialDataUpdatedAt: 0,
  });
}

export function useMembersQuery({ id, kind }: Conversation) {
  return api.useQuery(
    "get",
    "/conversations/{conversation_id}/members",
    buildConversationParams(id),
    {
      ...PERSISTED,
      enabled: kind === "group",
    }
  );
}

export async function createConversation(
  body: Schemas["ConversationCreateRequest"]
): Promise<Conversation> {
  const conversation = await readData(
    apiClient.POST("/conversations", { body })
  );
  queryClient.setQueryData(
    buildConversationQuery(conversation.id).queryKey,
    conversation
  );
  refetchRoute("/conversations");
  return conversation;
}

export async function removeMember(
  conversationId: string,
  userId: string
): Promise<void> {
  await apiClient.DELETE("/conversations/{conversation_id}/members/{user_id}", {
    params: { path: { conversation_id: conversationId, user_id: userId } },
  });
}
