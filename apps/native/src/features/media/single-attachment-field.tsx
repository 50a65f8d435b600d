import { clsx } from "clsx";
import { View } from "react-native";
import { Field } from "@/components/ui/field";
import { IconTile } from "@/components/ui/icon-tile";
import { PressableScale } from "@/components/ui/pressable-scale";
import { Text } from "@/components/ui/text";
import type { Attachment } from "./attachment";
import { AttachmentList } from "./attachment-list";
import type { AttachmentPicker } from "./use-attachment-picker";

interface SingleAttachmentFieldProps {
  actionLabel: string;
  attachments: Attachment[];
  description: string;
  error?: string;
  hint: string;
  isGalleryOnly?: boolean;
  label: string;
  onAttach: (attachments: Attachment[]) => void;
  onRemove: (attachment: Attachment) => void;
  onReplace: (attachment: Attachment, replacement: Attachment) => void;
  picker: AttachmentPicker;
  progressByPath: Record<string, number>;
}

/** A form field for one file: a button that picks it, then its preview. */
export function SingleAttachmentField({
  label,
  actionLabel,
  description,
  hint,
  error,
  isGalleryOnly = false,
  onAttach,
  picker: { pickAttachments, chooseAttachments, isPreparing },
  ...listProps
}: SingleAttachmentFieldProps) {
  async function pickFile() {
    onAttach(
      await (isGalleryOnly
        ? pickAttachments("gallery")
        : chooseAttachments({ title: label, allowsPdf: true }))
    );
  }

  return (
    <Field error={error} hint={hint} label={label}>
      {listProps.attachments.length > 0 ? (
        <AttachmentList {...listProps} />
      ) : (
        <PressableScale
          aria-label={actionLabel}
          className={clsx(
            "flex-row items-center gap-3 rounded-field border border-dashed bg-card p-3",
            error ? "border-destructive" : "border-input"
          )}
          disabled={isPreparing}
          onPress={pickFile}
        >
          <IconTile icon={isGalleryOnly ? "image" : "upload"} />
          <View className="flex-1">
            <Text variant="bodyStrong">{actionLabel}</Text>
            <Text color="muted-foreground" variant="caption">
              {isPreparing ? "Preparing…" : description}
            </Text>
          </View>
        </PressableScale>
      )}
    </Field>
  );
}
