import { ApiError, type ErrorCode } from "@sutura/api/api-error";
import type { Attachment } from "@/features/media/attachment";
import { isTransientError } from "@/lib/api/transient-error";
import type { RealtimeClient } from "@/lib/realtime/realtime-client";
import {
  findOutboxItem,
  type OutboxItem,
  removeOutboxItem,
  updateOutboxItem,
  useOutboxStore,
} from "./outbox";
import { requestAcknowledgement } from "./request-acknowledgement";

const MAX_ATTEMPT_COUNT = 3;
export const RETRY_DELAY_MS = 2000;

interface SenderOptions {
  deleteAttachment(attachment: Attachment): void;
  onFailure(item: OutboxItem, code: ErrorCode): void;
  realtime: RealtimeClient;
  /** Resolves with the media key. */
  uploadAttachment(attachment: Attachment): Promise<string>;
}

/**
 * Sends the outbox whenever the socket is open: one message at a time in each conversation, which keeps their
 * order. Returns the function that stops it.
 */
export function startOutboxSender({
  realtime,
  uploadAttachment,
  deleteAttachment,
  onFailure,
}: SenderOptions): () => void {
  const busyConversationIds = new Set<string>();
  let disconnectionCount = 0;
  let isStopped = false;

  const canSend = () => !isStopped && realtime.isConnected();

  function completeItem(clientId: string): void {
    const item = findOutboxItem(clientId);
    if (item) {
      removeOutboxItem(clientId);
    }
    if (item?.attachment) {
      deleteAttachment(item.attachment);
    }
  }

  function failItem(item: OutboxItem, error: unknown): void {
    const { code, details } =
      error instanceof ApiError
        ? error
        : new ApiError("internal_error", String(error));
    if (code === "media_not_attachable") {
      // The server purges an upload that stays unattached for a day.
      updateOutboxItem(item.clientId, { mediaKey: null });
    }
    updateOutboxItem(item.clientId, {
      failure: { code, identifierMatches: details.identifierMatches },
    });
    onFailure(item, code);
  }

  async function sendItem(item: OutboxItem): Promise<void> {
    const {
      clientId,
      conversationId,
      text,
      attachment,
      mediaKey,
      confirmNoIdentifiers,
    } = item;
    if (attachment && !mediaKey) {
      // The next flush sends the message, unless the user has deleted it or the socket has closed by then.
      updateOutboxItem(clientId, {
        mediaKey: await uploadAttachment(attachment),
      });
      return;
    }
    await requestAcknowledgement(realtime, {
      type: "message.send",
      clientId,
      conversationId,
      text,
      mediaKey,
      confirmNoIdentifiers,
    });
  }

  async function attemptItem(item: OutboxItem): Promise<void> {
    const initialDisconnectionCount = disconnectionCount;
    try {
      await sendItem(item);
    } catch (error) {
      const isTransient = isTransientError(error);
      if (isTransient && canSend()) {
        await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
      }
      const wasDisconnected = disconnectionCount > initialDisconnectionCount;
      if (
        isStopped ||
        !findOutboxItem(item.clientId) ||
        (isTransient && wasDisconnected)
      ) {
        return;
      }
      const failedAttemptCount = item.failedAttemptCount + 1;
      if (isTransient && failedAttemptCount < MAX_ATTEMPT_COUNT) {
        updateOutboxItem(item.clientId, { failedAttemptCount });
      } else {
        failItem(item, error);
      }
    }
  }

  function flushOutbox(): void {
    for (const item of useOutboxStore.getState().items) {
      if (
        canSend() &&
        !item.failure &&
        !busyConversationIds.has(item.conversationId)
      ) {
        busyConversationIds.add(item.conversationId);
        attemptItem(item).finally(() => {
          busyConversationIds.delete(item.conversationId);
          flushOutbox();
        });
      }
    }
  }

  const cleanups = [
    useOutboxStore.subscribe(flushOutbox),
    realtime.addListener("connection.opened", flushOutbox),
    realtime.addListener("connection.closed", () => disconnectionCount++),
    // An acknowledgement also counts when it arrives after its attempt has timed out.
    realtime.addListener(
      "message.status",
      ({ clientId, status }) => status === "sent" && completeItem(clientId)
    ),
  ];
  flushOutbox();

  return () => {
    isStopped = true;
    for (const cleanUp of cleanups) {
      cleanUp();
    }
  };
}
