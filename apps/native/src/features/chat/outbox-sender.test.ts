import { ApiError } from "@sutura/api/api-error";
import { mockWebSocket } from "@test/mock-web-socket";
import { createRealtimeClient } from "@/lib/realtime/realtime-client";
import { enqueueMessage, retryOutboxItem, useOutboxStore } from "./outbox";
import { RETRY_DELAY_MS, startOutboxSender } from "./outbox-sender";
import { ACKNOWLEDGEMENT_TIMEOUT_MS } from "./request-acknowledgement";

const ATTACHMENT = { path: "user/1/Photo.jpeg" };

let sockets: ReturnType<typeof mockWebSocket>;
let options: Parameters<typeof startOutboxSender>[0];
let stopSender: () => void;

const getItems = () => useOutboxStore.getState().items;
const listSentEvents = () =>
  sockets
    .flatMap((socket) => socket.sentEvents)
    .filter(({ type }) => type === "message.send");
const listSentTexts = () => listSentEvents().map(({ text }) => text);

async function writeMessage(text: string, fields = {}) {
  enqueueMessage({ conversationId: "chat", text, attachment: null, ...fields });
  await jest.advanceTimersByTimeAsync(0);
}

async function respondToLastMessage(errorCode?: string) {
  sockets.at(-1).receiveEvent({
    type: "message.status",
    clientId: listSentEvents().at(-1).clientId,
    status: errorCode ? "failed" : "sent",
    error: errorCode && { code: errorCode },
  });
  await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);
}

async function reconnectSocket() {
  sockets.at(-1).close();
  options.realtime.checkConnection();
  sockets.at(-1).accept();
  await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);
}

beforeEach(() => {
  jest.useFakeTimers();
  sockets = mockWebSocket();
  options = {
    realtime: createRealtimeClient("wss://sutura.example", (send) =>
      send("token")
    ),
    uploadAttachment: jest.fn(async () => "media-key"),
    deleteAttachment: jest.fn(),
    onFailure: jest.fn(),
  };
  stopSender = startOutboxSender(options);
  options.realtime.start();
  sockets[0].accept();
});

afterEach(() => {
  stopSender();
  options.realtime.stop();
  jest.useRealTimers();
});

describe("the outbox sender", () => {
  it("sends a conversation's next message only after an acknowledgement", async () => {
    await writeMessage("First");
    await writeMessage("Second");
    expect(listSentTexts()).toEqual(["First"]);

    await respondToLastMessage();

    expect(listSentTexts()).toEqual(["First", "Second"]);
  });

  it("sends waiting messages oldest first", async () => {
    await writeMessage("First");
    await writeMessage("Second");
    await writeMessage("Third");

    await respondToLastMessage();

    expect(listSentTexts()).toEqual(["First", "Second"]);
  });

  it("marks the message failed after 3 attempts", async () => {
    await writeMessage("First");

    for (let attemptIndex = 0; attemptIndex < 3; attemptIndex++) {
      await respondToLastMessage("service_unavailable");
    }

    expect(listSentEvents()).toHaveLength(3);
    expect(getItems()[0].failure.code).toBe("service_unavailable");
  });

  it.each([
    { isPingAnswered: true, expectedCode: "network_error" },
    { isPingAnswered: false, expectedCode: undefined },
  ])("sets failure $expectedCode after 3 timeouts with isPingAnswered $isPingAnswered", async ({
    isPingAnswered,
    expectedCode,
  }) => {
    sockets[0].send = (data) => {
      if (isPingAnswered && JSON.parse(data).type === "ping") {
        sockets[0].receiveEvent({ type: "pong" });
      }
    };
    await writeMessage("First");

    await jest.advanceTimersByTimeAsync(
      3 * (ACKNOWLEDGEMENT_TIMEOUT_MS + RETRY_DELAY_MS)
    );

    expect(getItems()[0].failure?.code).toBe(expectedCode);
  });

  it("does not count attempts that a lost connection ended", async () => {
    await writeMessage("First");

    for (let attemptIndex = 0; attemptIndex < 5; attemptIndex++) {
      await reconnectSocket();
    }

    expect(listSentEvents()).toHaveLength(6);
    expect(getItems()[0].failure).toBeNull();
  });

  it("continues past a refused message", async () => {
    await writeMessage("First");
    await writeMessage("Second");

    await respondToLastMessage("patient_identifier_detected");
    await respondToLastMessage();

    expect(getItems()).toMatchObject([
      { text: "First", failure: { code: "patient_identifier_detected" } },
    ]);
  });

  it("keeps the clientId on Retry", async () => {
    await writeMessage("First");
    await respondToLastMessage("user_unavailable");

    retryOutboxItem(getItems()[0].clientId);

    const [firstEvent, secondEvent] = listSentEvents();
    expect(secondEvent.clientId).toBe(firstEvent.clientId);
  });

  it("uploads an attachment again on Retry once the server has purged it", async () => {
    await writeMessage("", { attachment: ATTACHMENT });
    await respondToLastMessage("media_not_attachable");

    retryOutboxItem(getItems()[0].clientId);

    expect(options.uploadAttachment).toHaveBeenCalledTimes(2);
  });

  it("uploads an attachment once across attempts", async () => {
    await writeMessage("", { attachment: ATTACHMENT });

    await reconnectSocket();

    expect(listSentEvents().map(({ mediaKey }) => mediaKey)).toEqual([
      "media-key",
      "media-key",
    ]);
    expect(options.uploadAttachment).toHaveBeenCalledTimes(1);
  });

  it("keeps an attachment's file until the acknowledgement", async () => {
    await writeMessage("", { attachment: ATTACHMENT });
    expect(options.deleteAttachment).not.toHaveBeenCalled();

    await respondToLastMessage();

    expect(options.deleteAttachment).toHaveBeenCalledWith(ATTACHMENT);
  });

  it("sends nothing when the upload is refused", async () => {
    options.uploadAttachment.mockRejectedValue(
      new ApiError("unsupported_media_type", "")
    );

    await writeMessage("", { attachment: ATTACHMENT });

    expect(listSentEvents()).toEqual([]);
    expect(getItems()[0].failure.code).toBe("unsupported_media_type");
  });

  it("sends to another conversation during an upload", async () => {
    options.uploadAttachment.mockReturnValue(new Promise(jest.fn()));
    await writeMessage("Slow", { attachment: ATTACHMENT });

    await writeMessage("Quick", { conversationId: "other-chat" });

    expect(listSentTexts()).toEqual(["Quick"]);
  });
});
