import { CONVERSATION_ID, createFakeChatServer } from "@test/fake-chat-server";
import { mockApi } from "@test/mock-api";
import { createMockPushService } from "@test/mock-push-service";
import { createMockServices } from "@test/mock-services";
import { mockWebSocket } from "@test/mock-web-socket";
import { buildPage, buildUser } from "@test/records";
import { renderScreen } from "@test/render-screen";
import {
  act,
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from "@testing-library/react-native";
import { FlatList } from "react-native";
import { queryClient } from "@/lib/api/query-client";
import { realtime } from "@/lib/realtime/realtime";
import { useRealtimeConnection } from "@/lib/realtime/use-realtime-connection";
import { Bubble } from "./bubble";
import { ChatThreadScreen } from "./chat-thread-screen";
import { useChatSync } from "./use-chat-sync";

jest.mock("./bubble", () => ({
  Bubble: jest.fn(jest.requireActual("./bubble").Bubble),
}));

const CONVERSATION_PATH = `/conversations/${CONVERSATION_ID}`;
const NUMBERED_TEXT_PATTERN = /^Text \d+$/;
const CONVERSATION = {
  id: CONVERSATION_ID,
  kind: "direct",
  peer: buildUser({ displayName: "Kenji Sato" }),
  lastMessage: null,
  lastMessageAt: "2020-01-01T00:00:00.000Z",
  lastReadAt: "2020-01-01T00:00:00.000Z",
  unreadCount: 0,
};

function SyncedThreadScreen(props) {
  useRealtimeConnection();
  useChatSync();
  return <ChatThreadScreen {...props} />;
}

/** Oldest first. */
function listShownNumbers() {
  return screen
    .getAllByText(NUMBERED_TEXT_PATTERN)
    .map(({ props }) => Number(props.children.split(" ")[1]))
    .reverse();
}

function listNumbers(count: number) {
  return Array.from({ length: count }, (_, index) => index + 1);
}

async function openThread({ messageCount = 0, pageSize = 40 }) {
  const server = createFakeChatServer(pageSize);
  const storeMessage = (number: number) =>
    server.storeMessage({ text: `Text ${number}` });
  const getPage = jest.fn((_body, url) =>
    server.getPage(Object.fromEntries(url.searchParams))
  );
  const sockets = mockWebSocket();
  listNumbers(messageCount).forEach(storeMessage);
  mockApi({
    "GET /conversations": buildPage([CONVERSATION]),
    [`GET ${CONVERSATION_PATH}`]: CONVERSATION,
    [`GET ${CONVERSATION_PATH}/messages`]: getPage,
    [`PUT ${CONVERSATION_PATH}/read`]: {},
  });
  renderScreen(SyncedThreadScreen, {
    params: { conversationId: CONVERSATION_ID },
    services: createMockServices({ push: createMockPushService() }),
  });
  await act(async () => sockets[0].accept());
  await screen.findByText("Kenji Sato");
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));

  return {
    storeMessage,
    getPage,
    getSocket: () => sockets.at(-1),
    receiveEvent: (event) =>
      act(async () => sockets.at(-1).receiveEvent(event)),
    async reconnectSocket() {
      await act(async () => sockets.at(-1).close());
      realtime.checkConnection();
      await act(async () => sockets.at(-1).accept());
    },
  };
}

// FlatList renders on timers, which then fire only inside act.
beforeAll(() => {
  jest.useFakeTimers({
    doNotFake: ["nextTick", "queueMicrotask", "setImmediate"],
  });
});

describe("ChatThreadScreen", () => {
  it("fills the gap before a live message when the first catch-up was cut off", async () => {
    const { storeMessage, getPage, receiveEvent, reconnectSocket } =
      await openThread({ messageCount: 10 });
    [11, 12, 13].forEach(storeMessage);
    getPage.mockClear().mockReturnValueOnce(new Promise(jest.fn()));
    await reconnectSocket();
    await waitFor(() => expect(getPage).toHaveBeenCalled());
    await receiveEvent({ type: "message.new", message: storeMessage(14) });

    await reconnectSocket();

    await waitFor(() => expect(listShownNumbers()).toEqual(listNumbers(14)));
  });

  it("loads older messages at the end of the list", async () => {
    await openThread({ messageCount: 8, pageSize: 5 });
    await screen.findByText("Text 8");

    fireEvent(screen.UNSAFE_getByType(FlatList), "endReached");

    await waitFor(() => expect(listShownNumbers()).toEqual(listNumbers(8)));
  });

  it("renders only the new row when a message arrives in a thread of 500", async () => {
    const { storeMessage, receiveEvent } = await openThread({
      messageCount: 500,
      pageSize: 500,
    });
    await screen.findByText("Text 500");
    Bubble.mockClear();

    await receiveEvent({ type: "message.new", message: storeMessage(501) });
    await screen.findByText("Text 501");

    expect(Bubble.mock.calls.map(([{ text }]) => text)).toEqual(["Text 501"]);
  });

  it("returns a message with a patient identifier to the field on Edit", async () => {
    const { getSocket, receiveEvent } = await openThread({});
    fireEvent.changeText(screen.getByLabelText("Message"), "MRN 4471902");
    await userEvent.press(screen.getByRole("button", { name: "Send" }));
    const identifierMatches = [
      {
        field: "text",
        kind: "record_number",
        start: 0,
        end: 11,
        isDefinite: true,
      },
    ];
    await receiveEvent({
      type: "message.status",
      status: "failed",
      clientId: getSocket().sentEvents.at(-1).clientId,
      error: {
        code: "patient_identifier_detected",
        details: { identifierMatches },
      },
    });

    await userEvent.press(await screen.findByRole("button", { name: "Edit" }));

    expect(screen.getByLabelText("Message")).toHaveDisplayValue("MRN 4471902");
  });
});
