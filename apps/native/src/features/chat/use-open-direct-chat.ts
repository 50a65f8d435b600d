import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { getDraft, updateDraft } from "@/features/drafts/use-draft";
import { getChatDraftKey } from "./chat-draft";
import { findListedConversation } from "./conversation-cache";
import { createConversation } from "./conversation-queries";

/** A chat that is in the saved list also opens offline. draftText never replaces the user's own draft. */
export function useOpenDirectChat() {
  const navigation = useNavigation();
  const { mutate: resolveConversation, isPending } = useMutation({
    mutationFn: async (userId: string) =>
      findListedConversation(({ peer }) => peer?.id === userId) ??
      (await createConversation({ memberIds: [userId] })),
  });

  function openDirectChat(userId: string, draftText?: string): void {
    resolveConversation(userId, {
      onSuccess({ id }) {
        const draftKey = getChatDraftKey(id);
        if (draftText && !getDraft(draftKey).text) {
          updateDraft(draftKey, { text: draftText });
        }
        navigation.navigate("ChatThread", { conversationId: id });
      },
    });
  }

  return { openDirectChat, isPending };
}
