import { afterEach, describe, expect, it, vi } from "vitest";
import { createApiClient } from "./client";

const OPTIONS = { origin: "https://sutura.example", timeoutMs: 1000 };

const JSON_HEADERS = { "Content-Type": "application/json" };

afterEach(() => {
  vi.unstubAllGlobals();
  vi.restoreAllMocks();
});

describe("createApiClient", () => {
  it.each([
    [
      "not_found",
      Response.json({ code: "not_found", message: "missing" }, { status: 404 }),
    ],
    ["request_too_large", new Response("Content Too Large", { status: 413 })],
    ["network_error", new Response("<h1>Bad Gateway</h1>", { status: 502 })],
  ])("rejects with %s", async (code, response) => {
    vi.stubGlobal("fetch", () => Promise.resolve(response));

    await expect(createApiClient(OPTIONS).GET("/me")).rejects.toMatchObject({
      code,
    });
  });

  it.each([
    ["ends early", '{"id": "us'],
    ["fails", new ReadableStream({ pull: (controller) => controller.error() })],
  ])("rejects with network_error when the body %s", async (_description, body) => {
    vi.stubGlobal("fetch", () =>
      Promise.resolve(new Response(body, { headers: JSON_HEADERS }))
    );

    await expect(createApiClient(OPTIONS).GET("/me")).rejects.toMatchObject({
      code: "network_error",
    });
  });

  it("accepts a 204 response with the JSON content type", async () => {
    vi.stubGlobal("fetch", () =>
      Promise.resolve(
        new Response(null, { status: 204, headers: JSON_HEADERS })
      )
    );

    const { response } = await createApiClient(OPTIONS).GET("/me");

    expect(response.status).toBe(204);
  });

  it("rejects with network_error after timeoutMs", async () => {
    // Node 20 can garbage-collect these signals before they abort. The spies keep references to them.
    vi.spyOn(AbortSignal, "timeout");
    vi.spyOn(AbortSignal, "any");
    vi.stubGlobal(
      "fetch",
      (_request: Request, { signal }: RequestInit) =>
        new Promise((_resolve, reject) =>
          signal?.addEventListener("abort", reject)
        )
    );

    await expect(
      createApiClient({ ...OPTIONS, timeoutMs: 1 }).GET("/me")
    ).rejects.toMatchObject({ code: "network_error" });
  });

  it("reports an unreachable server", async () => {
    vi.stubGlobal("fetch", () => Promise.reject(new TypeError("fetch failed")));
    const onReachabilityChange = vi.fn();

    await expect(
      createApiClient({ ...OPTIONS, onReachabilityChange }).GET("/me")
    ).rejects.toThrow();

    expect(onReachabilityChange).toHaveBeenCalledWith(false);
  });

  it("sends the body again when the authorizer retries", async () => {
    const requests: Request[] = [];
    vi.stubGlobal("fetch", (request: Request) => {
      requests.push(request);
      return Promise.resolve(Response.json({}));
    });
    const client = createApiClient({
      ...OPTIONS,
      authorize: (send) => send("old").then(() => send("new")),
    });

    await client.PATCH("/me", { body: { bio: "Surgeon" } });

    expect(await requests[1]?.json()).toEqual({ bio: "Surgeon" });
  });
});
