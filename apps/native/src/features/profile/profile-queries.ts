import type { Schemas } from "@sutura/api/types";
import { useMutation } from "@tanstack/react-query";
import { api, apiClient } from "@/lib/api/client";
import { invalidateRoutes, queryClient } from "@/lib/api/query-client";

export type UserProfile = Schemas["UserProfileResponse"];

export function getProfileQueryOptions(userId: string) {
  return api.queryOptions("get", "/users/{user_id}", {
    params: { path: { user_id: userId } },
  });
}

function setCachedFollow(userId: string, isFollowed: boolean): void {
  queryClient.setQueryData<UserProfile>(
    getProfileQueryOptions(userId).queryKey,
    (profile) =>
      profile && profile.isFollowed !== isFollowed
        ? {
            ...profile,
            isFollowed,
            followerCount: profile.followerCount + (isFollowed ? 1 : -1),
          }
        : profile
  );
}

export function useFollowMutation(userId: string) {
  const request = { params: { path: { user_id: userId } } };
  return useMutation({
    // Mutations of one scope run in order, so the last press wins.
    scope: { id: `follow:${userId}` },
    mutationFn: (isFollowed: boolean) =>
      isFollowed
        ? apiClient.PUT("/users/{user_id}/follow", request)
        : apiClient.DELETE("/users/{user_id}/follow", request),
    onMutate: (isFollowed) => setCachedFollow(userId, isFollowed),
    onError: (_error, isFollowed) => setCachedFollow(userId, !isFollowed),
    onSuccess() {
      invalidateRoutes(
        "/feed",
        "/users/{user_id}",
        "/users/{user_id}/followers",
        "/users/{user_id}/following"
      );
    },
  });
}
