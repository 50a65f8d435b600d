import { useNavigation } from "@react-navigation/native";
import { formatNumber } from "@sutura/domain/text";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { PaginatedList } from "@/components/ui/paginated-list";
import { Screen } from "@/components/ui/screen";
import { RowSkeletons } from "@/components/ui/skeleton";
import { TabHeader } from "@/components/ui/tab-header";
import { useToday } from "@/lib/hooks/use-today";
import {
  useConversationsQuery,
  useUnreadMessageCount,
} from "./conversation-queries";
import { ConversationRow } from "./conversation-row";

export function ChatsScreen() {
  const navigation = useNavigation();
  const conversationsQuery = useConversationsQuery();
  const unreadCount = useUnreadMessageCount();
  const today = useToday();
  const openNewChat = () => navigation.navigate("NewChat");

  return (
    <Screen>
      <TabHeader
        action={
          <IconButton icon="edit" label="New chat" onPress={openNewChat} />
        }
        overline={
          unreadCount > 0
            ? `${formatNumber(unreadCount)} unread`
            : "Your conversations"
        }
        title="Chats"
      />
      <PaginatedList
        emptyState={
          <EmptyState
            icon="message-circle"
            message="Message a colleague, or bring your team into one chat."
            title="No chats yet"
          >
            <Button label="Start a chat" onPress={openNewChat} />
          </EmptyState>
        }
        query={conversationsQuery}
        renderItem={(conversation) => (
          <ConversationRow conversation={conversation} today={today} />
        )}
        separator="divider"
        skeleton={<RowSkeletons />}
      />
    </Screen>
  );
}
