import { beforeEach, expect, it, vi } from "vitest";
import { publicClient } from "@/lib/api/public-client";
import { queryClient } from "@/lib/api/query-client";
import { signOut } from "./auth-session";

vi.mock("@/lib/api/public-client", () => ({ publicClient: { POST: vi.fn() } }));

beforeEach(() => {
  vi.clearAllMocks();
});

it("clears the query cache at sign-out", async () => {
  queryClient.setQueryData(["get", "/cases"], { items: [] });

  await signOut("requested");

  expect(queryClient.getQueryCache().getAll()).toEqual([]);
});

it("revokes the refresh cookie at sign-out", async () => {
  await signOut("idle");

  expect(publicClient.POST).toHaveBeenCalledWith("/auth/browser/logout", {
    keepalive: true,
  });
});
