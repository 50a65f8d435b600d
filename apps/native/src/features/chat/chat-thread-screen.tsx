import { useRef } from "react";
import type { FlatList } from "react-native";
import { KeyboardAvoidingScreen } from "@/components/ui/keyboard-avoiding-screen";
import { ChatComposer } from "./chat-composer";
import type { ConversationProps } from "./conversation-identity";
import {
  ConversationLoader,
  type ConversationScreenProps,
} from "./conversation-loader";
import { MessageList } from "./message-list";
import { ThreadHeader } from "./thread-header";
import type { ThreadRow } from "./thread-rows";
import { ThreadSkeleton } from "./thread-states";

function ChatThread({ conversation }: ConversationProps) {
  const listRef = useRef<FlatList<ThreadRow>>(null);
  const scrollToNewest = () => listRef.current?.scrollToOffset({ offset: 0 });

  return (
    <KeyboardAvoidingScreen>
      <ThreadHeader conversation={conversation} />
      <MessageList
        conversation={conversation}
        listRef={listRef}
        onScrollToNewest={scrollToNewest}
      />
      <ChatComposer conversation={conversation} onSent={scrollToNewest} />
    </KeyboardAvoidingScreen>
  );
}

export function ChatThreadScreen({ route }: ConversationScreenProps) {
  return (
    <ConversationLoader
      Content={ChatThread}
      conversationId={route.params.conversationId}
      skeleton={<ThreadSkeleton />}
      title="Chat"
    />
  );
}
