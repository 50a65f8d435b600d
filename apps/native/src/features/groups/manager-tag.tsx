import type { Schemas } from "@sutura/api/types";
import { Tag } from "@/components/ui/tag";

interface ManagerTagProps {
  group: Pick<Schemas["GroupResponse"], "ownerId">;
  managerId: string;
}

export function ManagerTag({ group, managerId }: ManagerTagProps) {
  return (
    <Tag
      label={managerId === group.ownerId ? "Owner" : "Manager"}
      tone="info"
    />
  );
}
