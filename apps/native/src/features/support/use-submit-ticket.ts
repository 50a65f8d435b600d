import { readData } from "@sutura/api/client";
import { useMutation } from "@tanstack/react-query";
import type { Draft } from "@/features/drafts/use-draft";
import { useAttachmentUpload } from "@/features/media/use-attachment-upload";
import { submitCheckedTexts } from "@/features/patient-identifiers/submit-checked-texts";
import { apiClient } from "@/lib/api/client";
import { cacheTicket, type Ticket } from "./ticket-queries";

export function useSubmitTicket(onSubmitted: (draft: Draft) => void) {
  const { submitWithUploads, progressByPath } = useAttachmentUpload();

  const submission = useMutation({
    mutationFn: ({
      type,
      text,
      attachments,
      clientId,
    }: Draft & Pick<Ticket, "type">) =>
      submitWithUploads(attachments, ([screenshotKey]) =>
        submitCheckedTexts({
          texts: { message: text },
          submitVerb: "send",
          submit: (fields) =>
            readData(
              apiClient.POST("/support-tickets", {
                body: { ...fields, type, clientId, screenshotKey },
              })
            ),
        })
      ),
    onSuccess(ticket, draft) {
      if (ticket) {
        cacheTicket(ticket);
        onSubmitted(draft);
      }
    },
    meta: { hasInlineError: true },
  });

  return { submission, progressByPath };
}
