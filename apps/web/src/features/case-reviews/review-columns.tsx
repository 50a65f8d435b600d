import type { Schemas } from "@sutura/api/types";
import { formatCalendarDate } from "@sutura/domain/time";
import { Link } from "@tanstack/react-router";
import {
  createTableColumnHelper,
  ROW_LINK_CLASSES,
} from "@/components/ui/data-table";
import { UserRow } from "@/components/ui/user-name";
import { RoleTag } from "@/features/cases/case-tags";
import { ReviewStatusTag } from "./review-status-tag";

const columnHelper = createTableColumnHelper<Schemas["AssignedCaseResponse"]>();

export const REVIEW_COLUMNS = columnHelper.columns([
  columnHelper.accessor("owner", {
    header: "From",
    meta: { className: "max-w-64" },
    cell: ({ getValue }) => (
      <UserRow caption={getValue().headline} user={getValue()} />
    ),
  }),
  columnHelper.accessor("procedure", {
    header: "Procedure",
    cell: ({ row }) => (
      <Link
        className={ROW_LINK_CLASSES}
        from="/reviews"
        resetScroll={false}
        search={(search) => ({ ...search, caseId: row.id })}
        state
      >
        {row.original.procedure}
      </Link>
    ),
  }),
  columnHelper.accessor("date", {
    header: "Date",
    meta: { className: "whitespace-nowrap" },
    cell: ({ getValue }) => formatCalendarDate(getValue()),
  }),
  columnHelper.accessor("role", {
    header: "Role",
    meta: { className: "max-lg:hidden" },
    cell: ({ getValue }) => <RoleTag role={getValue()} />,
  }),
  columnHelper.accessor("status", {
    header: "Status",
    cell: ({ getValue }) => <ReviewStatusTag status={getValue()} />,
  }),
]);
