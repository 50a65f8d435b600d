import { create } from "zustand";
import { type Attachment, uploadAttachment } from "@/features/media/attachment";
import type { FileService } from "@/services/file-service";

// Apart from the outbox, which is encrypted and saved on every change.
const useProgressStore = create<Record<string, number | undefined>>(() => ({}));

export function useUploadProgress(
  attachment: Attachment | null
): number | undefined {
  return useProgressStore((fractionsByPath) =>
    attachment ? fractionsByPath[attachment.path] : undefined
  );
}

export async function uploadWithProgress(
  files: FileService,
  attachment: Attachment
): Promise<string> {
  const setProgress = (fraction: number | undefined) =>
    useProgressStore.setState({ [attachment.path]: fraction });
  try {
    setProgress(0);
    return (await uploadAttachment(files, attachment, setProgress)).key;
  } finally {
    setProgress(undefined);
  }
}
