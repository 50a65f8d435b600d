import { hasErrorCode } from "@sutura/api/api-error";
import { readData } from "@sutura/api/client";
import type { Schemas } from "@sutura/api/types";
import { useQueries } from "@tanstack/react-query";
import { apiClient } from "@/lib/api/client";
import type { Message } from "./thread";

type Member = Schemas["ConversationMemberResponse"];

async function fetchSender(userId: string): Promise<Member> {
  try {
    const user = await readData(
      apiClient.GET("/users/{user_id}", {
        params: { path: { user_id: userId } },
      })
    );
    return { userId, user };
  } catch (error) {
    if (hasErrorCode(error, "not_found")) {
      return { userId, user: null };
    }
    throw error;
  }
}

function listDepartedSenderIds(messages: Message[], members: Member[]) {
  const senderIds = new Set(messages.flatMap(({ sender }) => sender?.id ?? []));
  for (const { userId } of members) {
    senderIds.delete(userId);
  }
  return [...senderIds];
}

/**
 * Returns the current state of senders who are no longer members. Deleting an account also leaves its
 * group chats, and the saved messages still hold the sender's name.
 */
export function useDepartedSenders(
  messages: Message[],
  members: Member[] | undefined
): Member[] {
  const senderIds = members ? listDepartedSenderIds(messages, members) : [];
  return useQueries({
    queries: senderIds.map((userId) => ({
      queryKey: ["departed-sender", userId],
      queryFn: () => fetchSender(userId),
      meta: { isPersisted: true },
    })),
    combine: (results) => results.flatMap(({ data }) => data ?? []),
  });
}
