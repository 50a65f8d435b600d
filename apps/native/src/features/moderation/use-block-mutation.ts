import type { Schemas } from "@sutura/api/types";
import { useMutation } from "@tanstack/react-query";
import { showToast } from "@/components/ui/toast";
import { apiClient } from "@/lib/api/client";
import { queryClient } from "@/lib/api/query-client";

export type BlockTarget = Pick<Schemas["UserSummary"], "id" | "displayName">;

export function useBlockMutation(user: BlockTarget) {
  const request = { params: { path: { user_id: user.id } } };
  return useMutation({
    // A new key resets the state when a list recycles the row for another user.
    mutationKey: ["block", user.id],
    mutationFn: (isBlocked: boolean) =>
      isBlocked
        ? apiClient.PUT("/users/{user_id}/block", request)
        : apiClient.DELETE("/users/{user_id}/block", request),
    onSuccess(_response, isBlocked) {
      showToast(
        `${user.displayName} is ${isBlocked ? "blocked" : "unblocked"}.`
      );
      // A block changes the result of nearly every route.
      queryClient.invalidateQueries({ queryKey: ["get"] });
    },
  });
}
