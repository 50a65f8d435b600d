import { useNavigation } from "@react-navigation/native";
import { formatCount, formatNumber } from "@sutura/domain/text";
import { memo } from "react";
import { View } from "react-native";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { PressableScale } from "@/components/ui/pressable-scale";
import { Tag } from "@/components/ui/tag";
import { Text } from "@/components/ui/text";
import { MediaGallery } from "@/features/media/media-gallery";
import { reportContent } from "@/features/moderation/report-content";
import { LikeButton } from "./like-button";
import { PostByline } from "./post-byline";
import type { Post } from "./post-cache";
import { PostMenuButton } from "./post-menu-button";

const PREVIEW_LINE_COUNT = 8;

interface PostCardProps {
  /** Shows the whole text, on the post's own screen. */
  isDetail?: boolean;
  post: Post;
}

export const PostCard = memo(function PostCard({
  post,
  isDetail = false,
}: PostCardProps) {
  const navigation = useNavigation();
  const openDetail = () =>
    navigation.navigate("PostDetail", { postId: post.id });

  return (
    <Card className="px-4 pt-2 pb-1" role="article">
      <View className="-mr-2.5">
        <PostByline
          action={
            <PostMenuButton
              onDeleted={isDetail ? navigation.goBack : undefined}
              post={post}
            />
          }
          post={post}
        />
      </View>
      <View className="gap-3 pt-1">
        {post.isClinical ? (
          <View className="items-start">
            <Tag
              icon="lock"
              label="Clinical · Verified Providers only"
              tone="info"
            />
          </View>
        ) : null}
        {isDetail ? (
          <Text selectable>{post.text}</Text>
        ) : (
          <PressableScale
            accessibilityHint="Opens the post and its comments"
            onPress={openDetail}
          >
            <Text numberOfLines={PREVIEW_LINE_COUNT}>{post.text}</Text>
          </PressableScale>
        )}
        <MediaGallery
          canCacheOnDisk={post.targetType !== "group" && !post.isClinical}
          isInitiallyBlurred={post.isClinical}
          // A recycled list row must not keep another post's revealed state.
          key={post.isClinical ? post.id : undefined}
          media={post.media}
        />
      </View>
      <View className="flex-row items-center">
        <LikeButton post={post} />
        <PressableScale
          aria-label={formatCount(post.commentCount, "comment")}
          className="min-h-11 min-w-16 flex-row items-center gap-1.5"
          disabled={isDetail}
          onPress={openDetail}
        >
          <Icon color="muted-foreground" name="message-circle" />
          <Text color="muted-foreground" variant="caption">
            {formatNumber(post.commentCount)}
          </Text>
        </PressableScale>
        {post.canEdit ? null : (
          <PressableScale
            aria-label="Report post"
            className="items-center justify-center"
            containerClassName="-mr-2.5 ml-auto h-11 w-11"
            onPress={() =>
              reportContent({ targetType: "post", targetId: post.id })
            }
          >
            <Icon color="muted-foreground" name="flag" />
          </PressableScale>
        )}
      </View>
    </Card>
  );
});
