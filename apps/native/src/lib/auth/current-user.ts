import { readData } from "@sutura/api/client";
import type { Schemas } from "@sutura/api/types";
import { createContext, use } from "react";
import { api, apiClient } from "@/lib/api/client";
import { queryClient } from "@/lib/api/query-client";

export type CurrentUser = Schemas["CurrentUserResponse"];

export const CURRENT_USER_QUERY = api.queryOptions("get", "/me", undefined, {
  meta: { isPersisted: true },
});

/** Null while signed out. */
export const CurrentUserContext = createContext<CurrentUser | null>(null);

export function useCurrentUser(): CurrentUser {
  const currentUser = use(CurrentUserContext);
  if (!currentUser) {
    throw new Error("useCurrentUser must be called from a signed-in screen");
  }
  return currentUser;
}

export async function updateCurrentUser(
  body: Schemas["UserUpdateRequest"]
): Promise<void> {
  queryClient.setQueryData(
    CURRENT_USER_QUERY.queryKey,
    await readData(apiClient.PATCH("/me", { body }))
  );
}
