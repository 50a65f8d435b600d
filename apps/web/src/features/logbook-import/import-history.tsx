import type { Schemas } from "@sutura/api/types";
import { formatCount, formatNumber } from "@sutura/domain/text";
import { keepPreviousData } from "@tanstack/react-query";
import { getRouteApi } from "@tanstack/react-router";
import { Undo2 } from "lucide-react";
import { Button } from "@/components/ui/button";
import { CardHeader } from "@/components/ui/card";
import { confirmAction } from "@/components/ui/confirm";
import { createTableColumnHelper, DataTable } from "@/components/ui/data-table";
import { Timestamp } from "@/components/ui/timestamp";
import { showToast } from "@/components/ui/toast";
import { invalidateCases } from "@/features/cases/case-queries";
import { api } from "@/lib/api/client";

type LogbookImport = Schemas["LogbookImportResponse"];

const route = getRouteApi("/_app/_shell/_provider/import");

function describeUndo({
  removedCount,
  keptCount,
}: Schemas["ImportUndoResponse"]): string {
  const removal = `${formatCount(removedCount, "case")} removed.`;
  return keptCount > 0
    ? `${removal} We kept ${formatNumber(keptCount)} that changed after the import.`
    : removal;
}

function UndoButton({ id, fileName }: LogbookImport) {
  const undoImport = api.useMutation("delete", "/logbook/imports/{import_id}", {
    async onSuccess(result) {
      await invalidateCases();
      showToast(describeUndo(result));
    },
  });

  async function confirmUndo() {
    const isConfirmed = await confirmAction({
      title: "Undo this import?",
      message: `The cases that came from ${fileName} will be removed. Any that you have since edited or sent for review stay.`,
      confirmLabel: "Undo import",
      isDestructive: true,
    });
    if (isConfirmed) {
      undoImport.mutate({ params: { path: { import_id: id } } });
    }
  }

  return (
    <Button
      icon={Undo2}
      isLoading={undoImport.isPending}
      onClick={confirmUndo}
      size="small"
      variant="secondary"
    >
      Undo
    </Button>
  );
}

const columnHelper = createTableColumnHelper<LogbookImport>();
const COLUMNS = columnHelper.columns([
  columnHelper.accessor("fileName", {
    header: "File",
    meta: { className: "wrap-anywhere font-medium" },
  }),
  columnHelper.accessor("createdAt", {
    header: "Imported",
    cell: ({ row }) => <Timestamp time={row.original.createdAt} />,
  }),
  columnHelper.accessor(({ caseCount }) => formatNumber(caseCount), {
    header: "Cases",
  }),
  columnHelper.display({
    id: "actions",
    header: () => <span className="sr-only">Actions</span>,
    cell: ({ row }) => <UndoButton {...row.original} />,
    meta: { className: "text-right" },
  }),
]);

export function ImportHistory() {
  const { cursor } = route.useSearch();
  const importsQuery = api.useQuery(
    "get",
    "/logbook/imports",
    { params: { query: { cursor } } },
    { placeholderData: keepPreviousData }
  );
  return (
    <DataTable
      columns={COLUMNS}
      emptyState={
        <p className="px-3 pt-1 pb-2.5 text-muted-foreground">
          Your imports will be listed here, and each can be undone.
        </p>
      }
      header={<CardHeader className="mb-0 px-3 pt-2.5" title="Your imports" />}
      label="Your imports"
      query={importsQuery}
    />
  );
}
