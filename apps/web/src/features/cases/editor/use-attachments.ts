import { CASE_LIMITS } from "@sutura/domain/cases";
import { getErrorMessage } from "@sutura/domain/error-messages";
import { useState, useTransition } from "react";
import { uploadMedia } from "@/lib/api/files";
import type { MediaRef } from "../attachment-list";

const MAX_ATTACHMENT_COUNT = CASE_LIMITS.mediaKeys.maxItems;

/** Uploads files as they are selected. The server purges those that the case never attaches. */
export function useAttachments(savedMedia: MediaRef[] = []) {
  const [editedMedia, setEditedMedia] = useState<MediaRef[]>();
  const [errorMessage, setErrorMessage] = useState<string>();
  const [isUploading, startUpload] = useTransition();
  const media = editedMedia ?? savedMedia;

  async function uploadFile(file: File) {
    try {
      const mediaRef = await uploadMedia(file);
      setEditedMedia((current = savedMedia) => [...current, mediaRef]);
    } catch (error) {
      setErrorMessage(
        `${file.name} wasn’t attached. ${getErrorMessage(error)}`
      );
    }
  }

  function addFiles(files: File[]) {
    if (media.length + files.length > MAX_ATTACHMENT_COUNT) {
      setErrorMessage(
        `A case can have up to ${MAX_ATTACHMENT_COUNT} attachments.`
      );
      return;
    }
    setErrorMessage(undefined);
    startUpload(async () => {
      for (const file of files) {
        await uploadFile(file);
      }
    });
  }

  return {
    media,
    errorMessage,
    isUploading,
    isDirty: editedMedia !== undefined,
    addFiles,
    removeMedia: ({ key }: MediaRef) =>
      setEditedMedia(media.filter((mediaRef) => mediaRef.key !== key)),
  };
}
