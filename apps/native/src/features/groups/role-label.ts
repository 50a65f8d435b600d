import type { Group } from "./group-queries";

/** Returns undefined for an ordinary member. */
export function getRoleLabel(group: Group, userId: string): string | undefined {
  if (group.managerIds.includes(userId)) {
    return userId === group.ownerId ? "Owner" : "Manager";
  }
}
