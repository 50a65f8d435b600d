import { readData } from "@sutura/api/client";
import { useMutation } from "@tanstack/react-query";
import type { Draft } from "@/features/drafts/use-draft";
import { useAttachmentUpload } from "@/features/media/use-attachment-upload";
import { submitCheckedTexts } from "@/features/patient-identifiers/submit-checked-texts";
import { addCachedPost } from "@/features/posts/post-cache";
import { apiClient } from "@/lib/api/client";

export function usePublishPost(onPublished: (draft: Draft) => void) {
  const { submitWithUploads, progressByPath } = useAttachmentUpload();

  const publication = useMutation({
    mutationFn: ({ text, attachments, target, ...draftFields }: Draft) =>
      submitWithUploads(attachments, (mediaKeys) =>
        submitCheckedTexts({
          texts: { text },
          submitVerb: "post",
          submit: (fields) =>
            readData(
              apiClient.POST("/posts", {
                body: { ...fields, ...target, ...draftFields, mediaKeys },
              })
            ),
        })
      ),
    onSuccess(post, draft) {
      if (post) {
        addCachedPost(post);
        onPublished(draft);
      }
    },
    meta: { hasInlineError: true },
  });

  return { publication, progressByPath };
}
