import { useEffect, useState } from "react";
import { isConnected } from "./connection-status";
import type { Point } from "./drawing/messages";
import {
  isRecentStroke,
  listVisibleStrokes,
  type VisibleStroke,
} from "./drawing/strokes";
import { useStrokes } from "./drawing/use-strokes";
import {
  buildCameraTile,
  chooseStageTile,
  listTiles,
  type Tile,
} from "./tiles";
import type { LiveSession } from "./types";

// Keeps the stage from switching back in the pauses between a colleague's strokes.
const DRAWN_TILE_HOLD_MS = 10_000;

export interface Pen {
  canClear: boolean;
  /** The host clears everyone's strokes; others clear their own. */
  clearStrokes: () => void;
  extendStroke: (point: Point) => void;
  isActive: boolean;
  keepsStrokes: boolean;
  setIsActive: (isActive: boolean) => void;
  setKeepsStrokes: (keepsStrokes: boolean) => void;
  startStroke: (point: Point) => void;
}

export interface Stage {
  isAlone: boolean;
  isPinned: boolean;
  otherTiles: Tile[];
  pen: Pen;
  /** Null returns the stage to following the speaker. */
  pinTile: (tileId: string | null) => void;
  strokes: VisibleStroke[];
  tile: Tile;
}

/** Returns tileId, and keeps returning the last one for DRAWN_TILE_HOLD_MS after it becomes undefined. */
function useHeldTileId(tileId: string | undefined): string | undefined {
  const [heldTileId, setHeldTileId] = useState(tileId);

  useEffect(() => {
    const delayMs = tileId ? 0 : DRAWN_TILE_HOLD_MS;
    const timeout = setTimeout(() => setHeldTileId(tileId), delayMs);
    return () => clearTimeout(timeout);
  }, [tileId]);

  return tileId ?? heldTileId;
}

/** The media server sends only the videos that are displayed, so isAudioOnly also saves their bandwidth. */
export function useStage(session: LiveSession, isAudioOnly: boolean): Stage {
  const { localParticipant, remoteParticipants } = session;
  const drawing = useStrokes(session);
  const [pinnedTileId, setPinnedTileId] = useState<string | null>(null);
  const [penTileId, setPenTileId] = useState<string | null>(null);
  const [keepsStrokes, setKeepsStrokes] = useState(false);
  const drawnTileId = useHeldTileId(
    drawing.strokes
      .filter((stroke) => isRecentStroke(stroke, Date.now()))
      .at(-1)?.tileId
  );

  const participants = [
    ...remoteParticipants.map((participant) =>
      isAudioOnly ? { ...participant, camera: null, screen: null } : participant
    ),
    localParticipant,
  ];
  const tiles = participants.flatMap(listTiles);
  const tile =
    tiles.find(({ id }) => id === pinnedTileId) ??
    tiles.find(({ id, video }) => video && id === penTileId) ??
    tiles.find(({ id, video }) => video && id === drawnTileId) ??
    chooseStageTile(tiles) ??
    buildCameraTile(localParticipant);
  const strokes = listVisibleStrokes(
    drawing.strokes.filter(({ tileId }) => tileId === tile.id),
    participants,
    Date.now()
  );

  return {
    tile,
    strokes,
    otherTiles: tiles.filter(({ id }) => id !== tile.id),
    isAlone: isConnected(session) && remoteParticipants.length === 0,
    isPinned: tile.id === pinnedTileId,
    pinTile(tileId) {
      setPinnedTileId(tileId);
      setPenTileId(null);
    },
    pen: {
      isActive: Boolean(tile.video) && tile.id === penTileId,
      setIsActive: (isActive) => setPenTileId(isActive ? tile.id : null),
      keepsStrokes,
      setKeepsStrokes,
      startStroke: (point) =>
        drawing.startStroke({ tileId: tile.id, isKept: keepsStrokes }, point),
      extendStroke: drawing.extendStroke,
      canClear: strokes.some(
        ({ author }) => localParticipant.isHost || author.isLocal
      ),
      clearStrokes: drawing.clearStrokes,
    },
  };
}
