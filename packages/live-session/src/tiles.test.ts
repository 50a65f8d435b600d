import { describe, expect, it } from "vitest";
import { chooseStageTile, listTiles } from "./tiles";
import type { Participant, VideoSource } from "./types";

// The choice depends only on whether a source exists.
const VIDEO = {} as VideoSource;

function buildParticipant(
  id: string,
  fields: Partial<Participant>
): Participant {
  return {
    id,
    displayName: id,
    photoUrl: null,
    isVerified: true,
    isHost: false,
    joinIndex: 0,
    camera: null,
    screen: null,
    isLocal: id === "self",
    isMuted: false,
    isSpeaking: false,
    lastSpokeAtMs: 0,
    ...fields,
  };
}

function getStageTileId(fieldsById: Record<string, Partial<Participant>>) {
  const participants = Object.entries(fieldsById).map(([id, fields]) =>
    buildParticipant(id, fields)
  );
  return chooseStageTile(participants.flatMap(listTiles))?.id;
}

describe("chooseStageTile", () => {
  it("follows the latest remote speaker", () => {
    const tileId = getStageTileId({
      surgeon: { camera: VIDEO, lastSpokeAtMs: 1 },
      mentor: { camera: VIDEO, lastSpokeAtMs: 2 },
      self: { camera: VIDEO, lastSpokeAtMs: 3 },
    });

    expect(tileId).toBe("mentor:camera");
  });

  it("keeps a video while someone without one speaks", () => {
    expect(
      getStageTileId({
        mentor: { lastSpokeAtMs: 2 },
        surgeon: { camera: VIDEO },
      })
    ).toBe("surgeon:camera");
  });

  it("prefers a shared screen to the speaker", () => {
    expect(
      getStageTileId({
        mentor: { camera: VIDEO, lastSpokeAtMs: 2 },
        surgeon: { screen: VIDEO },
      })
    ).toBe("surgeon:screen");
  });

  it("shows the user's own camera when it is the only video", () => {
    expect(getStageTileId({ mentor: {}, self: { camera: VIDEO } })).toBe(
      "self:camera"
    );
  });
});
