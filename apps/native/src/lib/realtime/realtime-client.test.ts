import { createAuthorizer } from "@sutura/api/authorizer";
import { mockWebSocket } from "@test/mock-web-socket";
import { createRealtimeClient, type RealtimeClient } from "./realtime-client";
import { HEARTBEAT_INTERVAL_MS, RESPONSE_TIMEOUT_MS } from "./realtime-socket";

const endSession = jest.fn();
let sockets: ReturnType<typeof mockWebSocket>;
let realtime: RealtimeClient;

async function acceptSocket() {
  sockets.at(-1).accept();
  await jest.advanceTimersByTimeAsync(0);
}

async function closeSocket(code?: number, reason?: string) {
  sockets.at(-1).close(code, reason);
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  jest.useFakeTimers();
  sockets = mockWebSocket();
  let accessToken = "first-token";
  const authorize = createAuthorizer({
    getSession: () => ({ id: "user", accessToken }),
    refreshSession() {
      accessToken = "second-token";
      return Promise.resolve();
    },
    endSession,
  });
  realtime = createRealtimeClient("wss://sutura.example", authorize);
  realtime.start();
});

afterEach(() => {
  realtime.stop();
  jest.useRealTimers();
});

describe("the realtime client", () => {
  it("refreshes a refused access token", async () => {
    await closeSocket(4401, "invalid_token");

    expect(sockets.map(({ protocols }) => protocols)).toEqual([
      ["bearer", "first-token"],
      ["bearer", "second-token"],
    ]);
  });

  it("ends the session of a suspended account", async () => {
    await closeSocket(4401, "account_suspended");

    expect(endSession).toHaveBeenCalledTimes(1);
  });

  it("doubles the reconnection delay up to 30 seconds", async () => {
    const random = jest.spyOn(Math, "random").mockReturnValue(1);
    const delaysMs: number[] = [];

    for (let attemptIndex = 0; attemptIndex < 8; attemptIndex++) {
      await closeSocket();
      const closeTimeMs = Date.now();
      await jest.advanceTimersToNextTimerAsync();
      delaysMs.push(Date.now() - closeTimeMs);
    }

    random.mockRestore();
    expect(delaysMs).toEqual([
      500, 1000, 2000, 4000, 8000, 16_000, 30_000, 30_000,
    ]);
  });

  it("skips the delay when asked to check the connection", async () => {
    await closeSocket();

    realtime.checkConnection();

    expect(sockets).toHaveLength(2);
  });

  it("disconnects when a heartbeat is not answered", async () => {
    await acceptSocket();
    await jest.advanceTimersByTimeAsync(HEARTBEAT_INTERVAL_MS);
    expect(realtime.isConnected()).toBe(true);

    await jest.advanceTimersByTimeAsync(RESPONSE_TIMEOUT_MS);

    expect(realtime.isConnected()).toBe(false);
  });

  it("discards a socket that opens after sign-out", async () => {
    realtime.stop();

    await acceptSocket();

    expect(sockets[0].isClosed).toBe(true);
    expect(realtime.isConnected()).toBe(false);
  });

  it("delivers no event of a socket that opens after sign-out", () => {
    const listener = jest.fn();
    realtime.addListener("notification.new", listener);
    realtime.stop();

    sockets[0].receiveEvent({ type: "notification.new" });

    expect(listener).not.toHaveBeenCalled();
  });
});
