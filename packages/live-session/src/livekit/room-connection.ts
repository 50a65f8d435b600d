import { hasErrorCode } from "@sutura/api/api-error";
import { DisconnectReason, type Room, RoomEvent } from "livekit-client";
import type { Credentials, LiveSessionOptions, StopReason } from "../types";

export const REJOIN_DELAY_MS = 2000;

const STOP_REASONS = new Map<DisconnectReason | undefined, StopReason>([
  [DisconnectReason.ROOM_DELETED, "ended"],
  [DisconnectReason.PARTICIPANT_REMOVED, "removed"],
  [DisconnectReason.DUPLICATE_IDENTITY, "replaced"],
]);

/** Returns null for a failure that a later attempt may not have. */
function getRefusalReason(error: unknown): StopReason | null {
  if (hasErrorCode(error, "session_closed", "session_not_open")) {
    return "ended";
  }
  if (
    hasErrorCode(
      error,
      "not_found",
      "forbidden",
      "account_suspended",
      "invalid_token"
    )
  ) {
    return "removed";
  }
  return null;
}

/**
 * Connects room, and joins again through the API whenever the SDK gives up reconnecting.
 * Returns a function that disconnects and leaves the local tracks running.
 */
export function maintainConnection(
  room: Room,
  {
    credentials,
    requestCredentials,
    onConnectFailure,
    onStop,
  }: Omit<LiveSessionOptions, "localMedia">
): () => void {
  let isClosed = false;
  let isConnected = false;
  let rejoinTimeout: ReturnType<typeof setTimeout> | undefined;

  async function connectRoom({ serverUrl, token }: Credentials) {
    if (!isClosed) {
      await room.connect(serverUrl, token);
      isConnected = true;
    }
  }

  // This also fires during a failing room.connect, whose caller decides whether to try again.
  function handleDisconnect(disconnectReason?: DisconnectReason) {
    const stopReason = STOP_REASONS.get(disconnectReason) ?? null;
    if (isConnected || stopReason) {
      isConnected = false;
      stopOrRejoin(stopReason, 0);
    }
  }

  function stopOrRejoin(stopReason: StopReason | null, delayMs: number) {
    if (isClosed) {
      return;
    }
    if (stopReason) {
      isClosed = true;
      onStop(stopReason);
    } else {
      rejoinTimeout = setTimeout(rejoinRoom, delayMs);
    }
  }

  async function rejoinRoom() {
    try {
      await connectRoom(await requestCredentials());
    } catch (error) {
      stopOrRejoin(getRefusalReason(error), REJOIN_DELAY_MS);
    }
  }

  room.on(RoomEvent.Disconnected, handleDisconnect);
  connectRoom(credentials).catch(() => {
    if (!isClosed) {
      onConnectFailure();
    }
  });

  return () => {
    isClosed = true;
    clearTimeout(rejoinTimeout);
    room.off(RoomEvent.Disconnected, handleDisconnect);
    room.disconnect(false);
  };
}
