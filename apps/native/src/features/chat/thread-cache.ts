import { readData } from "@sutura/api/client";
import { queryOptions } from "@tanstack/react-query";
import { apiClient } from "@/lib/api/client";
import { queryClient } from "@/lib/api/query-client";
import { registerDataTrimmer } from "@/lib/storage/query-persistence";
import {
  catchUpThread,
  EMPTY_THREAD,
  keepNewestPage,
  type Message,
  mergeMessages,
  THREAD_PAGE_SIZE,
  type Thread,
  type ThreadSource,
} from "./thread";

export const MESSAGES_PATH = "/conversations/{conversation_id}/messages";

registerDataTrimmer(MESSAGES_PATH, { trimData: keepNewestPage });
// Structural sharing compares by index, so one new message would copy all others and render their rows again.
queryClient.setQueryDefaults(["get", MESSAGES_PATH], {
  meta: { isPersisted: true },
  structuralSharing: false,
});

function getThreadKey(conversationId: string) {
  return ["get", MESSAGES_PATH, conversationId];
}

export function createThreadSource(
  conversationId: string,
  signal?: AbortSignal
): ThreadSource {
  const queryKey = getThreadKey(conversationId);
  return {
    getThread: () => queryClient.getQueryData<Thread>(queryKey) ?? EMPTY_THREAD,
    setThread: (thread) => queryClient.setQueryData(queryKey, thread),
    fetchPage: (query) =>
      readData(
        apiClient.GET(MESSAGES_PATH, {
          params: {
            path: { conversation_id: conversationId },
            query: { ...query, limit: THREAD_PAGE_SIZE },
          },
          signal,
        })
      ),
  };
}

/** Each refetch of this query is a catch-up. */
export function buildThreadQuery(conversationId: string) {
  return queryOptions({
    queryKey: getThreadKey(conversationId),
    async queryFn({ signal }) {
      const source = createThreadSource(conversationId, signal);
      await catchUpThread(source);
      return source.getThread();
    },
    // A live message makes the data look fresh, although earlier ones may be missing.
    staleTime: 0,
  });
}

export function addToThread(message: Message): void {
  const { getThread, setThread } = createThreadSource(message.conversationId);
  setThread(mergeMessages(getThread(), [message]));
}

export function isThreadOpen(conversationId: string): boolean {
  return (
    queryClient
      .getQueryCache()
      .find({ queryKey: getThreadKey(conversationId), type: "active" }) !==
    undefined
  );
}
