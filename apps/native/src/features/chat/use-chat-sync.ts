import { useEffect } from "react";

import { deleteAttachment } from "@/features/media/attachment";
import { queryClient } from "@/lib/api/query-client";
import { useCurrentUser } from "@/lib/auth/current-user";
import { realtime } from "@/lib/realtime/realtime";
import { refetchRoute } from "@/lib/realtime/refetch-route";
import { useRealtimeEvent } from "@/lib/realtime/use-realtime-event";
import { useServices } from "@/services/app-services";
import {
  applyNewMessage,
  applyReadMarker,
  refetchConversations,
} from "./conversation-cache";
import { useConversationsQuery } from "./conversation-queries";
import { announceFailure } from "./outbox-actions";
import { startOutboxSender } from "./outbox-sender";
import type { Message } from "./thread";
import { addToThread, MESSAGES_PATH } from "./thread-cache";
import { uploadWithProgress } from "./upload-progress";

async function catchUpChats(): Promise<void> {
  refetchConversations();
  // A catch-up that started on the lost connection would otherwise run until its timeout.
  await queryClient.cancelQueries({ queryKey: ["get", MESSAGES_PATH] });
  await refetchRoute(MESSAGES_PATH);
}

/** Applies the socket's chat events to the cache, and sends the outbox. */
export function useChatSync(): void {
  const { files } = useServices();
  const currentUserId = useCurrentUser().id;
  // The list is then saved for offline reading even if the Chats tab was not opened.
  useConversationsQuery();

  function receiveMessage({ message }: { message: Message | null }) {
    if (message) {
      addToThread(message);
      applyNewMessage(message, currentUserId);
    }
  }

  useRealtimeEvent("connection.opened", catchUpChats);
  useRealtimeEvent("message.new", receiveMessage);
  useRealtimeEvent("message.status", receiveMessage);
  useRealtimeEvent("message.updated", ({ message }) => {
    addToThread(message);
    refetchConversations();
  });
  useRealtimeEvent("conversation.updated", refetchConversations);
  useRealtimeEvent("conversation.read", ({ conversationId, lastReadAt }) =>
    applyReadMarker(conversationId, lastReadAt)
  );

  useEffect(
    () =>
      startOutboxSender({
        realtime,
        uploadAttachment: (attachment) => uploadWithProgress(files, attachment),
        deleteAttachment: (attachment) => deleteAttachment(files, attachment),
        onFailure: (item, code) => announceFailure(files, item, code),
      }),
    [files]
  );
}
