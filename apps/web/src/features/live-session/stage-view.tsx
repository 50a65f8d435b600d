import { getStageHint } from "@sutura/live-session/labels";
import { getTileLabel } from "@sutura/live-session/tiles";
import type { Pen, Stage } from "@sutura/live-session/use-stage";
import {
  Clock,
  Pencil,
  PinOff,
  Square,
  SquareCheck,
  Trash2,
} from "lucide-react";
import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { StageVideo } from "./stage-video";
import { TileLabel, VideoLabel } from "./video-label";

function PenControls({ pen }: { pen: Pen }) {
  const { isActive, keepsStrokes } = pen;
  return (
    <div className="pointer-events-auto ml-auto flex gap-2">
      {isActive ? (
        <Button
          aria-pressed={keepsStrokes}
          icon={keepsStrokes ? SquareCheck : Square}
          onClick={() => pen.setKeepsStrokes(!keepsStrokes)}
          variant="secondary"
        >
          Keep lines
        </Button>
      ) : null}
      {pen.canClear ? (
        <Button
          aria-label="Clear drawings"
          icon={Trash2}
          onClick={pen.clearStrokes}
          variant="secondary"
        >
          Clear
        </Button>
      ) : null}
      <Button
        icon={Pencil}
        onClick={() => pen.setIsActive(!isActive)}
        variant={isActive ? "primary" : "secondary"}
      >
        {isActive ? "Stop drawing" : "Draw"}
      </Button>
    </div>
  );
}

export function StageView({ stage }: { stage: Stage }) {
  const { tile, pen } = stage;
  const hint = getStageHint(stage);

  return (
    <section
      aria-label={`Stage: ${getTileLabel(tile)}`}
      className="relative grid min-w-0 flex-1 place-items-center overflow-hidden rounded-card bg-card"
    >
      {tile.video ? (
        <StageVideo
          key={tile.id}
          pen={pen}
          source={tile.video}
          strokes={stage.strokes}
        />
      ) : (
        <Avatar className="size-32 text-4xl" user={tile.participant} />
      )}
      <div className="pointer-events-none absolute inset-x-3 top-3 flex gap-3">
        {hint ? (
          <VideoLabel icon={stage.isAlone ? Clock : Pencil} label={hint} />
        ) : null}
        {stage.isPinned ? (
          <Button
            className="pointer-events-auto ml-auto"
            icon={PinOff}
            onClick={() => stage.pinTile(null)}
            variant="secondary"
          >
            Unpin
          </Button>
        ) : null}
      </div>
      <div className="pointer-events-none absolute inset-x-3 bottom-3 flex items-end gap-3">
        <TileLabel tile={tile} />
        {tile.video ? <PenControls pen={pen} /> : null}
      </div>
    </section>
  );
}
