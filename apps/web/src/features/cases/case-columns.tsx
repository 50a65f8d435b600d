import { CASE_REVIEW_STATUS_LABELS, type CaseLog } from "@sutura/domain/cases";
import { formatCalendarDate } from "@sutura/domain/time";
import { Link } from "@tanstack/react-router";
import { Paperclip } from "lucide-react";
import {
  createTableColumnHelper,
  ROW_LINK_CLASSES,
} from "@/components/ui/data-table";
import { OutcomeTag, RoleTag } from "./case-tags";

interface ProcedureCellProps {
  caseLog: CaseLog;
}

function ProcedureCell({ caseLog }: ProcedureCellProps) {
  return (
    <span className="flex items-center gap-2">
      <Link
        className={ROW_LINK_CLASSES}
        resetScroll={false}
        search={(search) => ({ ...search, caseId: caseLog.id })}
        state
        to="."
      >
        <bdi className="wrap-anywhere line-clamp-2">{caseLog.procedure}</bdi>
      </Link>
      {caseLog.media.length > 0 ? (
        <Paperclip
          aria-label="Has attachments"
          className="size-3.5 shrink-0 text-muted-foreground"
          role="img"
        />
      ) : null}
    </span>
  );
}

const columnHelper = createTableColumnHelper<CaseLog>();

/** The id of a sortable column is the API's sort value. */
export const CASE_COLUMNS = columnHelper.columns([
  columnHelper.accessor("date", {
    header: "Date",
    cell: ({ getValue }) => formatCalendarDate(getValue()),
    enableSorting: true,
    sortDescFirst: true,
    meta: { className: "whitespace-nowrap lg:w-36" },
  }),
  columnHelper.accessor("procedure", {
    header: "Procedure",
    cell: ({ row }) => <ProcedureCell caseLog={row.original} />,
    enableSorting: true,
  }),
  columnHelper.accessor((caseLog) => caseLog.diagnosisCode ?? "–", {
    id: "diagnosis_code",
    header: "Diagnosis",
    enableSorting: true,
    meta: { className: "w-32 max-xl:hidden" },
  }),
  columnHelper.accessor("role", {
    header: "Role",
    cell: ({ getValue }) => <RoleTag role={getValue()} />,
    enableSorting: true,
    meta: { className: "xl:w-36" },
  }),
  columnHelper.accessor("outcome", {
    header: "Outcome",
    cell: ({ getValue }) => <OutcomeTag outcome={getValue()} />,
    enableSorting: true,
    meta: { className: "xl:w-44" },
  }),
  columnHelper.accessor(
    ({ review }) => (review ? CASE_REVIEW_STATUS_LABELS[review.status] : "–"),
    {
      header: "Review",
      meta: { className: "w-40 text-muted-foreground max-lg:hidden" },
    }
  ),
]);
