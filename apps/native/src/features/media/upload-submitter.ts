import { hasErrorCode } from "@sutura/api/api-error";
import type { FileService } from "@/services/file-service";
import { type Attachment, uploadAttachment } from "./attachment";

export type ProgressByPath = Record<string, number>;

/** Uploads the attachments one after another, then calls submit with their media keys. */
export type UploadSubmitter = <Result>(
  attachments: Attachment[],
  submit: (mediaKeys: string[]) => Promise<Result>
) => Promise<Result>;

// A retry, from a form or the case outbox, sends only the files that have not arrived yet.
const mediaKeysByPath = new Map<string, string>();

/** onProgress receives the uploaded fraction of each started file, and an empty record once submit has settled. */
export function createUploadSubmitter(
  files: FileService,
  onProgress?: (progressByPath: ProgressByPath) => void
): UploadSubmitter {
  async function uploadAttachments(
    attachments: Attachment[]
  ): Promise<string[]> {
    const progressByPath: ProgressByPath = {};
    const mediaKeys: string[] = [];
    for (const attachment of attachments) {
      const reportProgress = (fraction: number) => {
        progressByPath[attachment.path] = fraction;
        onProgress?.({ ...progressByPath });
      };
      reportProgress(0);
      const mediaKey =
        mediaKeysByPath.get(attachment.path) ??
        (await uploadAttachment(files, attachment, reportProgress)).key;
      mediaKeysByPath.set(attachment.path, mediaKey);
      mediaKeys.push(mediaKey);
      reportProgress(1);
    }
    return mediaKeys;
  }

  return async function submitWithUploads(attachments, submit) {
    try {
      return await submit(await uploadAttachments(attachments));
    } catch (error) {
      if (!hasErrorCode(error, "media_not_attachable")) {
        throw error;
      }
      // The server purges an upload that stays unattached for a day.
      for (const { path } of attachments) {
        mediaKeysByPath.delete(path);
      }
      return await submit(await uploadAttachments(attachments));
    } finally {
      onProgress?.({});
    }
  };
}
