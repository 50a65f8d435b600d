import { startChatSimulation } from "@test/chat-simulation";
import { CONVERSATION_ID } from "@test/fake-chat-server";
import fc from "fast-check";
import { enqueueMessage, retryOutboxItem, useOutboxStore } from "./outbox";
import { listLoadedMessages } from "./thread";

const SEED = 20_270_108;
const RUN_COUNT = 200;

function takePacket({ packets }, index: number) {
  return packets.splice(index % packets.length, 1)[0];
}

// Each receives the simulation and a random natural number.
const ACTIONS = {
  writeMessage(_simulation, value, writtenTexts) {
    const text = `Message ${writtenTexts.length}`;
    writtenTexts.push(text);
    enqueueMessage({
      conversationId: CONVERSATION_ID,
      text,
      attachment: value % 3 === 0 ? { path: "photo" } : null,
    });
  },
  receiveMessage: ({ server, publishEvent }) =>
    publishEvent("message.new", server.storeMessage({ text: "Reply" })),
  removeMessage({ server, publishEvent }, value) {
    const messages = server
      .listMessages()
      .filter(({ senderId }) => senderId === "peer");
    if (messages.length > 0) {
      publishEvent(
        "message.updated",
        server.removeMessage(messages[value % messages.length])
      );
    }
  },
  async deliverPackets(simulation, value) {
    for (let count = 0; count <= value % 8; count++) {
      takePacket(simulation, 0)?.deliver();
      await jest.advanceTimersByTimeAsync(0);
    }
  },
  reorderPacket: (simulation, value) =>
    takePacket(simulation, value)?.deliver(),
  repeatPacket: ({ packets }, value) =>
    packets[value % packets.length]?.deliver(),
  dropPacket: (simulation, value) => takePacket(simulation, value)?.drop?.(),
  advanceTime: (_simulation, value) =>
    jest.advanceTimersByTimeAsync(value * 100),
  disconnect: (simulation) => simulation.disconnect(),
  restartApp: (simulation) => simulation.restartApp(),
  loadOlderPage: (simulation) => simulation.loadOlderPage(),
};

async function deliverAllPackets(simulation) {
  while (simulation.packets.length > 0) {
    await ACTIONS.deliverPackets(simulation, 0);
  }
}

/** Makes the network reliable, while the user presses every Retry and scrolls to the first message. */
async function settleSimulation(simulation) {
  simulation.closeBrokenSockets();
  for (let elapsedSeconds = 0; elapsedSeconds < 80; elapsedSeconds += 5) {
    for (const { clientId } of useOutboxStore
      .getState()
      .items.filter(({ failure }) => failure)) {
      retryOutboxItem(clientId);
    }
    do {
      simulation.loadOlderPage();
      await deliverAllPackets(simulation);
    } while (simulation.getThread().olderBoundary);
    await jest.advanceTimersByTimeAsync(5000);
  }
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, "random").mockReturnValue(0.5);
});

afterEach(() => {
  jest.mocked(Math.random).mockRestore();
  jest.useRealTimers();
});

it("ends equal to a fresh fetch after any drops, repeats, reordering and restarts", async () => {
  // Each run draws from a subset of the actions, since frequent reconnections would repair every fault.
  const steps = fc
    .subarray(Object.keys(ACTIONS), { minLength: 4 })
    .chain((names) =>
      fc.array(fc.tuple(fc.constantFrom(...names), fc.nat(99)), {
        maxLength: 100,
        size: "max",
      })
    );

  const property = fc.asyncProperty(
    fc.nat(10),
    fc.boolean(),
    steps,
    async (historyLength, startsCaughtUp, actions) => {
      const simulation = startChatSimulation(historyLength);
      const writtenTexts: string[] = [];
      if (startsCaughtUp) {
        await deliverAllPackets(simulation);
      }
      for (const [name, value] of actions) {
        await ACTIONS[name](simulation, value, writtenTexts);
        await jest.advanceTimersByTimeAsync(0);
      }

      await settleSimulation(simulation);
      simulation.stop();

      const storedMessages = simulation.server.listMessages();
      const sentTexts = storedMessages
        .filter(({ senderId }) => senderId === "user")
        .map(({ text }) => text)
        .reverse();
      // Later messages overtake one that failed.
      const hasFailed = simulation.onFailure.mock.calls.length > 0;
      expect(listLoadedMessages(simulation.getThread())).toEqual(
        storedMessages
      );
      expect(hasFailed ? sentTexts.sort() : sentTexts).toEqual(
        hasFailed ? writtenTexts.sort() : writtenTexts
      );
      expect(useOutboxStore.getState().items).toEqual([]);
    }
  );

  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
});
