import type { StaticScreenProps } from "@react-navigation/native";
import type { FlashListRef } from "@shopify/flash-list";
import { useRef } from "react";
import { EmptyState } from "@/components/ui/empty-state";
import { KeyboardAvoidingScreen } from "@/components/ui/keyboard-avoiding-screen";
import { PaginatedList } from "@/components/ui/paginated-list";
import {
  getAvailableData,
  QueryFallback,
} from "@/components/ui/query-fallback";
import { ScrollScreen } from "@/components/ui/scroll-screen";
import { CardSkeletons, RowSkeletons } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { TopBar } from "@/components/ui/top-bar";
import { CommentBar } from "@/features/comments/comment-bar";
import {
  type Comment,
  useCommentsQuery,
} from "@/features/comments/comment-queries";
import { CommentRow } from "@/features/comments/comment-row";
import { PostCard } from "./post-card";
import { usePostQuery } from "./use-post-query";

export function PostDetailScreen({
  route,
}: StaticScreenProps<{ postId: string }>) {
  const { postId } = route.params;
  const postQuery = usePostQuery(postId);
  const commentsQuery = useCommentsQuery(postId);
  const listRef = useRef<FlashListRef<Comment>>(null);
  const post = getAvailableData(postQuery);

  if (!post) {
    return (
      <ScrollScreen title="Post">
        <QueryFallback
          query={postQuery}
          skeleton={
            <>
              <CardSkeletons count={1} />
              <RowSkeletons />
            </>
          }
        />
      </ScrollScreen>
    );
  }
  return (
    <KeyboardAvoidingScreen>
      <TopBar title="Post" />
      <PaginatedList
        emptyState={
          <EmptyState
            icon="message-circle"
            message="Share what you know, or ask a question below."
            title="No comments yet"
          />
        }
        header={
          <>
            <PostCard isDetail post={post} />
            <Text variant="section">Comments</Text>
          </>
        }
        listRef={listRef}
        onRefresh={postQuery.refetch}
        query={commentsQuery}
        renderItem={(comment) => <CommentRow comment={comment} />}
        skeleton={<RowSkeletons />}
      />
      <CommentBar
        onSent={() =>
          requestAnimationFrame(() => listRef.current?.scrollToEnd())
        }
        postId={postId}
      />
    </KeyboardAvoidingScreen>
  );
}
