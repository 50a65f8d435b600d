import { FIELD_LIMITS } from "@sutura/api/limits.gen";
import { useMutation } from "@tanstack/react-query";
import { MessageBar } from "@/components/ui/message-bar";
import { type Draft, useDraft } from "@/features/drafts/use-draft";
import { submitCheckedTexts } from "@/features/patient-identifiers/submit-checked-texts";
import { apiClient } from "@/lib/api/client";
import { useIsOnline } from "@/lib/api/connectivity";
import { applyCommentChange } from "./comment-queries";

interface CommentBarProps {
  onSent: () => void;
  postId: string;
}

export function CommentBar({ postId, onSent }: CommentBarProps) {
  const isOnline = useIsOnline();
  const { draft, setText, discardDraft } = useDraft(`comment:${postId}`);
  const send = useMutation({
    mutationFn: ({ text, clientId }: Draft) =>
      submitCheckedTexts({
        texts: { text },
        submitVerb: "send",
        submit: (fields) =>
          apiClient.POST("/posts/{post_id}/comments", {
            params: { path: { post_id: postId } },
            body: { ...fields, clientId },
          }),
      }),
    async onSuccess(response, sentDraft) {
      if (!response) {
        return;
      }
      // Text that was typed while the request ran stays in the field.
      if (sentDraft.clientId === draft.clientId) {
        discardDraft();
      }
      await applyCommentChange(postId, 1);
      onSent();
    },
  });

  return (
    <MessageBar
      characterLimit={FIELD_LIMITS.CommentCreateRequest.text.maxLength}
      isSendDisabled={!(isOnline && draft.text.trim()) || send.isPending}
      label="Add a comment"
      onChange={setText}
      onSend={() => send.mutate(draft)}
      text={draft.text}
    />
  );
}
