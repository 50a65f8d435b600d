import type { Schemas } from "@sutura/api/types";
import { QUEUE_POLLING_OPTIONS } from "@/features/review-queue/queue-query-options";
import { api } from "@/lib/api/client";
import { invalidateRoutes } from "@/lib/api/query-client";

export type VerificationReview = Schemas["VerificationReviewResponse"];

export function useVerificationSummary() {
  return api.useQuery(
    "get",
    "/staff/verification-requests/summary",
    undefined,
    QUEUE_POLLING_OPTIONS
  ).data;
}

export function invalidateVerifications() {
  return invalidateRoutes(
    "/staff/verification-requests",
    "/staff/verification-requests/summary",
    "/staff/verification-requests/{request_id}"
  );
}
