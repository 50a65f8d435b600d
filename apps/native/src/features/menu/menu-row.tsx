import type { Tone } from "@sutura/theme/tones";
import type { ReactNode } from "react";
import type { IconName } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { ListRow } from "@/components/ui/list-row";

interface MenuRowProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  tone: Tone;
  /** Replaces the chevron. Null shows nothing. */
  trailing?: ReactNode;
}

export function MenuRow({
  icon,
  tone,
  label,
  trailing,
  onPress,
}: MenuRowProps) {
  return (
    <ListRow
      hasChevron={trailing === undefined}
      leading={<IconTile icon={icon} size={40} tone={tone} />}
      onPress={onPress}
      title={label}
      trailing={trailing}
    />
  );
}
