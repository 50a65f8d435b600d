import type { CaseLog } from "@sutura/domain/cases";
import { keepPreviousData } from "@tanstack/react-query";
import { api } from "@/lib/api/client";
import { useIsOnline } from "@/lib/api/connectivity";
import { PAGINATION_OPTIONS, updatePageItems } from "@/lib/api/pagination";
import { useQueuedCases } from "./case-outbox";

// The first page is what stays readable offline.
const PAGE_SIZE = 40;

function matchesSearch(caseLog: CaseLog, searchText: string): boolean {
  const text = [caseLog.procedure, caseLog.diagnosisCode].join(" ");
  return searchText
    .split(" ")
    .every((word) => text.toLowerCase().includes(word.toLowerCase()));
}

/** Lists the cases that have no edit in the outbox. While offline it searches the cached ones. */
export function useCaseListQuery(searchText: string) {
  const isOnline = useIsOnline();
  const queuedCases = useQueuedCases();
  const q = isOnline ? searchText : "";
  const isListed = (caseLog: CaseLog) =>
    !queuedCases.some(({ id }) => id === caseLog.id) &&
    (isOnline || matchesSearch(caseLog, searchText));

  return api.useInfiniteQuery(
    "get",
    "/cases",
    { params: { query: { q, limit: PAGE_SIZE } } },
    {
      ...PAGINATION_OPTIONS,
      meta: { isPersisted: q === "" },
      placeholderData: keepPreviousData,
      select: (data) =>
        updatePageItems(data, (cases) => cases.filter(isListed)) ?? data,
    }
  );
}
