import { formatCount, formatNumber } from "@sutura/domain/text";
import { useMutation } from "@tanstack/react-query";
import { ImpactFeedbackStyle, impactAsync } from "expo-haptics";
import Svg, { Path } from "react-native-svg";
import { PressableScale } from "@/components/ui/pressable-scale";
import { Text } from "@/components/ui/text";
import { apiClient } from "@/lib/api/client";
import { usePalette } from "@/lib/theme/theme-scope";
import { type Post, updateCachedPost } from "./post-cache";

// The icon font has no filled heart.
const HEART_PATH =
  "M12 21C6 16 2 12.6 2 8.4 2 5.4 4.3 3.2 7.1 3.2 9.1 3.2 10.9 4.3 12 6 13.1 4.3 14.9 3.2 16.9 3.2 19.7 3.2 22 5.4 22 8.4 22 12.6 18 16 12 21Z";

interface LikeChange {
  isLiked: boolean;
  postId: string;
}

function sendLike({ postId, isLiked }: LikeChange) {
  const request = { params: { path: { post_id: postId } } };
  return isLiked
    ? apiClient.PUT("/posts/{post_id}/like", request)
    : apiClient.DELETE("/posts/{post_id}/like", request);
}

function setCachedLike({ postId, isLiked }: LikeChange): void {
  updateCachedPost(postId, (post) =>
    post.isLiked === isLiked
      ? post
      : { ...post, isLiked, likeCount: post.likeCount + (isLiked ? 1 : -1) }
  );
}

export function LikeButton({ post }: { post: Post }) {
  const palette = usePalette();
  const color = post.isLiked ? "accent-text" : "muted-foreground";
  const like = useMutation({
    // Mutations of one scope run in order, so the last press wins.
    scope: { id: "like" },
    mutationFn: sendLike,
    onMutate: setCachedLike,
    onError: (_error, change) =>
      setCachedLike({ ...change, isLiked: !change.isLiked }),
  });

  function toggleLike() {
    impactAsync(ImpactFeedbackStyle.Light);
    like.mutate({ postId: post.id, isLiked: !post.isLiked });
  }

  return (
    <PressableScale
      aria-label={`${post.isLiked ? "Unlike" : "Like"}, ${formatCount(post.likeCount, "like")}`}
      className="min-h-11 min-w-16 flex-row items-center gap-1.5 pr-3"
      onPress={toggleLike}
    >
      <Svg aria-hidden height={20} viewBox="0 0 24 24" width={20}>
        <Path
          d={HEART_PATH}
          fill={post.isLiked ? palette[color] : "none"}
          stroke={palette[color]}
          strokeLinejoin="round"
          strokeWidth={2}
        />
      </Svg>
      <Text color={color} variant="caption">
        {formatNumber(post.likeCount)}
      </Text>
    </PressableScale>
  );
}
