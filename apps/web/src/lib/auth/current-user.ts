import type { Schemas } from "@sutura/api/types";
import { millisecondsInMinute } from "date-fns/constants";
import { createContext, use } from "react";
import { api } from "@/lib/api/client";

export type CurrentUser = Schemas["CurrentUserResponse"];

export const CURRENT_USER_QUERY = api.queryOptions("get", "/me", undefined, {
  // Polling also renews the refresh cookie while an active user sends no other request.
  refetchInterval: 5 * millisecondsInMinute,
  refetchIntervalInBackground: true,
});

export const CurrentUserContext = createContext<CurrentUser | null>(null);

export function useCurrentUser(): CurrentUser {
  const currentUser = use(CurrentUserContext);
  if (!currentUser) {
    throw new Error("useCurrentUser must be called below the _app route");
  }
  return currentUser;
}
