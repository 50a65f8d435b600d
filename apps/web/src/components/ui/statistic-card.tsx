import type { Tone } from "@sutura/theme/tones";
import type { LucideIcon } from "lucide-react";
import { Card } from "./card";
import { IconTile } from "./icon-tile";

interface StatisticCardProps {
  icon: LucideIcon;
  label: string;
  tone: Tone;
  value: string;
}

export function StatisticCard({
  icon,
  tone,
  value,
  label,
}: StatisticCardProps) {
  return (
    <Card aria-label={label} className="flex items-center gap-3 p-4">
      <IconTile icon={icon} tone={tone} />
      <div className="min-w-0">
        <p className="font-medium font-serif text-[1.75rem] leading-8">
          {value}
        </p>
        <p className="text-caption text-muted-foreground">{label}</p>
      </div>
    </Card>
  );
}
