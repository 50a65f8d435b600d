import { BrowserVideoView } from "@sutura/live-session/browser/video-view";
import { getTileLabel } from "@sutura/live-session/tiles";
import type { LiveSession } from "@sutura/live-session/types";
import { useStage } from "@sutura/live-session/use-stage";
import { Avatar } from "@/components/ui/avatar";
import { cn } from "@/lib/class-names";
import { StageView } from "./stage-view";
import { TileLabel } from "./video-label";

interface VideoAreaProps {
  isAudioOnly: boolean;
  liveSession: LiveSession;
}

export function VideoArea({ liveSession, isAudioOnly }: VideoAreaProps) {
  const stage = useStage(liveSession, isAudioOnly);

  return (
    <div className="flex min-h-0 flex-1 gap-3">
      <StageView stage={stage} />
      <div className="flex w-44 flex-col gap-3 overflow-y-auto empty:hidden lg:w-60">
        {stage.otherTiles.map((tile) => (
          <button
            aria-label={`Pin ${getTileLabel(tile)}`}
            className={cn(
              "relative grid aspect-16/10 shrink-0 place-items-center overflow-hidden rounded-tile border-2 bg-card -outline-offset-4",
              tile.participant.isSpeaking
                ? "border-primary"
                : "border-transparent hover:border-input"
            )}
            key={tile.id}
            onClick={() => stage.pinTile(tile.id)}
            type="button"
          >
            {tile.video ? (
              <BrowserVideoView
                fit="cover"
                isMirrored={tile.participant.isLocal && !tile.isScreen}
                source={tile.video}
              />
            ) : (
              <Avatar className="mb-4 size-12" user={tile.participant} />
            )}
            <span className="absolute inset-x-1.5 bottom-1.5 flex">
              <TileLabel tile={tile} />
            </span>
          </button>
        ))}
      </div>
    </div>
  );
}
