import type { Authorizer } from "@sutura/api/authorizer";
import {
  type ClientEvent,
  openSocket,
  type RealtimeSocket,
  type ServerEvent,
} from "./realtime-socket";

const INITIAL_RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 30_000;

/** The server does not repeat events, so a listener refetches its data on connection.opened. */
type RealtimeEvent =
  | ServerEvent
  | { type: "connection.opened" }
  | { type: "connection.closed" };
export type RealtimeEventType = RealtimeEvent["type"];
export type EventOfType<Type extends RealtimeEventType> = Extract<
  RealtimeEvent,
  { type: Type }
>;

export type RealtimeClient = ReturnType<typeof createRealtimeClient>;

function hasType<Type extends RealtimeEventType>(
  event: RealtimeEvent,
  type: Type
): event is EventOfType<Type> {
  return event.type === type;
}

/** The jitter spreads the clients' return after a server restart. */
function getReconnectDelayMs(failureCount: number): number {
  const maxDelayMs = Math.min(
    MAX_RECONNECT_DELAY_MS,
    INITIAL_RECONNECT_DELAY_MS * 2 ** failureCount
  );
  return maxDelayMs * (0.5 + Math.random() / 2);
}

/** Keeps one authenticated socket open between start and stop. */
export function createRealtimeClient(url: string, authorize: Authorizer) {
  const listeners = new Set<(event: RealtimeEvent) => void>();
  let socket: RealtimeSocket | null = null;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  // Changes on stop, so that the socket of an earlier sign-in delivers nothing.
  let generation = 0;

  function emitEvent(event: RealtimeEvent): void {
    for (const listener of [...listeners]) {
      listener(event);
    }
  }

  function cancelReconnect(): void {
    clearTimeout(reconnectTimer);
    reconnectTimer = undefined;
  }

  async function connect(): Promise<void> {
    cancelReconnect();
    const ownGeneration = generation;
    const isCurrent = () => ownGeneration === generation;

    function scheduleReconnect(): void {
      if (isCurrent()) {
        socket = null;
        reconnectTimer = setTimeout(
          connect,
          getReconnectDelayMs(failureCount++)
        );
        emitEvent({ type: "connection.closed" });
      }
    }

    const openedSocket = await authorize((accessToken = "") =>
      openSocket({
        url,
        accessToken,
        onEvent: (event) => isCurrent() && emitEvent(event),
        onClose: scheduleReconnect,
      })
    ).catch(() => null);

    if (!openedSocket) {
      scheduleReconnect();
    } else if (isCurrent() && reconnectTimer === undefined) {
      socket = openedSocket;
      failureCount = 0;
      emitEvent({ type: "connection.opened" });
    } else {
      openedSocket.close();
    }
  }

  return {
    start: connect,
    stop(): void {
      generation++;
      failureCount = 0;
      cancelReconnect();
      socket?.close();
      socket = null;
      emitEvent({ type: "connection.closed" });
    },
    /** Tests an open socket, or skips the rest of the reconnection delay. */
    checkConnection(): void {
      socket?.checkLiveness();
      if (reconnectTimer !== undefined) {
        connect();
      }
    },
    isConnected: () => socket !== null,
    sendEvent(event: ClientEvent): void {
      socket?.sendEvent(event);
    },
    /** Returns the function that removes the listener. */
    addListener<Type extends RealtimeEventType>(
      type: Type,
      handleEvent: (event: EventOfType<Type>) => unknown
    ): () => void {
      const listener = (event: RealtimeEvent) =>
        hasType(event, type) && handleEvent(event);
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
