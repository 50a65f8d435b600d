import { InfiniteQueryObserver } from "@tanstack/react-query";
import { findListedRecord, replaceListedRecord } from "./list-cache";
import { PAGINATION_OPTIONS } from "./pagination";
import { queryClient } from "./query-client";

const queryKey = ["get", "/feed"];
const FIRST_PAGE = { items: [{ id: "1", isLiked: false }], nextCursor: "2" };

beforeEach(() => {
  queryClient.setQueryData(queryKey, {
    pages: [FIRST_PAGE],
    pageParams: [null],
  });
});

describe("replaceListedRecord", () => {
  it("is not undone by a page that was loading", async () => {
    const observer = new InfiniteQueryObserver(queryClient, {
      ...PAGINATION_OPTIONS,
      queryKey,
      queryFn: async () => ({ items: [], nextCursor: null }),
    });
    const nextPage = observer.fetchNextPage();

    replaceListedRecord(["/feed"], { id: "1", isLiked: true });
    await nextPage;

    expect(findListedRecord({ queryKey }, "1").isLiked).toBe(true);
  });

  it("leaves a list without the record invalidated", async () => {
    await queryClient.invalidateQueries({ queryKey });

    replaceListedRecord(["/feed"], { id: "2" });

    expect(queryClient.getQueryState(queryKey).isInvalidated).toBe(true);
  });
});
