import { setTimeout } from "node:timers/promises";
import {
  QueryClient,
  QueryClientProvider,
  useInfiniteQuery,
} from "@tanstack/react-query";
import { renderHook, waitFor } from "@testing-library/react";
import { userEvent } from "@testing-library/user-event";
import { expect, it, vi } from "vitest";
import { useReviewQueue } from "./use-review-queue";

const PAGE_SIZE = 20;
const RESPONSE_DELAY_MS = 10;

const updateFilters = vi.hoisted(() => vi.fn());
vi.mock("@/lib/search-params", () => ({
  useUpdateFilters: () => updateFilters,
}));

/** Returns a page of an endless queue, in which an item's id is its index. */
async function fetchPage(startIndex: number) {
  await setTimeout(RESPONSE_DELAY_MS);
  return {
    items: Array.from({ length: PAGE_SIZE }, (_, offset) => ({
      id: String(startIndex + offset),
    })),
    nextCursor: String(startIndex + PAGE_SIZE),
  };
}

function renderQueue(selectedId: string) {
  const queryClient = new QueryClient();
  return renderHook(
    () => {
      const query = useInfiniteQuery({
        queryKey: ["queue"],
        queryFn: ({ pageParam }) => fetchPage(Number(pageParam)),
        initialPageParam: "0",
        getNextPageParam: (page) => page.nextCursor,
      });
      return useReviewQueue(query, selectedId);
    },
    {
      wrapper: ({ children }) => (
        <QueryClientProvider client={queryClient}>
          {children}
        </QueryClientProvider>
      ),
    }
  ).result;
}

it.each([
  ["j", "46"],
  ["k", "44"],
])("moves with %s from an item beyond the first page", async (key, expectedId) => {
  const queue = renderQueue("45");
  await waitFor(() => expect(queue.current.selectedItem).toBeDefined());

  await userEvent.keyboard(key);

  expect(updateFilters).toHaveBeenLastCalledWith({ id: expectedId });
});

it("loads the next page before the selection reaches it", async () => {
  const queue = renderQueue("15");

  await waitFor(() => expect(queue.current.items).toHaveLength(2 * PAGE_SIZE));
});

it("stops searching after 200 items for one that has left the queue", async () => {
  const queue = renderQueue("decided");

  await waitFor(() => {
    expect(queue.current.items).toHaveLength(200);
    expect(queue.current.query.isFetching).toBe(false);
  });
});
