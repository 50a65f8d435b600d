import { showActionSheet } from "@/components/ui/action-sheet";
import { confirmAction } from "@/components/ui/dialog";
import { IconButton } from "@/components/ui/icon-button";
import { reportContent } from "@/features/moderation/report-content";
import { api } from "@/lib/api/client";
import { useCurrentUser } from "@/lib/auth/current-user";
import { copyText } from "@/lib/copy-text";
import { CommentLayout } from "./comment-layout";
import { applyCommentChange, type Comment } from "./comment-queries";

export function CommentRow({ comment }: { comment: Comment }) {
  const currentUser = useCurrentUser();
  const deletion = api.useMutation("delete", "/comments/{comment_id}", {
    onSuccess: () => applyCommentChange(comment.postId, -1),
  });

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      icon: "trash-2",
      title: "Delete this comment?",
      message: "It will be removed for everyone.",
      confirmLabel: "Delete comment",
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate({ params: { path: { comment_id: comment.id } } });
    }
  }

  function openMenu() {
    showActionSheet("Comment options", [
      {
        icon: "copy",
        label: "Copy text",
        onPress: () => copyText(comment.text),
      },
      comment.author?.id !== currentUser.id && {
        icon: "flag",
        label: "Report",
        onPress: () =>
          reportContent({ targetType: "comment", targetId: comment.id }),
      },
      comment.canDelete && {
        icon: "trash-2",
        label: "Delete",
        isDestructive: true,
        onPress: confirmDeletion,
      },
    ]);
  }

  return (
    <CommentLayout
      action={
        <IconButton
          icon="more-horizontal"
          label="Comment options"
          onPress={openMenu}
          variant="plain"
        />
      }
      comment={comment}
    />
  );
}
