import { useNavigation } from "@react-navigation/native";
import { showActionSheet } from "@/components/ui/action-sheet";
import { confirmAction } from "@/components/ui/dialog";
import { IconButton } from "@/components/ui/icon-button";
import { showToast } from "@/components/ui/toast";
import { api } from "@/lib/api/client";
import { copyText } from "@/lib/copy-text";
import { type Post, removeCachedPost } from "./post-cache";

interface PostMenuButtonProps {
  onDeleted?: () => void;
  post: Post;
}

export function PostMenuButton({ post, onDeleted }: PostMenuButtonProps) {
  const navigation = useNavigation();
  const deletion = api.useMutation("delete", "/posts/{post_id}", {
    onSuccess(_response, { params }) {
      removeCachedPost(params.path.post_id);
      showToast("Post deleted.");
    },
  });

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      icon: "trash-2",
      title: "Delete this post?",
      message: "Its photos, files and comments will be deleted too.",
      confirmLabel: "Delete post",
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate(
        { params: { path: { post_id: post.id } } },
        { onSuccess: () => onDeleted?.() }
      );
    }
  }

  function openMenu() {
    showActionSheet("Post options", [
      { icon: "copy", label: "Copy text", onPress: () => copyText(post.text) },
      post.canEdit && {
        icon: "edit-3",
        label: "Edit",
        onPress: () => navigation.navigate("EditPost", { postId: post.id }),
      },
      post.canDelete && {
        icon: "trash-2",
        label: "Delete",
        isDestructive: true,
        onPress: confirmDeletion,
      },
    ]);
  }

  return (
    <IconButton
      icon="more-horizontal"
      label="Post options"
      onPress={openMenu}
      variant="plain"
    />
  );
}
