import { View } from "react-native";
import { IconButton } from "@/components/ui/icon-button";
import { ProgressBar } from "@/components/ui/progress-bar";
import type { Attachment } from "./attachment";
import { AttachmentImage } from "./attachment-image";
import { PdfRow } from "./pdf-row";
import { RedactButton } from "./redaction/redact-button";

interface AttachmentListProps {
  attachments: Attachment[];
  onRemove: (attachment: Attachment) => void;
  /** Called with a photo and its redacted copy. Like onRemove, it deletes the file of attachment. */
  onReplace: (attachment: Attachment, replacement: Attachment) => void;
  progressByPath: Record<string, number>;
}

/** A form's chosen files, each with its upload progress and buttons that remove or redact it. */
export function AttachmentList({
  attachments,
  progressByPath,
  onRemove,
  onReplace,
}: AttachmentListProps) {
  if (attachments.length === 0) {
    return null;
  }
  const isUploading = Object.keys(progressByPath).length > 0;

  return (
    <View className="flex-row flex-wrap justify-between gap-y-3">
      {attachments.map((attachment, index) => {
        const progress = progressByPath[attachment.path];
        const name =
          attachment.kind === "pdf"
            ? attachment.fileName
            : `photo ${index + 1}`;
        const removeButton = isUploading ? null : (
          <IconButton
            icon="x"
            label={`Remove ${name}`}
            onPress={() => onRemove(attachment)}
          />
        );
        return (
          <View
            className={
              attachment.kind === "pdf" ? "w-full gap-1.5" : "w-[48.5%] gap-1.5"
            }
            key={attachment.path}
          >
            {attachment.kind === "pdf" ? (
              <PdfRow action={removeButton} file={attachment} />
            ) : (
              <View className="aspect-[4/3] items-end overflow-hidden rounded-tile bg-muted p-1.5">
                <AttachmentImage attachment={attachment} />
                {removeButton}
              </View>
            )}
            {attachment.kind === "image" && !isUploading ? (
              <RedactButton
                attachment={attachment}
                name={name}
                onReplace={(replacement) => onReplace(attachment, replacement)}
              />
            ) : null}
            {progress === undefined ? null : (
              <ProgressBar fraction={progress} label={`Uploading ${name}`} />
            )}
          </View>
        );
      })}
    </View>
  );
}
