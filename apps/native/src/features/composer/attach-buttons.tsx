import { FIELD_LIMITS } from "@sutura/api/limits.gen";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Field } from "@/components/ui/field";
import { useIsNarrowWindow } from "@/components/ui/use-is-narrow-window";
import type { Attachment } from "@/features/media/attachment";
import {
  ATTACHMENT_SOURCES,
  type AttachmentPicker,
} from "@/features/media/use-attachment-picker";

const MAX_IMAGE_COUNT = FIELD_LIMITS.PostCreateRequest.mediaKeys.maxItems;

interface AttachButtonsProps {
  attachments: Attachment[];
  isDisabled: boolean;
  onAttach: (attachments: Attachment[]) => void;
  picker: AttachmentPicker;
}

export function AttachButtons({
  attachments,
  onAttach,
  isDisabled,
  picker: { pickAttachments, isPreparing },
}: AttachButtonsProps) {
  const isNarrowWindow = useIsNarrowWindow();
  const hasPdf = attachments.some(({ kind }) => kind === "pdf");
  const maxImageCount = hasPdf ? 0 : MAX_IMAGE_COUNT - attachments.length;

  return (
    <Field
      hint={
        isPreparing
          ? "Preparing…"
          : `Add up to ${MAX_IMAGE_COUNT} photos or 1 PDF.`
      }
    >
      <View className="flex-row flex-wrap gap-2">
        {ATTACHMENT_SOURCES.map(({ source, icon, label }) => (
          <Button
            className="grow"
            icon={isNarrowWindow ? undefined : icon}
            isCompact
            isDisabled={
              isDisabled ||
              isPreparing ||
              (source === "pdf" ? attachments.length > 0 : maxImageCount === 0)
            }
            key={source}
            label={label}
            onPress={async () =>
              onAttach(await pickAttachments(source, { maxImageCount }))
            }
            variant="secondary"
          />
        ))}
      </View>
    </Field>
  );
}
