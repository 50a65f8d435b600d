import type { Schemas } from "@sutura/api/types";
import { useEffect } from "react";
import { api } from "@/lib/api/client";
import { invalidateRoutes } from "@/lib/api/query-client";
import { useCurrentUser } from "@/lib/auth/current-user";

export type VerificationRequest = Schemas["VerificationRequestResponse"];

export function refreshVerification(): Promise<void> {
  return invalidateRoutes("/me", "/me/verification");
}

export function useVerificationQuery() {
  const userStatus = useCurrentUser().verification;
  const query = api.useQuery("get", "/me/verification", undefined, {
    staleTime: 0,
  });
  const fetchedStatus = query.data?.status;

  // Either query can be the first to learn of a decision.
  useEffect(() => {
    if (fetchedStatus && fetchedStatus !== userStatus) {
      refreshVerification();
    }
  }, [fetchedStatus, userStatus]);

  return query;
}
