import { describe, expect, it, vi } from "vitest";
import { ApiError, type ErrorCode } from "./api-error";
import { type AuthSession, createAuthorizer } from "./authorizer";

function createSource() {
  const state: { session: AuthSession } = {
    session: { id: "a", accessToken: "expired" },
  };
  return {
    state,
    getSession: () => state.session,
    endSession: vi.fn(),
    refreshSession: vi.fn(async () => {
      state.session = await Promise.resolve({ id: "a", accessToken: "fresh" });
    }),
  };
}

function sendRequest(accessToken: string | undefined) {
  return accessToken === "expired"
    ? Promise.reject(new ApiError("invalid_token", "expired"))
    : Promise.resolve(accessToken);
}

describe("createAuthorizer", () => {
  it("retries 5 concurrently refused requests after a single refresh", async () => {
    const source = createSource();
    const authorize = createAuthorizer(source);

    const tokens = await Promise.all(
      Array.from({ length: 5 }, () => authorize(sendRequest))
    );

    expect(tokens).toEqual(new Array(5).fill("fresh"));
    expect(source.refreshSession).toHaveBeenCalledTimes(1);
  });

  it.each<[ErrorCode, number]>([
    ["invalid_token", 1],
    ["account_suspended", 1],
    ["network_error", 0],
    ["service_unavailable", 0],
  ])("after a refresh that fails with %s, ends the session %i times", async (code, expectedCount) => {
    const source = createSource();
    source.refreshSession.mockRejectedValue(
      new ApiError(code, "refresh failed")
    );

    await expect(createAuthorizer(source)(sendRequest)).rejects.toMatchObject({
      code,
    });

    expect(source.endSession).toHaveBeenCalledTimes(expectedCount);
  });

  it("rejects a response that arrives after the next user signed in", async () => {
    const source = createSource();

    const result = createAuthorizer(source)(() => Promise.resolve("uploaded"));
    source.state.session = { id: "b", accessToken: "other user" };

    await expect(result).rejects.toMatchObject({ code: "invalid_token" });
  });

  it("does not retry a request with the token of the next user", async () => {
    const source = createSource();
    const send = vi.fn(sendRequest);

    const result = createAuthorizer(source)(send);
    source.state.session = { id: "b", accessToken: "other user" };
    await Promise.allSettled([result]);

    expect(send.mock.calls).toEqual([["expired"]]);
  });

  it("does not refresh for a refusal of a token that was already replaced", async () => {
    const source = createSource();

    const result = createAuthorizer(source)(sendRequest);
    source.state.session = { id: "a", accessToken: "fresh" };
    await result;

    expect(source.refreshSession).not.toHaveBeenCalled();
  });

  it("does not end the session of the next user", async () => {
    const source = createSource();

    const result = createAuthorizer(source)(sendRequest);
    source.state.session = { id: "b", accessToken: "other user" };
    await Promise.allSettled([result]);

    expect(source.endSession).not.toHaveBeenCalled();
  });
});
