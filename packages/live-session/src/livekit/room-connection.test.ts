import { ApiError, type ErrorCode } from "@sutura/api/api-error";
import { DisconnectReason, Room, RoomEvent } from "livekit-client";
import { describe, expect, it, vi } from "vitest";
import type { Credentials } from "../types";
import { maintainConnection, REJOIN_DELAY_MS } from "./room-connection";

const CREDENTIALS: Credentials = {
  channelName: "room-1",
  serverUrl: "wss://media.example",
  token: "first-token",
  participant: {
    id: "user-1",
    displayName: "Amara Phiri",
    photoUrl: null,
    isVerified: true,
    isHost: true,
    joinIndex: 0,
  },
};

vi.useFakeTimers();

async function startConnection(connectRoom = () => Promise.resolve()) {
  const room = new Room();
  const connect = vi.spyOn(room, "connect").mockImplementation(connectRoom);
  const options = {
    credentials: CREDENTIALS,
    requestCredentials: vi.fn(async () => ({
      ...CREDENTIALS,
      token: "new-token",
    })),
    onConnectFailure: vi.fn(),
    onStop: vi.fn(),
  };
  const closeConnection = maintainConnection(room, options);
  await vi.advanceTimersByTimeAsync(0);

  async function dropConnection(reason?: DisconnectReason) {
    room.emit(RoomEvent.Disconnected, reason);
    await vi.advanceTimersByTimeAsync(0);
  }

  return { ...options, connect, closeConnection, dropConnection };
}

function createError(code: ErrorCode) {
  return new ApiError(code, code);
}

describe("maintainConnection", () => {
  it("reports a failed first connection", async () => {
    const { onConnectFailure } = await startConnection(() =>
      Promise.reject(new Error("refused"))
    );

    expect(onConnectFailure).toHaveBeenCalledOnce();
  });

  it.each([
    ["ended", DisconnectReason.ROOM_DELETED],
    ["removed", DisconnectReason.PARTICIPANT_REMOVED],
    ["replaced", DisconnectReason.DUPLICATE_IDENTITY],
  ])("stops as %s on the matching disconnect reason", async (expectedReason, disconnectReason) => {
    const { dropConnection, onStop } = await startConnection();

    await dropConnection(disconnectReason);

    expect(onStop).toHaveBeenCalledExactlyOnceWith(expectedReason);
  });

  it("stops when the user is removed before the connection completes", async () => {
    const { dropConnection, onStop } = await startConnection(
      () => new Promise(vi.fn())
    );

    await dropConnection(DisconnectReason.PARTICIPANT_REMOVED);

    expect(onStop).toHaveBeenCalledExactlyOnceWith("removed");
  });

  it("keeps trying to rejoin until the API issues a new token", async () => {
    const { connect, dropConnection, requestCredentials } =
      await startConnection();
    requestCredentials
      .mockRejectedValueOnce(createError("network_error"))
      .mockRejectedValueOnce(createError("media_server_unavailable"));

    await dropConnection();
    await vi.advanceTimersByTimeAsync(2 * REJOIN_DELAY_MS);

    expect(connect).toHaveBeenLastCalledWith(
      CREDENTIALS.serverUrl,
      "new-token"
    );
  });

  it.each([
    ["ended", "session_closed"],
    ["removed", "not_found"],
  ] as const)("stops as %s when the rejoin is refused with %s", async (expectedReason, code) => {
    const { dropConnection, onStop, requestCredentials } =
      await startConnection();
    requestCredentials.mockRejectedValue(createError(code));

    await dropConnection();

    expect(onStop).toHaveBeenCalledExactlyOnceWith(expectedReason);
  });

  it("does not connect when the user leaves while the rejoin request is in flight", async () => {
    const { closeConnection, connect, dropConnection, requestCredentials } =
      await startConnection();
    requestCredentials.mockImplementation(() => {
      closeConnection();
      return Promise.resolve(CREDENTIALS);
    });

    await dropConnection();

    expect(connect).toHaveBeenCalledOnce();
  });
});
