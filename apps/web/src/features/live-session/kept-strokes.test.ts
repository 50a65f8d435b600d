import { useStrokes } from "@sutura/live-session/drawing/use-strokes";
import type {
  ConnectionStatus,
  DrawingChannel,
  MessageListener,
  Participant,
} from "@sutura/live-session/types";
import { act, renderHook } from "@testing-library/react";
import { expect, it } from "vitest";

interface ConnectionState {
  remoteIds: string[];
  status: ConnectionStatus;
}

const listenersById = new Map<string, MessageListener>();

function buildParticipant(id: string): Participant {
  // useStrokes reads only these fields.
  return { id, isHost: false } as Participant;
}

/** Without isAnnounced, the others receive this participant's messages with a null senderId. */
function joinCall(id: string, remoteIds: string[], isAnnounced = true) {
  const drawingChannel: DrawingChannel = {
    sendMessage(message) {
      for (const [listenerId, listener] of listenersById) {
        if (listenerId !== id) {
          listener(message, isAnnounced ? id : null);
        }
      }
    },
    subscribe(listener) {
      listenersById.set(id, listener);
      return () => listenersById.delete(id);
    },
  };
  return renderHook(
    (state: ConnectionState) =>
      useStrokes({
        drawingChannel,
        status: state.status,
        localParticipant: buildParticipant(id),
        remoteParticipants: state.remoteIds.map(buildParticipant),
      }),
    { initialProps: { remoteIds, status: "good" } }
  );
}

function startCallWithKeptStroke() {
  const peer = joinCall("peer", ["author"]);
  const author = joinCall("author", ["peer"]);
  act(() =>
    author.result.current.startStroke({ tileId: "tile", isKept: true }, [0, 0])
  );
  return { author, peer };
}

it.each([
  true,
  false,
])("removes the strokes of an author who rejoins without them (isAnnounced: %s)", (isAnnounced) => {
  const { author, peer } = startCallWithKeptStroke();
  author.unmount();
  peer.rerender({ remoteIds: isAnnounced ? ["author"] : [], status: "good" });

  joinCall("author", ["peer"], isAnnounced);

  expect(peer.result.current.strokes).toEqual([]);
});

it("keeps the strokes of an author who reconnects", () => {
  const { author, peer } = startCallWithKeptStroke();
  author.rerender({ remoteIds: [], status: "reconnecting" });
  peer.rerender({ remoteIds: [], status: "good" });

  author.rerender({ remoteIds: ["peer"], status: "good" });

  expect(peer.result.current.strokes).toHaveLength(1);
});

it("sends kept strokes to a later participant", () => {
  startCallWithKeptStroke();

  const laterParticipant = joinCall("later", ["author", "peer"], false);

  expect(laterParticipant.result.current.strokes).toHaveLength(1);
});
