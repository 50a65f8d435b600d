import { ApiError } from "@sutura/api/api-error";
import type { Schemas } from "@sutura/api/types";

export type ServerEvent = Schemas["ServerEvent"];
export type ClientEvent = Schemas["ClientEvent"];

export const HEARTBEAT_INTERVAL_MS = 25_000;
export const RESPONSE_TIMEOUT_MS = 10_000;
// The server answers every frame, so silence after one brings the heartbeat forward.
const UNANSWERED_FRAME_DELAY_MS = 4000;
const HANDSHAKE_TIMEOUT_MS = 20_000;
const UNAUTHORIZED_CLOSE_CODE = 4401;

export interface RealtimeSocket {
  /** Sends a ping, and closes the socket unless a frame arrives in time. */
  checkLiveness(): void;
  close(): void;
  sendEvent(event: ClientEvent): void;
}

interface SocketOptions {
  accessToken: string;
  /** Called once, and only for a socket that had opened. */
  onClose(): void;
  onEvent(event: ServerEvent): void;
  url: string;
}

function parseCloseEvent({ code, reason }: CloseEvent): ApiError {
  if (code !== UNAUTHORIZED_CLOSE_CODE) {
    return new ApiError("network_error", `the socket closed with code ${code}`);
  }
  return new ApiError(
    reason === "account_suspended" ? reason : "invalid_token",
    `the server refused the socket with reason ${reason}`
  );
}

/** Resolves at the server's first frame, since the server also accepts a socket in order to refuse it. */
export function openSocket({
  url,
  accessToken,
  onEvent,
  onClose,
}: SocketOptions): Promise<RealtimeSocket> {
  return new Promise((resolve, reject) => {
    const webSocket = new WebSocket(url, ["bearer", accessToken]);
    let isOpen = false;
    let heartbeatTimer: ReturnType<typeof setTimeout> | undefined;
    let responseTimer: ReturnType<typeof setTimeout> | undefined = setTimeout(
      close,
      HANDSHAKE_TIMEOUT_MS
    );

    function scheduleHeartbeat(delayMs: number): void {
      clearTimeout(heartbeatTimer);
      heartbeatTimer = setTimeout(checkLiveness, delayMs);
    }

    function sendEvent(event: ClientEvent): void {
      webSocket.send(JSON.stringify(event));
      scheduleHeartbeat(UNANSWERED_FRAME_DELAY_MS);
    }

    function checkLiveness(): void {
      if (responseTimer === undefined) {
        responseTimer = setTimeout(close, RESPONSE_TIMEOUT_MS);
        sendEvent({ type: "ping" });
      }
    }

    function releaseSocket(error: ApiError): void {
      clearTimeout(heartbeatTimer);
      clearTimeout(responseTimer);
      webSocket.onopen = null;
      webSocket.onmessage = null;
      webSocket.onclose = null;
      if (isOpen) {
        isOpen = false;
        onClose();
      } else {
        reject(error);
      }
    }

    // A dead connection never completes the closing handshake, so this does not wait for onclose.
    function close(): void {
      releaseSocket(
        new ApiError("network_error", "the socket got no response")
      );
      webSocket.close();
    }

    webSocket.onopen = () => sendEvent({ type: "ping" });
    webSocket.onclose = (event) => releaseSocket(parseCloseEvent(event));
    webSocket.onmessage = ({ data }) => {
      clearTimeout(responseTimer);
      responseTimer = undefined;
      scheduleHeartbeat(HEARTBEAT_INTERVAL_MS);
      if (!isOpen) {
        isOpen = true;
        resolve({ sendEvent, checkLiveness, close });
      }
      onEvent(JSON.parse(data));
    };
  });
}
