import { CONVERSATION_ID, createFakeChatServer } from "@test/fake-chat-server";
import { createErrorResponse, mockApi } from "@test/mock-api";
import { createMockPushService } from "@test/mock-push-service";
import { createMockServices } from "@test/mock-services";
import { buildUser } from "@test/records";
import { renderScreen } from "@test/render-screen";
import { screen } from "@testing-library/react-native";
import { ChatThreadScreen } from "./chat-thread-screen";

const CONVERSATION_PATH = `/conversations/${CONVERSATION_ID}`;
const SENDER = buildUser({ displayName: "Nora Lind" });

/** Opens a group chat whose only message is from SENDER, who is not among its members. */
function openThread(profileResponse) {
  const currentUser = buildUser();
  const server = createFakeChatServer(40);
  server.storeMessage({ text: "Goodbye", senderId: SENDER.id, sender: SENDER });
  mockApi({
    [`GET ${CONVERSATION_PATH}`]: {
      id: CONVERSATION_ID,
      kind: "group",
      title: "Cleft team",
      memberIds: [currentUser.id],
      lastMessage: null,
      lastMessageAt: "2020-01-01T00:00:00.000Z",
      lastReadAt: "2020-01-01T00:00:00.000Z",
      unreadCount: 0,
    },
    [`GET ${CONVERSATION_PATH}/members`]: [
      { userId: currentUser.id, user: currentUser },
    ],
    [`GET ${CONVERSATION_PATH}/messages`]: server.getPage({}),
    [`PUT ${CONVERSATION_PATH}/read`]: {},
    [`GET /users/${SENDER.id}`]: profileResponse,
  });
  renderScreen(ChatThreadScreen, {
    params: { conversationId: CONVERSATION_ID },
    currentUser,
    services: createMockServices({ push: createMockPushService() }),
  });
}

// FlatList renders on timers, which then fire only inside act.
beforeAll(() => {
  jest.useFakeTimers({
    doNotFake: ["nextTick", "queueMicrotask", "setImmediate"],
  });
});

describe("a sender who has left a group chat", () => {
  it("shows as a former member once the account is deleted", async () => {
    openThread(createErrorResponse(404, "not_found"));

    expect(await screen.findByText("Former member")).toBeOnTheScreen();
  });

  it("shows under the current name while the account exists", async () => {
    openThread({ ...SENDER, displayName: "Nora Berg" });

    expect(await screen.findByText("Nora Berg")).toBeOnTheScreen();
  });
});
