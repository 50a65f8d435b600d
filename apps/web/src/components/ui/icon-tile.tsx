import type { Tone } from "@sutura/theme/tones";
import type { LucideIcon } from "lucide-react";
import { cn } from "@/lib/class-names";
import { getToneStyle } from "./tone";

interface IconTileProps {
  className?: string;
  icon: LucideIcon;
  tone?: Tone;
}

export function IconTile({
  icon: Icon,
  tone = "primary",
  className,
}: IconTileProps) {
  return (
    <span
      className={cn(
        "grid size-12 shrink-0 place-items-center rounded-tile",
        className
      )}
      style={getToneStyle(tone)}
    >
      <Icon className="size-[42%]" />
    </span>
  );
}
