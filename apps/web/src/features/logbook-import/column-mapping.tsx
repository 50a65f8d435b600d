import type { Schemas } from "@sutura/api/types";
import { formatCount } from "@sutura/domain/text";
import { ShieldCheck } from "lucide-react";
import { useState } from "react";
import { Card, CardHeader } from "@/components/ui/card";
import { buildOptions } from "@/components/ui/input";
import { Notice } from "@/components/ui/notice";
import { IMPORT_FIELD_LABELS } from "./import-labels";
import type { PreviewSectionProps } from "./import-requests";
import { MappingRow } from "./mapping-row";

type ImportColumn = Schemas["ImportColumn"];
type ImportField = Schemas["ImportField"];

const REQUIRED_FIELDS: ImportField[] = ["date", "procedure"];

function getColumnName({ header, index }: ImportColumn): string {
  return header || `Column ${index + 1}`;
}

export function ColumnMapping({
  preview,
  options,
  onChange,
}: PreviewSectionProps) {
  const fields =
    options.columnFields ?? preview.columns.map(({ field }) => field);
  // A row stays in its first group, since moving it would drop the keyboard focus.
  const [detectedFields] = useState(fields);
  const missingFields = REQUIRED_FIELDS.filter(
    (field) => !fields.includes(field)
  );
  const patientColumns = preview.columns.filter(
    (column) => column.isPatientData
  );
  const columns = preview.columns.filter(
    (column) => !column.isPatientData && (column.header || column.example)
  );
  const unrecognizedColumns = columns.filter(
    ({ index }) => !detectedFields[index]
  );
  const unusedColumns = columns.filter(({ index }) => !fields[index]);

  /** Only notes can come from several columns, so any other field moves from its previous column. */
  function assignField(columnIndex: number, newField: ImportField | undefined) {
    const otherFields = fields.map((field) =>
      field === newField && field !== "notes" ? null : field
    );
    onChange({ columnFields: otherFields.with(columnIndex, newField ?? null) });
  }

  function renderColumn(column: ImportColumn) {
    return (
      <MappingRow
        caption={column.example || "Empty"}
        emptyLabel="Leave out"
        key={column.index}
        label={getColumnName(column)}
        onChange={(field) => assignField(column.index, field)}
        options={buildOptions(IMPORT_FIELD_LABELS)}
        value={fields[column.index]}
      />
    );
  }

  return (
    <Card aria-label="Columns">
      <CardHeader className="mb-1" title="Columns" />
      {missingFields.length > 0 ? (
        <Notice className="my-2">
          Choose where the {missingFields.join(" and the ")} should come from.
        </Notice>
      ) : null}
      {columns.filter(({ index }) => detectedFields[index]).map(renderColumn)}
      {unrecognizedColumns.length > 0 ? (
        <details
          className="mt-2 border-t pt-3"
          open={REQUIRED_FIELDS.some(
            (field) => !detectedFields.includes(field)
          )}
        >
          <summary className="cursor-pointer rounded-md font-medium">
            {formatCount(unrecognizedColumns.length, "other column")}
          </summary>
          {unrecognizedColumns.map(renderColumn)}
        </details>
      ) : null}
      {unusedColumns.length > 0 ? (
        <Notice className="mt-3" tone="muted">
          Left out: {unusedColumns.map(getColumnName).join(", ")}.
        </Notice>
      ) : null}
      {patientColumns.length > 0 ? (
        <Notice className="mt-3" icon={ShieldCheck} tone="primary">
          Never imported, to protect patients:{" "}
          {patientColumns.map(getColumnName).join(", ")}.
        </Notice>
      ) : null}
    </Card>
  );
}
