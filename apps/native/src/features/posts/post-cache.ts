import type { Schemas } from "@sutura/api/types";
import type { QueryFilters } from "@tanstack/react-query";
import { api } from "@/lib/api/client";
import { findListedRecord, updateListsWithRecord } from "@/lib/api/list-cache";
import { type PagedData, updatePageItems } from "@/lib/api/pagination";
import { queryClient } from "@/lib/api/query-client";

export type Post = Schemas["PostResponse"];

/** Matches the feed, and the posts of any profile, group or organization. */
const POST_LIST_FILTER: QueryFilters = {
  predicate: ({ queryKey: [, path] }) =>
    path === "/feed" || String(path).endsWith("/posts"),
};

export function getPostQueryOptions(postId: string) {
  return api.queryOptions("get", "/posts/{post_id}", {
    params: { path: { post_id: postId } },
  });
}

export function findListedPost(postId: string): Post | undefined {
  return findListedRecord<Post>(POST_LIST_FILTER, postId);
}

/** Applies a change to the post in every list and detail query that holds it. */
export function updateCachedPost(
  postId: string,
  updatePost: (post: Post) => Post
): void {
  queryClient.setQueryData<Post>(
    getPostQueryOptions(postId).queryKey,
    (post) => post && updatePost(post)
  );
  updateListsWithRecord<Post>(POST_LIST_FILTER, postId, (posts) =>
    posts.map((post) => (post.id === postId ? updatePost(post) : post))
  );
}

export function addCachedPost(newPost: Post): void {
  queryClient.setQueriesData<PagedData<Post>>(
    { queryKey: ["get", "/feed"] },
    (data) =>
      updatePageItems(data, (posts, pageIndex) =>
        pageIndex === 0
          ? [newPost, ...posts.filter(({ id }) => id !== newPost.id)]
          : posts
      )
  );
  queryClient.invalidateQueries(POST_LIST_FILTER);
}

export function removeCachedPost(postId: string): void {
  updateListsWithRecord<Post>(POST_LIST_FILTER, postId, (posts) =>
    posts.filter((post) => post.id !== postId)
  );
  queryClient.invalidateQueries({
    queryKey: getPostQueryOptions(postId).queryKey,
    refetchType: "none",
  });
}
