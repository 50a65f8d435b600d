import type { Schemas } from "@sutura/api/types";
import { GROUP_VISIBILITY_LABELS } from "@sutura/domain/community";
import { formatNumber } from "@sutura/domain/text";
import { keepPreviousData } from "@tanstack/react-query";
import { KeyRound, Users } from "lucide-react";
import { Button } from "@/components/ui/button";
import { createTableColumnHelper, DataTable } from "@/components/ui/data-table";
import { EmptyState } from "@/components/ui/empty-state";
import { Tag } from "@/components/ui/tag";
import { api } from "@/lib/api/client";
import { openOwnerDialog } from "./owner-dialog";

const columnHelper = createTableColumnHelper<Schemas["GroupSummary"]>();

const COLUMNS = columnHelper.columns([
  columnHelper.accessor("name", {
    header: "Group",
    cell: ({ row: { original: group } }) => (
      <div className="wrap-anywhere min-w-32 py-1.5">
        <p className="font-medium">{group.name}</p>
        <p className="line-clamp-1 text-caption text-muted-foreground">
          {group.description}
        </p>
      </div>
    ),
  }),
  columnHelper.accessor("visibility", {
    header: "Privacy",
    cell: ({ getValue }) => <Tag>{GROUP_VISIBILITY_LABELS[getValue()]}</Tag>,
  }),
  columnHelper.accessor("memberCount", {
    header: "Members",
    cell: ({ getValue }) => formatNumber(getValue()),
  }),
  columnHelper.display({
    header: "Owner",
    meta: { className: "w-0" },
    cell: ({ row }) => (
      <Button
        icon={KeyRound}
        onClick={() => openOwnerDialog(row.original)}
        size="small"
        variant="secondary"
      >
        Assign an owner
      </Button>
    ),
  }),
]);

export function OwnerlessGroupTable({ cursor }: { cursor?: string }) {
  const groupsQuery = api.useQuery(
    "get",
    "/staff/groups/ownerless",
    { params: { query: { cursor } } },
    { placeholderData: keepPreviousData }
  );
  return (
    <DataTable
      columns={COLUMNS}
      emptyState={
        <EmptyState
          icon={Users}
          message="A group appears here when its owner is deleted, suspended or no longer verified."
          title="Every group has an owner"
        />
      }
      label="Groups without an owner"
      query={groupsQuery}
    />
  );
}
