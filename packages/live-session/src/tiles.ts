import type { Participant, VideoSource } from "./types";

/** A participant's camera or shared screen. One tile is on the stage, and the others are in a strip. */
export interface Tile {
  id: string;
  isScreen: boolean;
  participant: Participant;
  video: VideoSource | null;
}

export function buildCameraTile(participant: Participant): Tile {
  return {
    id: `${participant.id}:camera`,
    isScreen: false,
    participant,
    video: participant.camera,
  };
}

export function listTiles(participant: Participant): Tile[] {
  const screenTile = {
    id: `${participant.id}:screen`,
    isScreen: true,
    participant,
    video: participant.screen,
  };
  const cameraTile = buildCameraTile(participant);
  return participant.screen ? [screenTile, cameraTile] : [cameraTile];
}

export function getTileLabel({ participant, isScreen }: Tile): string {
  if (participant.isLocal) {
    return isScreen ? "Your screen" : "You";
  }
  return isScreen
    ? `${participant.displayName}’s screen`
    : participant.displayName;
}

export function getTileState({
  isScreen,
  participant,
}: Tile): "screen" | "muted" | "unmuted" {
  if (isScreen) {
    return "screen";
  }
  return participant.isMuted ? "muted" : "unmuted";
}

/** A speaker without video does not displace a video, which may show the operation under discussion. */
export function chooseStageTile(tiles: Tile[]): Tile | undefined {
  const remoteTiles = tiles
    .filter((tile) => !tile.participant.isLocal)
    .sort((a, b) => b.participant.lastSpokeAtMs - a.participant.lastSpokeAtMs);
  return (
    tiles.find((tile) => tile.isScreen) ??
    remoteTiles.find((tile) => tile.video) ??
    tiles.find((tile) => tile.video) ??
    remoteTiles[0]
  );
}
