import type { Schemas } from "@sutura/api/types";
import { useQuery } from "@tanstack/react-query";
import { api } from "@/lib/api/client";
import { replaceListedRecord } from "@/lib/api/list-cache";
import { PAGINATION_OPTIONS } from "@/lib/api/pagination";
import { invalidateRoutes, queryClient } from "@/lib/api/query-client";

export type Group = Schemas["GroupResponse"];
export type GroupMember = Schemas["GroupMemberResponse"];

const GROUP_LIST_PATHS = [
  "/me/groups",
  "/me/suggested-groups",
  "/search/groups",
] as const;

export function buildGroupRequest(groupId: string) {
  return { params: { path: { group_id: groupId } } };
}

export function buildMemberRequest(groupId: string, userId: string) {
  return { params: { path: { group_id: groupId, user_id: userId } } };
}

function getGroupQueryOptions(groupId: string) {
  return api.queryOptions(
    "get",
    "/groups/{group_id}",
    buildGroupRequest(groupId),
    { meta: { isPersisted: true } }
  );
}

export function useGroupQuery(groupId: string) {
  return useQuery(getGroupQueryOptions(groupId));
}

export function useGroupMembersQuery(group: Group, searchQuery = "") {
  return api.useInfiniteQuery(
    "get",
    "/groups/{group_id}/members",
    { params: { path: { group_id: group.id }, query: { q: searchQuery } } },
    PAGINATION_OPTIONS
  );
}

/** Refetches what a group's screen shows above its list. */
export function refreshGroupHeader(): Promise<void> {
  return invalidateRoutes("/groups/{group_id}", "/groups/{group_id}/sessions");
}

/** Refetches everything that depends on groups and their memberships. */
export function invalidateGroups(): Promise<void> {
  return invalidateRoutes(
    ...GROUP_LIST_PATHS,
    "/feed",
    "/groups/{group_id}",
    "/groups/{group_id}/posts",
    "/groups/{group_id}/members",
    "/groups/{group_id}/join-requests"
  );
}

/** Shows a saved group everywhere at once, without waiting for the refetch. */
export function cacheSavedGroup(group: Group): void {
  queryClient.setQueryData(getGroupQueryOptions(group.id).queryKey, group);
  replaceListedRecord(GROUP_LIST_PATHS, group);
  invalidateGroups();
}
