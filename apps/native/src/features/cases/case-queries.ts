import { type CaseLog, isDiagnosisCode } from "@sutura/domain/cases";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { api } from "@/lib/api/client";
import { findListedRecord, replaceListedRecord } from "@/lib/api/list-cache";
import { type PagedData, updatePageItems } from "@/lib/api/pagination";
import { invalidateRoutes, queryClient } from "@/lib/api/query-client";

const CASE_LIST_FILTER = { queryKey: ["get", "/cases"] };
const UNFILTERED_LIST_FILTER = {
  queryKey: ["get", "/cases", { params: { query: { q: "" } } }],
};
// The server describes codes of up to four characters, such as K35.8.
const DESCRIBED_CODE_LENGTH = 5;

export const CASE_SUMMARY_QUERY = api.queryOptions(
  "get",
  "/case-summary",
  undefined,
  { meta: { isPersisted: true } }
);

export const CASE_SUGGESTIONS_QUERY = api.queryOptions(
  "get",
  "/case-suggestions",
  undefined,
  { meta: { isPersisted: true } }
);

function getCaseQueryOptions(caseId: string) {
  return api.queryOptions("get", "/cases/{case_id}", {
    params: { path: { case_id: caseId } },
  });
}

/** Starts from the copy in a list, so that a case opens at once, and offline too. */
export function useCaseQuery(caseId: string) {
  return useQuery({
    ...getCaseQueryOptions(caseId),
    initialData: () => findListedRecord<CaseLog>(CASE_LIST_FILTER, caseId),
    staleTime: 0,
  });
}

export function useDiagnosisSearch(text: string) {
  const q = text.trim();
  const isEnabled = q.length >= 2;
  const { data } = api.useQuery(
    "get",
    "/diagnosis-codes",
    { params: { query: { q } } },
    { enabled: isEnabled, placeholderData: keepPreviousData }
  );
  return isEnabled ? data : undefined;
}

export function useDiagnosisDescription(text: string): string | undefined {
  const code = isDiagnosisCode(text)
    ? text.slice(0, DESCRIBED_CODE_LENGTH).toUpperCase()
    : "";
  return useDiagnosisSearch(code)?.find((item) => item.code === code)
    ?.description;
}

/** Refetches the lists and counts that a change of any case can affect. */
function refetchCaseLists(): Promise<void> {
  return invalidateRoutes(
    "/cases",
    "/case-summary",
    "/case-suggestions",
    "/case-reviews",
    "/case-reviews/pending-count"
  );
}

export function setCachedCase(caseLog: CaseLog): Promise<void> {
  queryClient.setQueryData(getCaseQueryOptions(caseLog.id).queryKey, caseLog);
  replaceListedRecord(["/cases"], caseLog);
  return refetchCaseLists();
}

/** Also lists a new case at once, since the connection can drop before the lists are refetched. */
export function setCachedOwnCase(caseLog: CaseLog): void {
  if (!findListedRecord(UNFILTERED_LIST_FILTER, caseLog.id)) {
    queryClient.setQueriesData<PagedData<CaseLog>>(
      UNFILTERED_LIST_FILTER,
      (data) =>
        updatePageItems(data, (cases, pageIndex) =>
          pageIndex === 0
            ? [caseLog, ...cases].sort((first, second) =>
                second.date.localeCompare(first.date)
              )
            : cases
        )
    );
  }
  setCachedCase(caseLog);
}

export function removeCachedCase(caseId: string): Promise<void> {
  queryClient.setQueriesData<PagedData<CaseLog>>(CASE_LIST_FILTER, (data) =>
    updatePageItems(data, (cases) => cases.filter(({ id }) => id !== caseId))
  );
  return refetchCaseLists();
}
