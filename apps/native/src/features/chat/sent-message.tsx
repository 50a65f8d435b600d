import { useNavigation } from "@react-navigation/native";
import type { Schemas } from "@sutura/api/types";
import { getMediaUrl } from "@sutura/domain/media";
import { formatTime } from "@sutura/domain/time";
import { clsx } from "clsx";
import { View } from "react-native";
import { AuthenticatedImage } from "@/components/ui/authenticated-image";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useOpenFile } from "@/features/media/use-open-file";
import { useCurrentUser } from "@/lib/auth/current-user";
import { Bubble } from "./bubble";
import { REMOVED_MESSAGE_TEXT } from "./chat-labels";
import { showMessageActions } from "./message-actions";
import type { Message } from "./thread";

export function SentMessage({ message }: { message: Message }) {
  const navigation = useNavigation();
  const currentUser = useCurrentUser();
  const download = useOpenFile();
  const isOwn = message.senderId === currentUser.id;
  const { media } = message;

  function openMedia(file: Schemas["MediaRef"]) {
    if (file.kind === "image") {
      navigation.navigate("ImageViewer", {
        mediaKeys: [file.key],
        initialIndex: 0,
      });
    } else if (!download.isPending) {
      download.mutate({ ...file, url: getMediaUrl(file.key) });
    }
  }

  if (message.isRemoved) {
    return (
      <View
        className={clsx(
          "flex-row items-center gap-2 rounded-[20px] border border-border px-3.5 py-2",
          isOwn ? "self-end rounded-br-md" : "self-start rounded-bl-md"
        )}
      >
        <Icon color="muted-foreground" name="slash" size={14} />
        <Text color="muted-foreground" variant="caption">
          {REMOVED_MESSAGE_TEXT}
        </Text>
      </View>
    );
  }
  return (
    <Bubble
      appearance={isOwn ? "outgoing" : "incoming"}
      caption={
        download.isPending
          ? "Downloading…"
          : formatTime(message.sentAt, currentUser.timezone)
      }
      file={media}
      image={media && <AuthenticatedImage url={getMediaUrl(media.key)} />}
      onOpenFile={media ? () => openMedia(media) : undefined}
      onShowOptions={() => showMessageActions(message, isOwn)}
      statusIcon={isOwn ? { name: "check", label: "Sent" } : undefined}
      text={message.text}
    />
  );
}
