import { hasErrorCode } from "@sutura/api/api-error";
import { useState } from "react";
import { useServices } from "@/services/app-services";
import { type Attachment, uploadAttachment } from "./attachment";

export function useAttachmentUpload() {
  const { files } = useServices();
  const [progressByPath, setProgressByPath] = useState<Record<string, number>>(
    {}
  );
  // A retry sends only the files that have not arrived yet.
  const [mediaKeysByPath] = useState(() => new Map<string, string>());

  async function getMediaKey(attachment: Attachment): Promise<string> {
    const reportProgress = (fraction: number) =>
      setProgressByPath((progress) => ({
        ...progress,
        [attachment.path]: fraction,
      }));
    reportProgress(0);
    const mediaKey =
      mediaKeysByPath.get(attachment.path) ??
      (await uploadAttachment(files, attachment, reportProgress)).key;
    mediaKeysByPath.set(attachment.path, mediaKey);
    reportProgress(1);
    return mediaKey;
  }

  /** Uploads the attachments one after another, then calls submit with their media keys. */
  async function submitWithUploads<Result>(
    attachments: Attachment[],
    submit: (mediaKeys: string[]) => Promise<Result>
  ): Promise<Result> {
    try {
      const mediaKeys: string[] = [];
      for (const attachment of attachments) {
        mediaKeys.push(await getMediaKey(attachment));
      }
      return await submit(mediaKeys);
    } catch (error) {
      if (hasErrorCode(error, "media_not_attachable")) {
        mediaKeysByPath.clear();
      }
      throw error;
    } finally {
      setProgressByPath({});
    }
  }

  return { submitWithUploads, progressByPath };
}
