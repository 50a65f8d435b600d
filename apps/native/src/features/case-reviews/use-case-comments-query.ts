import { api } from "@/lib/api/client";
import { PAGINATION_OPTIONS } from "@/lib/api/pagination";

const EMPTY_COMMENT_DATA = { pages: [], pageParams: [] };

/** Most cases have no comments, so the list counts as empty while it loads and while offline. */
export function useCaseCommentsQuery(caseId: string) {
  return api.useInfiniteQuery(
    "get",
    "/cases/{case_id}/comments",
    { params: { path: { case_id: caseId } } },
    { ...PAGINATION_OPTIONS, placeholderData: EMPTY_COMMENT_DATA }
  );
}
