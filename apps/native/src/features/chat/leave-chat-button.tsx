import { StackActions, useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { Button } from "@/components/ui/button";
import { confirmAction } from "@/components/ui/dialog";
import { useDraft } from "@/features/drafts/use-draft";
import { useIsOnline } from "@/lib/api/connectivity";
import { useCurrentUser } from "@/lib/auth/current-user";
import { useServices } from "@/services/app-services";
import { getChatDraftKey } from "./chat-draft";
import { refetchConversations } from "./conversation-cache";
import type { ConversationProps } from "./conversation-identity";
import { removeMember } from "./conversation-queries";
import { discardConversationItems } from "./outbox-actions";

export function LeaveChatButton({
  conversation: { id, ownerId },
}: ConversationProps) {
  const navigation = useNavigation();
  const { files } = useServices();
  const isOnline = useIsOnline();
  const currentUserId = useCurrentUser().id;
  const { discardDraft } = useDraft(getChatDraftKey(id));
  const leave = useMutation({
    mutationFn: () => removeMember(id, currentUserId),
    onSuccess() {
      discardDraft();
      discardConversationItems(files, id);
      navigation.dispatch(StackActions.popToTop());
      refetchConversations();
    },
  });

  async function confirmLeave() {
    const ownerTransferNote =
      ownerId === currentUserId
        ? " Its longest-standing member will manage it."
        : "";
    const isConfirmed = await confirmAction({
      icon: "log-out",
      title: "Leave this chat?",
      message: `You’ll lose access to its messages and files.${ownerTransferNote}`,
      confirmLabel: "Leave",
      isDestructive: true,
    });
    if (isConfirmed) {
      leave.mutate();
    }
  }

  return (
    <Button
      icon="log-out"
      isDisabled={!isOnline}
      isLoading={leave.isPending}
      label="Leave chat"
      onPress={confirmLeave}
      variant="destructive"
    />
  );
}
