import type { Schemas } from "@sutura/api/types";
import type { ReactNode } from "react";
import { UserRow } from "@/components/ui/user-name";

type User = Schemas["UserSummary"];

export interface UserListProps {
  emptyMessage: string;
  label: string;
  renderAction: (user: User) => ReactNode;
  users: User[];
}

export function UserList({
  label,
  users,
  emptyMessage,
  renderAction,
}: UserListProps) {
  if (users.length === 0) {
    return (
      <p className="py-2 text-caption text-muted-foreground" role="status">
        {emptyMessage}
      </p>
    );
  }
  return (
    <ul aria-label={label} className="divide-y">
      {users.map((user) => (
        <li
          className="flex items-center justify-between gap-3 py-2"
          key={user.id}
        >
          <UserRow caption={user.headline} user={user} />
          {renderAction(user)}
        </li>
      ))}
    </ul>
  );
}
