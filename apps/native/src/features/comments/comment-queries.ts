import type { Schemas } from "@sutura/api/types";
import { updateCachedPost } from "@/features/posts/post-cache";
import { api } from "@/lib/api/client";
import { PAGINATION_OPTIONS } from "@/lib/api/pagination";
import { invalidateRoutes } from "@/lib/api/query-client";

export type Comment = Schemas["CommentResponse"];

export function useCommentsQuery(postId: string) {
  return api.useInfiniteQuery(
    "get",
    "/posts/{post_id}/comments",
    { params: { path: { post_id: postId } } },
    PAGINATION_OPTIONS
  );
}

/** Shows an added (1) or deleted (-1) comment in the post's count and in its list. */
export async function applyCommentChange(
  postId: string,
  countDelta: number
): Promise<void> {
  updateCachedPost(postId, (post) => ({
    ...post,
    commentCount: post.commentCount + countDelta,
  }));
  await invalidateRoutes("/posts/{post_id}/comments");
}
