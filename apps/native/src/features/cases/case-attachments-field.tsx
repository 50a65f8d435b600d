import type { Schemas } from "@sutura/api/types";
import { CASE_LIMITS } from "@sutura/domain/cases";
import { getMediaUrl } from "@sutura/domain/media";
import { View } from "react-native";
import { AuthenticatedImage } from "@/components/ui/authenticated-image";
import { Button } from "@/components/ui/button";
import { Field } from "@/components/ui/field";
import { IconButton } from "@/components/ui/icon-button";
import type { Attachment } from "@/features/media/attachment";
import { AttachmentList } from "@/features/media/attachment-list";
import { PdfRow } from "@/features/media/pdf-row";
import type { AttachmentPicker } from "@/features/media/use-attachment-picker";
import type { CaseDraft } from "./case-draft";

const MAX_FILE_COUNT = CASE_LIMITS.mediaKeys.maxItems;

interface UploadedFileProps {
  media: Schemas["MediaRef"];
  onRemove: () => void;
}

function UploadedFile({ media, onRemove }: UploadedFileProps) {
  const removeButton = (
    <IconButton
      icon="x"
      label={`Remove ${media.fileName}`}
      onPress={onRemove}
    />
  );
  return media.kind === "pdf" ? (
    <View className="w-full">
      <PdfRow action={removeButton} file={media} />
    </View>
  ) : (
    <View className="aspect-[4/3] w-[48.5%] items-end overflow-hidden rounded-tile bg-muted p-1.5">
      <AuthenticatedImage url={getMediaUrl(media.key)} />
      {removeButton}
    </View>
  );
}

interface CaseAttachmentsFieldProps {
  draft: CaseDraft;
  onChange: (change: Partial<CaseDraft>) => void;
  onRemoveAttachment: (attachment: Attachment) => void;
  onReplaceAttachment: (
    attachment: Attachment,
    replacement: Attachment
  ) => void;
  picker: AttachmentPicker;
  progressByPath: Record<string, number>;
}

export function CaseAttachmentsField({
  draft: { keptMedia, attachments },
  onChange,
  onRemoveAttachment,
  onReplaceAttachment,
  picker: { chooseAttachments, isPreparing },
  progressByPath,
}: CaseAttachmentsFieldProps) {
  const remainingCount = MAX_FILE_COUNT - keptMedia.length - attachments.length;

  async function addAttachments() {
    const addedAttachments = await chooseAttachments({
      title: "Add an attachment",
      allowsPdf: true,
      maxImageCount: remainingCount,
    });
    onChange({ attachments: [...attachments, ...addedAttachments] });
  }

  return (
    <>
      {keptMedia.length > 0 ? (
        <View className="flex-row flex-wrap justify-between gap-y-3">
          {keptMedia.map((media) => (
            <UploadedFile
              key={media.key}
              media={media}
              onRemove={() =>
                onChange({
                  keptMedia: keptMedia.filter((item) => item !== media),
                })
              }
            />
          ))}
        </View>
      ) : null}
      <AttachmentList
        attachments={attachments}
        onRemove={onRemoveAttachment}
        onReplace={onReplaceAttachment}
        progressByPath={progressByPath}
      />
      <Field
        hint={
          remainingCount > 0
            ? undefined
            : `A case can have up to ${MAX_FILE_COUNT} attachments.`
        }
      >
        <Button
          icon="paperclip"
          isCompact
          isDisabled={remainingCount <= 0}
          isLoading={isPreparing}
          label="Add a photo or PDF"
          onPress={addAttachments}
          variant="secondary"
        />
      </Field>
    </>
  );
}
