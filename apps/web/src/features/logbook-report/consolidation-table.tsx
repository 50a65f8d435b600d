import type { Schemas } from "@sutura/api/types";
import {
  CASE_ROLE_LABELS,
  NOT_RECORDED_LABEL,
  SUPERVISION_LEVEL_LABELS,
} from "@sutura/domain/cases";
import { formatNumber } from "@sutura/domain/text";
import { Table, TableCell, TableHead } from "@/components/ui/table";
import { cn } from "@/lib/class-names";

type Counts = Schemas["ConsolidationCounts"];

interface CountColumn {
  className?: string;
  field: keyof Counts;
  label: string;
}

const ROLE_COLUMNS: CountColumn[] = [
  { field: "observerCount", label: CASE_ROLE_LABELS.observer },
  { field: "assistantCount", label: CASE_ROLE_LABELS.assistant },
];
const SUPERVISION_COLUMNS: CountColumn[] = [
  {
    field: "supervisorScrubbedCount",
    label: SUPERVISION_LEVEL_LABELS.supervisor_scrubbed,
    className: "border-l",
  },
  {
    field: "supervisorUnscrubbedCount",
    label: SUPERVISION_LEVEL_LABELS.supervisor_unscrubbed,
  },
  { field: "independentCount", label: SUPERVISION_LEVEL_LABELS.independent },
  { field: "teachingCount", label: SUPERVISION_LEVEL_LABELS.teaching },
  { field: "unrecordedSupervisionCount", label: NOT_RECORDED_LABEL },
];
const TOTAL_COLUMNS: CountColumn[] = [
  { field: "caseCount", label: "Total", className: "border-l font-medium" },
  { field: "signedOffCount", label: "Signed off" },
];
const COUNT_COLUMNS = [
  ...ROLE_COLUMNS,
  ...SUPERVISION_COLUMNS,
  ...TOTAL_COLUMNS,
];

interface CountRowProps {
  className?: string;
  counts: Counts;
  label: string;
}

function CountRow({ label, counts, className }: CountRowProps) {
  return (
    <tr className={cn("break-inside-avoid", className)}>
      <th
        className="wrap-anywhere min-w-28 border-t px-1 py-2 [font-weight:inherit] xl:px-3 print:px-1 print:py-1"
        scope="row"
      >
        {label}
      </th>
      {COUNT_COLUMNS.map((column) => (
        <TableCell
          className={cn(
            "h-10 px-1 text-center print:h-auto print:p-1",
            column.className
          )}
          key={column.field}
        >
          {counts[column.field] > 0 ? (
            formatNumber(counts[column.field])
          ) : (
            <span className="text-muted-foreground">–</span>
          )}
        </TableCell>
      ))}
    </tr>
  );
}

export function ConsolidationTable({
  rows,
  totals,
}: Pick<Schemas["LogbookReportResponse"], "rows" | "totals">) {
  return (
    <Table
      className="max-xl:text-xs print:text-[8pt]"
      label="Procedures by role and supervision"
      // With no focusable cell, the keyboard could not otherwise scroll the table.
      tabIndex={0}
    >
      <thead>
        <tr>
          <td colSpan={ROLE_COLUMNS.length + 1} />
          <TableHead
            className="h-7 border-x text-center text-foreground print:text-[7pt]"
            colSpan={SUPERVISION_COLUMNS.length}
            scope="colgroup"
          >
            Primary, by supervision
          </TableHead>
          <td colSpan={TOTAL_COLUMNS.length} />
        </tr>
        <tr className="max-xl:*:px-1 max-xl:*:text-[0.625rem] print:*:px-1 print:*:text-[7pt]">
          <TableHead>Procedure</TableHead>
          {COUNT_COLUMNS.map(({ field, label, className }) => (
            <TableHead
              className={cn(
                "h-12 w-20 whitespace-normal px-2 text-center print:h-9 print:w-10",
                className
              )}
              key={field}
            >
              {label}
            </TableHead>
          ))}
        </tr>
      </thead>
      <tbody>
        {rows.map((row) => (
          <CountRow counts={row} key={row.procedure} label={row.procedure} />
        ))}
        {/* A tfoot would repeat on every printed page. */}
        <CountRow
          className="bg-muted font-medium print:border-foreground print:border-y-2"
          counts={totals}
          label="All procedures"
        />
      </tbody>
    </Table>
  );
}
