import type { Schemas } from "@sutura/api/types";
import { Link } from "@tanstack/react-router";
import { Button } from "@/components/ui/button";
import { createTableColumnHelper } from "@/components/ui/data-table";
import { Tag } from "@/components/ui/tag";
import { Timestamp } from "@/components/ui/timestamp";
import { UserRow } from "@/components/ui/user-name";
import { SuspensionButton } from "./suspension-button";

type Member = Schemas["MemberAccountResponse"];

function getRoleLabel(member: Member): string {
  if (member.isStaff) {
    return "Staff";
  }
  if (member.role === "provider") {
    return member.isVerified ? "Provider" : "Provider, not verified";
  }
  return member.role ? "Supporter" : "Not chosen";
}

function StatusTag({ member }: { member: Member }) {
  if (member.deletionRequestedAt) {
    return <Tag>Being deleted</Tag>;
  }
  return member.suspendedAt ? (
    <Tag tone="destructive">Suspended</Tag>
  ) : (
    <Tag tone="primary">Active</Tag>
  );
}

const columnHelper = createTableColumnHelper<Member>();

export const MEMBER_COLUMNS = columnHelper.columns([
  columnHelper.display({
    header: "Member",
    cell: ({ row: { original: member } }) => (
      <UserRow
        caption={member.email}
        user={{ ...member, displayName: member.displayName || "No name yet" }}
      />
    ),
    meta: { className: "w-2/5 min-w-44 max-w-0 max-lg:w-full" },
  }),
  columnHelper.accessor(getRoleLabel, {
    header: "Role",
    meta: { className: "max-lg:hidden" },
  }),
  columnHelper.display({
    header: "Joined",
    cell: ({ row }) => <Timestamp isDateOnly time={row.original.createdAt} />,
    meta: {
      className: "whitespace-nowrap text-muted-foreground max-lg:hidden",
    },
  }),
  columnHelper.display({
    header: "Status",
    cell: ({ row }) => <StatusTag member={row.original} />,
  }),
  columnHelper.display({
    id: "actions",
    header: () => <span className="sr-only">Actions</span>,
    cell: ({ row: { original: member } }) => (
      <div className="grid w-44 grid-cols-2">
        <Button asChild size="small" variant="ghost">
          <Link
            aria-label={`Activity of ${member.email}`}
            search={{ actorId: member.id }}
            to="/staff/audit-log"
          >
            Activity
          </Link>
        </Button>
        <SuspensionButton member={member} />
      </div>
    ),
    meta: { className: "w-0" },
  }),
]);
