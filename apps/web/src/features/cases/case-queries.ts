import { api } from "@/lib/api/client";
import { invalidateRoutes } from "@/lib/api/query-client";

export function getCaseQuery(caseId: string) {
  return api.queryOptions("get", "/cases/{case_id}", {
    params: { path: { case_id: caseId } },
  });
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
