import { ERROR_MESSAGES } from "@sutura/domain/error-messages";
import { View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { PressableScale } from "@/components/ui/pressable-scale";
import { Text } from "@/components/ui/text";
import { AttachmentImage } from "@/features/media/attachment-image";
import { useServices } from "@/services/app-services";
import { Bubble } from "./bubble";
import { type OutboxItem, retryOutboxItem } from "./outbox";
import { showOutboxItemActions } from "./outbox-actions";
import { useUploadProgress } from "./upload-progress";

export function UnsentMessage({ item }: { item: OutboxItem }) {
  const { files } = useServices();
  const { attachment, failure } = item;
  const uploadFraction = useUploadProgress(attachment);
  const progressLabel =
    uploadFraction === undefined
      ? "Sending"
      : `Sending ${Math.round(uploadFraction * 100)}%`;

  return (
    <>
      <Bubble
        appearance={failure ? "failed" : "outgoing"}
        caption={failure ? undefined : progressLabel}
        file={attachment}
        image={attachment && <AttachmentImage attachment={attachment} />}
        onShowOptions={() => showOutboxItemActions(files, item)}
        statusIcon={{ name: "clock" }}
        text={item.text}
      />
      {failure ? (
        <PressableScale
          className="min-h-11 items-end pt-1 pl-4"
          containerClassName="max-w-[82%] self-end"
          onPress={() => retryOutboxItem(item.clientId)}
        >
          <View className="flex-row items-center gap-1.5">
            <Icon color="destructive" name="alert-circle" size={14} />
            <Text color="destructive" variant="caption">
              Failed ·{" "}
              <Text className="underline" color="destructive" variant="label">
                Retry
              </Text>
            </Text>
          </View>
          <Text className="text-right" color="muted-foreground" variant="micro">
            {ERROR_MESSAGES[failure.code]}
          </Text>
        </PressableScale>
      ) : null}
    </>
  );
}
