import type { Schemas } from "@sutura/api/types";
import { useQuery } from "@tanstack/react-query";
import { api } from "@/lib/api/client";
import { invalidateRoutes, queryClient } from "@/lib/api/query-client";

export type SurgicalSession = Schemas["SessionResponse"];

export function buildSessionParams(sessionId: string) {
  return { path: { session_id: sessionId } };
}

function getSessionQueryOptions(sessionId: string) {
  return api.queryOptions(
    "get",
    "/sessions/{session_id}",
    { params: buildSessionParams(sessionId) },
    { meta: { isPersisted: true } }
  );
}

export function useSessionQuery(sessionId: string) {
  return useQuery(getSessionQueryOptions(sessionId));
}

function invalidateSessionLists(): void {
  invalidateRoutes(
    "/sessions/upcoming",
    "/groups/{group_id}/sessions",
    "/calendar"
  );
}

export function invalidateSession(sessionId: string): void {
  queryClient.invalidateQueries(getSessionQueryOptions(sessionId));
  invalidateSessionLists();
}

export function invalidateAllSessions(): void {
  invalidateRoutes("/sessions/{session_id}");
  invalidateSessionLists();
}

export function cacheSavedSession(session: SurgicalSession): void {
  queryClient.setQueryData(
    getSessionQueryOptions(session.id).queryKey,
    session
  );
  invalidateSessionLists();
}
