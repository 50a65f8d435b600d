import { ApiError } from "@sutura/api/api-error";
import { useOutboxStore } from "@/features/chat/outbox";
import { startOutboxSender } from "@/features/chat/outbox-sender";
import {
  catchUpThread,
  EMPTY_THREAD,
  keepNewestPage,
  loadOlderMessages,
  mergeMessages,
} from "@/features/chat/thread";
import { createRealtimeClient } from "@/lib/realtime/realtime-client";
import { createFakeChatServer } from "./fake-chat-server";
import { mockWebSocket } from "./mock-web-socket";

const PAGE_SIZE = 3;

interface Packet {
  deliver(): void;
  drop?(): void;
}

const ignoreError = () => undefined;

/** The app's realtime client, outbox and thread, on a network whose packets the test delivers or drops one by one. */
export function startChatSimulation(historyLength: number) {
  const server = createFakeChatServer(PAGE_SIZE);
  const packets: Packet[] = [];
  const socketsWithLostEvents = new Set();
  let thread = EMPTY_THREAD;

  const sockets = mockWebSocket((socket) => {
    packets.push({ deliver: () => socket.onopen?.() });
    socket.send = (data) =>
      packets.push({ deliver: () => respondToFrame(socket, JSON.parse(data)) });
  });

  function publishEvent(type, message) {
    for (const socket of sockets.filter(({ isClosed }) => !isClosed)) {
      packets.push({
        deliver: () => socket.receiveEvent({ type, message }),
        drop: () => socketsWithLostEvents.add(socket),
      });
    }
  }

  function respondToFrame(socket, { type, clientId, text }) {
    let response = { type: "pong" };
    if (type === "message.send") {
      const message = server.storeMessage({ clientId, text, senderId: "user" });
      publishEvent("message.new", message);
      response = { type: "message.status", status: "sent", clientId, message };
    }
    packets.push({ deliver: () => socket.receiveEvent(response) });
  }

  function sendRequest(buildResponse) {
    return new Promise((resolve, reject) => {
      const drop = () =>
        reject(new ApiError("network_error", "the packet was dropped"));
      function deliver() {
        const response = buildResponse();
        packets.push({ deliver: () => resolve(response), drop });
      }
      packets.push({ deliver, drop });
    });
  }

  function startApp() {
    let isRunning = true;
    const realtime = createRealtimeClient("wss://sutura.example", (send) =>
      send("token")
    );
    const source = {
      getThread: () => thread,
      setThread(changedThread) {
        if (!isRunning) {
          throw new Error("the app has stopped");
        }
        thread = changedThread;
      },
      fetchPage: (query) => sendRequest(() => server.getPage(query)),
    };
    const catchUp = () =>
      catchUpThread(source).catch(() => isRunning && catchUp());
    realtime.addListener("connection.opened", catchUp);
    for (const type of ["message.new", "message.updated", "message.status"]) {
      realtime.addListener(type, ({ message }) =>
        source.setThread(mergeMessages(thread, [message]))
      );
    }
    const stopSender = startOutboxSender({
      realtime,
      uploadAttachment: () => sendRequest(() => "media-key"),
      deleteAttachment: jest.fn(),
      onFailure,
    });
    realtime.start();
    return {
      source,
      stop() {
        isRunning = false;
        stopSender();
        realtime.stop();
      },
    };
  }

  for (let index = 0; index < historyLength; index++) {
    server.storeMessage({ text: "History" });
  }
  useOutboxStore.setState({ items: [] });
  const onFailure = jest.fn();
  let app = startApp();

  return {
    server,
    packets,
    publishEvent,
    onFailure,
    getThread: () => thread,
    stop: () => app.stop(),
    disconnect: () => sockets.at(-1).close(),
    /** TCP never skips a frame, so a socket that has lost one closes sooner or later. */
    closeBrokenSockets() {
      for (const socket of socketsWithLostEvents) {
        socket.close();
      }
    },
    loadOlderPage() {
      loadOlderMessages(app.source).catch(ignoreError);
    },
    restartApp() {
      app.stop();
      thread = JSON.parse(JSON.stringify(keepNewestPage(thread, PAGE_SIZE)));
      useOutboxStore.setState(
        JSON.parse(JSON.stringify(useOutboxStore.getState()))
      );
      app = startApp();
    },
  };
}
