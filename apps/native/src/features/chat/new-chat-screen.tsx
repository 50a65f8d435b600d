import { StackActions, useNavigation } from "@react-navigation/native";
import type { Schemas } from "@sutura/api/types";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { KeyboardAvoidingScreen } from "@/components/ui/keyboard-avoiding-screen";
import { OfflineNotice } from "@/components/ui/notice";
import { TopBar } from "@/components/ui/top-bar";
import { UserPicker } from "@/features/search/user-picker";
import { useIsOnline } from "@/lib/api/connectivity";
import { useBottomClearance } from "@/navigation/use-bottom-clearance";
import type { Conversation } from "./conversation-cache";
import { createConversation, MAX_MEMBER_COUNT } from "./conversation-queries";
import { promptForTitle } from "./title-sheet";

export function NewChatScreen() {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const paddingBottom = useBottomClearance();
  const [selectedUsers, setSelectedUsers] = useState<Schemas["UserSummary"][]>(
    []
  );
  const createDirectChat = useMutation({ mutationFn: createConversation });
  const memberIds = selectedUsers.map(({ id }) => id);
  const isGroup = memberIds.length > 1;

  function openThread(conversation: Conversation | undefined) {
    if (conversation) {
      navigation.dispatch(
        StackActions.replace("ChatThread", { conversationId: conversation.id })
      );
    }
  }

  async function createGroupChat() {
    openThread(
      await promptForTitle("Name your group chat", {
        initialTitle: "",
        submitLabel: "Create chat",
        saveTitle: (title) => createConversation({ memberIds, title }),
      })
    );
  }

  return (
    <KeyboardAvoidingScreen>
      <TopBar title="New chat" />
      <View className="flex-1 gap-2 px-4 pt-1" style={{ paddingBottom }}>
        <UserPicker
          maxCount={MAX_MEMBER_COUNT - 1}
          onChange={setSelectedUsers}
          selectedUsers={selectedUsers}
        />
        <OfflineNotice consequence="Reconnect to start a chat." />
        <Button
          isDisabled={!isOnline || memberIds.length === 0}
          isLoading={createDirectChat.isPending}
          label={isGroup ? "Start group chat" : "Start chat"}
          onPress={
            isGroup
              ? createGroupChat
              : () =>
                  createDirectChat.mutate(
                    { memberIds },
                    { onSuccess: openThread }
                  )
          }
        />
      </View>
    </KeyboardAvoidingScreen>
  );
}
