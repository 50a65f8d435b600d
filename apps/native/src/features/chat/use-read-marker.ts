import { useIsFocused } from "@react-navigation/native";
import { focusManager, useMutation } from "@tanstack/react-query";
import { use, useEffect, useSyncExternalStore } from "react";
import { IsAppLockedContext } from "@/features/app-lock/is-app-locked-context";
import { apiClient } from "@/lib/api/client";
import { useCurrentUser } from "@/lib/auth/current-user";
import {
  applyReadMarker,
  buildConversationParams,
  type Conversation,
} from "./conversation-cache";
import type { Message } from "./thread";

/** Marks shownMessages (newest first) as read while the screen is visible. A failure is repeated after the next catch-up. */
export function useReadMarker(
  { id, lastReadAt }: Conversation,
  shownMessages: Message[]
): void {
  const currentUserId = useCurrentUser().id;
  const isAppLocked = use(IsAppLockedContext);
  const isScreenFocused = useIsFocused();
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused()
  );
  const { mutate: markRead } = useMutation({
    mutationFn: (readAt: string) =>
      apiClient.PUT("/conversations/{conversation_id}/read", {
        ...buildConversationParams(id),
        body: { lastReadAt: readAt },
      }),
    onSuccess: (_response, readAt) => applyReadMarker(id, readAt),
    meta: { hasInlineError: true },
  });
  const hasUnread = shownMessages.some(
    ({ senderId, sentAt }) => senderId !== currentUserId && sentAt > lastReadAt
  );
  const newestSentAt =
    hasUnread && isScreenFocused && isAppActive && !isAppLocked
      ? shownMessages[0]?.sentAt
      : undefined;

  useEffect(() => {
    if (newestSentAt) {
      markRead(newestSentAt);
    }
  }, [newestSentAt, markRead]);
}
