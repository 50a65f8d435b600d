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
  const facts = [
    group.visibility === "private" && "Private",
    formatCount(group.memberCount, "member"),
    group.joinRequestCount > 0 &&
      formatCount(group.joinRequestCount, "request"),
  ];
  return (
    <ListRow
      leading={<IconTile icon="users" tone={getIdentityTone(group.id)} />}
      subtitle={facts.filter(Boolean).join(" · ")}
      title={group.name}
      {...rowProps}
    />
  );
}
