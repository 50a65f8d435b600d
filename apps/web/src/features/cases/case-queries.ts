import { api } from "@/lib/api/client";
import { invalidateRoutes } from "@/lib/api/query-client";

/** It is not cached, so that a reviewer's copy does not outlive their access. */
export function getCaseQuery(caseId: string) {
  return api.queryOptions(
    "get",
    "/cases/{case_id}",
    {
      params: { path: { case_id: caseId } },
    },
    { gcTime: 0 }
  );
}

/** Refetches everything that lists or counts the user's cases. */
export function invalidateCases() {
  return invalidateRoutes(
    "/cases",
    "/case-suggestions",
    "/logbook/overview",
    "/logbook/report",
    "/logbook/imports"
  );
}
