import { formatCount } from "@sutura/domain/text";
import { getIdentityTone } from "@sutura/theme/tones";
import type { ReactNode } from "react";
import { IconTile } from "@/components/ui/icon-tile";
import { ListRow } from "@/components/ui/list-row";
import type { Group } from "./group-queries";

interface GroupRowProps {
  action?: ReactNode;
  group: Group;
  onPress: () => void;
}

export function GroupRow({ group, ...rowProps }: GroupRowProps) {
  const memberCountText = formatCount(group.memberCount, "member");
  return (
    <ListRow
      leading={<IconTile icon="users" tone={getIdentityTone(group.id)} />}
      subtitle={
        group.visibility === "private"
          ? `Private · ${memberCountText}`
          : memberCountText
      }
      title={group.name}
      {...rowProps}
    />
  );
}
