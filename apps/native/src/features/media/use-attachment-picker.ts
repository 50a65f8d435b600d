import { useState } from "react";
import { chooseFromSheet } from "@/components/ui/action-sheet";
import { showErrorToast } from "@/components/ui/toast";
import { useCurrentUser } from "@/lib/auth/current-user";
import { useServices } from "@/services/app-services";
import { type Attachment, keepAttachment } from "./attachment";
import { type ImagePickOptions, pickImages } from "./pick-images";
import { pickPdf } from "./pick-pdf";

export const ATTACHMENT_SOURCES = [
  { source: "camera", icon: "camera", label: "Camera" },
  { source: "gallery", icon: "image", label: "Gallery" },
  { source: "pdf", icon: "file-text", label: "PDF" },
] as const;

type AttachmentSource = (typeof ATTACHMENT_SOURCES)[number]["source"];

interface ChooseOptions extends ImagePickOptions {
  allowsPdf: boolean;
  title: string;
}

export type AttachmentPicker = ReturnType<typeof useAttachmentPicker>;

/** Both functions resolve with an empty list when the user cancels, or after showing why a file was refused. */
export function useAttachmentPicker() {
  const { files } = useServices();
  const userId = useCurrentUser().id;
  const [isPreparing, setIsPreparing] = useState(false);

  async function pickAttachments(
    source: AttachmentSource,
    options: ImagePickOptions = {}
  ): Promise<Attachment[]> {
    setIsPreparing(true);
    try {
      const pickedFiles = await (source === "pdf"
        ? pickPdf()
        : pickImages(source, options));
      return await Promise.all(
        pickedFiles.map((pickedFile) =>
          keepAttachment(files, userId, pickedFile)
        )
      );
    } catch (error) {
      showErrorToast(error);
      return [];
    } finally {
      files.deletePickerCache();
      setIsPreparing(false);
    }
  }

  /** Asks for the source first. */
  async function chooseAttachments({
    title,
    allowsPdf,
    ...options
  }: ChooseOptions): Promise<Attachment[]> {
    const choice = await chooseFromSheet(
      title,
      ATTACHMENT_SOURCES.filter(({ source }) => allowsPdf || source !== "pdf")
    );
    return choice ? pickAttachments(choice.source, options) : [];
  }

  return { pickAttachments, chooseAttachments, isPreparing };
}
