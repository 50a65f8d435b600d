import type { StaticScreenProps } from "@react-navigation/native";
import type { ComponentType, ReactNode } from "react";
import {
  getAvailableData,
  QueryFallback,
} from "@/components/ui/query-fallback";
import { ScrollScreen } from "@/components/ui/scroll-screen";
import type { ConversationProps } from "./conversation-identity";
import { useConversationQuery } from "./conversation-queries";

export type ConversationScreenProps = StaticScreenProps<{
  conversationId: string;
}>;

interface ConversationLoaderProps {
  Content: ComponentType<ConversationProps>;
  conversationId: string;
  skeleton: ReactNode;
  title: string;
}

/** Renders Content once the conversation is known, and its loading, offline, error or not-found state until then. */
export function ConversationLoader({
  Content,
  conversationId,
  skeleton,
  title,
}: ConversationLoaderProps) {
  const conversationQuery = useConversationQuery(conversationId);
  const conversation = getAvailableData(conversationQuery);

  return conversation ? (
    <Content conversation={conversation} key={conversation.id} />
  ) : (
    <ScrollScreen title={title}>
      <QueryFallback query={conversationQuery} skeleton={skeleton} />
    </ScrollScreen>
  );
}
