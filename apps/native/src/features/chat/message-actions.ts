import { openURL } from "expo-linking";
import {
  type SheetAction,
  showActionSheet,
} from "@/components/ui/action-sheet";
import { confirmAction } from "@/components/ui/dialog";
import { showErrorToast } from "@/components/ui/toast";
import { reportContent } from "@/features/moderation/report-content";
import { apiClient } from "@/lib/api/client";
import { copyText } from "@/lib/copy-text";
import { refetchRoute } from "@/lib/realtime/refetch-route";
import { findLinks } from "./find-links";
import type { Message } from "./thread";
import { MESSAGES_PATH } from "./thread-cache";

export function confirmDeletion(message: string): Promise<boolean> {
  return confirmAction({
    icon: "trash-2",
    title: "Delete this message?",
    message,
    confirmLabel: "Delete message",
    isDestructive: true,
  });
}

async function deleteMessage({ id }: Message): Promise<void> {
  if (
    await confirmDeletion(
      "Everyone in this chat will see “Message removed” instead."
    )
  ) {
    await apiClient
      .DELETE("/messages/{message_id}", {
        params: { path: { message_id: id } },
      })
      .then(() => refetchRoute(MESSAGES_PATH), showErrorToast);
  }
}

export function buildCopyAction(text: string | null): SheetAction | false {
  return text
    ? { icon: "copy", label: "Copy", onPress: () => copyText(text) }
    : false;
}

function buildLinkAction(url: string): SheetAction {
  return {
    icon: "external-link",
    label: `Open ${url}`,
    onPress: () => openURL(url).catch(showErrorToast),
  };
}

export function showMessageActions(
  message: Message,
  isOwn: boolean
): Promise<void> {
  return showActionSheet("Message", [
    ...findLinks(message.text ?? "").map(buildLinkAction),
    buildCopyAction(message.text),
    isOwn
      ? {
          icon: "trash-2",
          label: "Delete",
          isDestructive: true,
          onPress: () => deleteMessage(message),
        }
      : {
          icon: "flag",
          label: "Report",
          onPress: () =>
            reportContent({ targetType: "message", targetId: message.id }),
        },
  ]);
}
