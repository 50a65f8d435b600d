import { FIELD_LIMITS } from "@sutura/api/limits.gen";
import { CheckedMessageBar } from "@/features/patient-identifiers/checked-message-bar";
import { apiClient } from "@/lib/api/client";
import { applyCommentChange } from "./comment-queries";

interface CommentBarProps {
  onSent: () => void;
  postId: string;
}

export function CommentBar({ postId, onSent }: CommentBarProps) {
  return (
    <CheckedMessageBar
      characterLimit={FIELD_LIMITS.CommentCreateRequest.text.maxLength}
      draftKey={`comment:${postId}`}
      label="Add a comment"
      onSent={() => applyCommentChange(postId, 1).then(onSent)}
      submit={(body) =>
        apiClient.POST("/posts/{post_id}/comments", {
          params: { path: { post_id: postId } },
          body,
        })
      }
    />
  );
}
