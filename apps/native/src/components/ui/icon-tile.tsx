import { TONES, type Tone } from "@sutura/theme/tones";
import { clsx } from "clsx";
import { Icon, type IconName } from "./icon";
import { ToneView } from "./tone-view";

interface IconTileProps {
  icon: IconName;
  isRound?: boolean;
  size?: number;
  tone?: Tone;
}

export function IconTile({
  icon,
  tone = "primary",
  size = 48,
  isRound = false,
}: IconTileProps) {
  return (
    <ToneView
      className={clsx(
        "items-center justify-center",
        isRound ? "rounded-full" : "rounded-tile"
      )}
      style={{ width: size, height: size }}
      tone={tone}
    >
      <Icon color={TONES[tone].content} name={icon} />
    </ToneView>
  );
}
