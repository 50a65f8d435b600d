import { ChatDetailsScreen } from "./chat-details-screen";
import { ChatThreadScreen } from "./chat-thread-screen";
import { NewChatScreen } from "./new-chat-screen";

export const CHAT_SCREENS = {
  NewChat: { screen: NewChatScreen, linking: "chats/new" },
  ChatThread: { screen: ChatThreadScreen, linking: "chats/:conversationId" },
  ChatDetails: {
    screen: ChatDetailsScreen,
    linking: "chats/:conversationId/details",
  },
};
