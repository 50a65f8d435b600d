import { useQuery } from "@tanstack/react-query";
import { findListedPost, getPostQueryOptions } from "./post-cache";

/** Starts from the copy in a list, so that a post opens at once, and offline too. */
export function usePostQuery(postId: string) {
  return useQuery({
    ...getPostQueryOptions(postId),
    initialData: () => findListedPost(postId),
    initialDataUpdatedAt: 0,
  });
}
