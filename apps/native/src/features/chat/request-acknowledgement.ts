import { ApiError } from "@sutura/api/api-error";
import type { Schemas } from "@sutura/api/types";
import type { RealtimeClient } from "@/lib/realtime/realtime-client";

// The socket detects a dead connection sooner, so a timeout means that the server was reachable.
export const ACKNOWLEDGEMENT_TIMEOUT_MS = 15_000;

/** Sends the message. Resolves once the server has stored it, and rejects with an ApiError otherwise. */
export function requestAcknowledgement(
  realtime: RealtimeClient,
  event: Schemas["MessageSendEvent"]
): Promise<void> {
  return new Promise((resolve, reject) => {
    function stopWaiting(): void {
      clearTimeout(timer);
      removeStatusListener();
      removeCloseListener();
    }

    function rejectUnanswered(): void {
      stopWaiting();
      reject(
        new ApiError(
          "network_error",
          `message ${event.clientId} got no acknowledgement`
        )
      );
    }

    const timer = setTimeout(rejectUnanswered, ACKNOWLEDGEMENT_TIMEOUT_MS);
    const removeCloseListener = realtime.addListener(
      "connection.closed",
      rejectUnanswered
    );
    const removeStatusListener = realtime.addListener(
      "message.status",
      ({ clientId, error }) => {
        if (clientId !== event.clientId) {
          return;
        }
        stopWaiting();
        if (error) {
          reject(new ApiError(error.code, error.message, error.details));
        } else {
          resolve();
        }
      }
    );
    realtime.sendEvent(event);
  });
}
