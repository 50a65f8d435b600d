import { useMutation, useQuery } from "@tanstack/react-query";
import { useEffect, useMemo, useState } from "react";
import { useCurrentUser } from "@/lib/auth/current-user";
import { useToday } from "@/lib/hooks/use-today";
import {
  type Conversation,
  findListedConversation,
} from "./conversation-cache";
import { useMembersQuery } from "./conversation-queries";
import { EMPTY_THREAD, listLoadedMessages, loadOlderMessages } from "./thread";
import {
  addToThread,
  buildThreadQuery,
  createThreadSource,
} from "./thread-cache";
import { buildThreadRows } from "./thread-rows";
import { useDepartedSenders } from "./use-departed-senders";
import { useReadMarker } from "./use-read-marker";
import { useUnsentItems } from "./use-unsent-items";

export function useThread(conversation: Conversation) {
  const currentUser = useCurrentUser();
  const today = useToday();
  const currentMembers = useMembersQuery(conversation).data;
  const threadQuery = useQuery(buildThreadQuery(conversation.id));
  const source = createThreadSource(conversation.id);
  const olderPage = useMutation({
    mutationFn: () => loadOlderMessages(source),
    meta: { hasInlineError: true },
  });
  const thread = threadQuery.data ?? EMPTY_THREAD;
  const messages = useMemo(() => listLoadedMessages(thread), [thread]);
  const unsentItems = useUnsentItems(conversation.id, thread.messages);
  const departedSenders = useDepartedSenders(messages, currentMembers);
  const members = useMemo(
    () => currentMembers?.concat(departedSenders),
    [currentMembers, departedSenders]
  );

  // The list follows live events, so its row is more current than a conversation that was opened earlier.
  const [{ lastMessage, lastReadAt, unreadCount }] = useState(
    () =>
      findListedConversation(({ id }) => id === conversation.id) ?? conversation
  );
  // Offline, the thread then shows at least the message that the list showed.
  useEffect(() => {
    if (lastMessage) {
      addToThread(lastMessage);
    }
  }, [lastMessage]);

  // A live message sets the query's status to success, so only failureCount remembers a failed catch-up.
  const isIdle = threadQuery.fetchStatus === "idle";
  const hasCatchUpFailed = isIdle && threadQuery.failureCount > 0;
  useReadMarker(conversation, isIdle && !hasCatchUpFailed ? messages : []);

  const isGroup = conversation.kind === "group";
  const unreadSince = unreadCount > 0 ? lastReadAt : null;
  const rows = useMemo(
    () =>
      buildThreadRows(messages, unsentItems, {
        currentUser,
        isGroup,
        members,
        today,
        unreadSince,
      }),
    [messages, unsentItems, currentUser, isGroup, members, today, unreadSince]
  );

  return {
    rows,
    threadQuery,
    olderPage,
    hasCatchUpFailed,
    isLoaded: thread.since !== null,
    hasOlderMessages: thread.olderBoundary !== null,
  };
}
