import {
  getTileLabel,
  getTileState,
  type Tile,
} from "@sutura/live-session/tiles";
import { type LucideIcon, Mic, MicOff, Monitor } from "lucide-react";

const TILE_ICONS = { screen: Monitor, muted: MicOff, unmuted: Mic };

interface VideoLabelProps {
  icon: LucideIcon;
  label: string;
}

export function VideoLabel({ icon: Icon, label }: VideoLabelProps) {
  return (
    <span className="flex h-7 min-w-0 items-center gap-1.5 rounded-full bg-background px-3 font-medium text-xs">
      <Icon className="size-3.5 shrink-0" />
      <span className="truncate">{label}</span>
    </span>
  );
}

export function TileLabel({ tile }: { tile: Tile }) {
  return (
    <VideoLabel
      icon={TILE_ICONS[getTileState(tile)]}
      label={getTileLabel(tile)}
    />
  );
}
