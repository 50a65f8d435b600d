import type { Schemas } from "@sutura/api/types";
import { Link } from "@tanstack/react-router";
import { createTableColumnHelper } from "@/components/ui/data-table";
import { Timestamp } from "@/components/ui/timestamp";
import { AUDIT_ACTION_LABELS } from "./audit-actions";

/** A record that has no name, or no longer exists, shows as its id. */
function RecordLabel({ id, name }: { id: string | null; name: string | null }) {
  return name ? (
    <bdi>{name}</bdi>
  ) : (
    <code className="select-all text-muted-foreground text-xs">{id}</code>
  );
}

const columnHelper = createTableColumnHelper<Schemas["AuditEventResponse"]>();

export const AUDIT_COLUMNS = columnHelper.columns([
  columnHelper.display({
    header: "When",
    cell: ({ row }) => <Timestamp time={row.original.createdAt} />,
    meta: { className: "whitespace-nowrap text-muted-foreground" },
  }),
  columnHelper.display({
    header: "Who",
    cell: ({ row: { original: event } }) =>
      event.actorId ? (
        <Link
          className="font-medium underline-offset-4 hover:underline"
          search={{ actorId: event.actorId }}
          to="/staff/audit-log"
        >
          <RecordLabel id={event.actorId} name={event.actorName} />
        </Link>
      ) : (
        "Server"
      ),
    meta: { className: "w-1/5 min-w-28 max-w-0 truncate" },
  }),
  columnHelper.accessor((event) => AUDIT_ACTION_LABELS[event.action], {
    header: "Event",
  }),
  columnHelper.display({
    header: "Record",
    cell: ({ row: { original: event } }) => (
      <RecordLabel id={event.targetId} name={event.targetName} />
    ),
    meta: { className: "w-1/3 min-w-24 max-w-0 truncate" },
  }),
]);
