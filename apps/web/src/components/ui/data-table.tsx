import type { Page } from "@sutura/api/types";
import {
  type ColumnDef,
  type ColumnSort,
  createColumnHelper,
  flexRender,
  functionalUpdate,
  type Header,
  metaHelper,
  rowSortingFeature,
  tableFeatures,
  useTable,
} from "@tanstack/react-table";
import { ArrowDown, ArrowUp, ChevronsUpDown } from "lucide-react";
import type { ReactNode } from "react";
import { Card } from "./card";
import { Pagination } from "./pagination";
import { QueryFallback, type QueryStatus } from "./query-fallback";
import { Table, TableCell, TableHead } from "./table";

const FEATURES = tableFeatures({
  rowSortingFeature,
  columnMeta: metaHelper<{ className?: string }>(),
});
const NO_ROWS: never[] = [];
const SORT_INDICATORS = {
  asc: { Icon: ArrowUp, ariaSort: "ascending" },
  desc: { Icon: ArrowDown, ariaSort: "descending" },
  none: { Icon: ChevronsUpDown, ariaSort: undefined },
} as const;

/** Extends the click target of a cell's link or button over its row. */
export const ROW_LINK_CLASSES =
  "row-link text-left font-medium after:absolute after:inset-0";

type Features = typeof FEATURES;

interface Identifiable {
  id: string | number;
}

export function createTableColumnHelper<Row extends Identifiable>() {
  return createColumnHelper<Features, Row>();
}

interface ColumnHeadProps<Row extends Identifiable> {
  header: Header<Features, Row>;
}

function ColumnHead<Row extends Identifiable>({
  header,
}: ColumnHeadProps<Row>) {
  const { column } = header;
  const title = flexRender(column.columnDef.header, header.getContext());
  const { Icon, ariaSort } = SORT_INDICATORS[column.getIsSorted() || "none"];
  return (
    <TableHead
      aria-sort={ariaSort}
      className={column.columnDef.meta?.className}
    >
      {column.getCanSort() ? (
        <button
          className="flex h-8 items-center gap-1 rounded-md hover:text-foreground"
          onClick={column.getToggleSortingHandler()}
          type="button"
        >
          {title}
          <Icon className="size-3.5" />
        </button>
      ) : (
        title
      )}
    </TableHead>
  );
}

interface DataTableProps<Row extends Identifiable> {
  columns: ColumnDef<Features, Row>[];
  emptyState: ReactNode;
  hasPagination?: boolean;
  /** Shown in the card, above the rows. */
  header?: ReactNode;
  label: string;
  /** The server sorts. An accessor column opts in with `enableSorting: true`. */
  onSortChange?: (sort: ColumnSort) => void;
  query: QueryStatus & {
    data: Page<Row> | undefined;
    isPlaceholderData: boolean;
  };
  sort?: ColumnSort;
}

/** One page of a list route in a card, with its loading, error and empty states. */
export function DataTable<Row extends Identifiable>({
  label,
  columns,
  query,
  emptyState,
  header,
  sort,
  onSortChange,
  hasPagination = true,
}: DataTableProps<Row>) {
  const sorting = sort ? [sort] : [];
  const table = useTable(
    {
      features: FEATURES,
      columns,
      data: query.data?.items ?? NO_ROWS,
      getRowId: (row) => String(row.id),
      defaultColumn: { enableSorting: false },
      enableSorting: Boolean(onSortChange),
      enableMultiSort: false,
      enableSortingRemoval: false,
      manualSorting: true,
      state: { sorting },
      onSortingChange(updater) {
        const [nextSort] = functionalUpdate(updater, sorting);
        if (nextSort) {
          onSortChange?.(nextSort);
        }
      },
    },
    () => null
  );
  const { rows } = table.getRowModel();

  return (
    <Card className="p-2.5">
      {header}
      {query.data ? null : <QueryFallback query={query} />}
      {query.data && rows.length === 0 ? emptyState : null}
      {rows.length > 0 ? (
        <Table
          aria-busy={query.isPlaceholderData}
          className="transition-opacity aria-busy:opacity-60"
          label={label}
        >
          <thead>
            <tr>
              {table.getLeafHeaders().map((leafHeader) => (
                <ColumnHead header={leafHeader} key={leafHeader.id} />
              ))}
            </tr>
          </thead>
          <tbody>
            {rows.map((row) => (
              <tr
                className="relative has-[.row-link:hover]:bg-muted/60"
                key={row.id}
              >
                {row.getAllCells().map((cell) => (
                  <TableCell
                    className={cell.column.columnDef.meta?.className}
                    key={cell.id}
                  >
                    <table.FlexRender cell={cell} />
                  </TableCell>
                ))}
              </tr>
            ))}
          </tbody>
        </Table>
      ) : null}
      {hasPagination ? (
        <Pagination
          isDisabled={query.isPlaceholderData}
          nextCursor={query.data?.nextCursor}
        />
      ) : null}
    </Card>
  );
}
