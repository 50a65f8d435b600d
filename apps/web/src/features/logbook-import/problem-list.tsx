import { formatNumber } from "@sutura/domain/text";
import { useState } from "react";
import { Button } from "@/components/ui/button";
import { Card, CardHeader } from "@/components/ui/card";
import { Table, TableCell, TableHead } from "@/components/ui/table";
import { describeProblem } from "./import-labels";
import type { ImportPreview, PreviewSectionProps } from "./import-requests";

const INITIAL_ROW_COUNT = 8;
const ADDITIONAL_ROW_COUNT = 200;

export function ProblemList({ problems }: Pick<ImportPreview, "problems">) {
  const [visibleCount, setVisibleCount] = useState(INITIAL_ROW_COUNT);
  if (problems.length === 0) {
    return null;
  }
  return (
    <Card className="p-2.5">
      <CardHeader className="mb-0 px-3 pt-2.5" title="Rows with a problem">
        <p className="text-caption text-muted-foreground">
          These are skipped. Fix them and import the file again: nothing is
          added twice.
        </p>
      </CardHeader>
      <Table label="Rows with a problem">
        <thead>
          <tr>
            <TableHead className="w-20">Row</TableHead>
            <TableHead>Problem</TableHead>
            <TableHead className="w-2/5">In the file</TableHead>
          </tr>
        </thead>
        <tbody>
          {problems.slice(0, visibleCount).map((problem) => (
            <tr key={`${problem.rowNumber}:${problem.field}`}>
              <TableCell className="text-muted-foreground">
                {problem.rowNumber}
              </TableCell>
              <TableCell>{describeProblem(problem)}</TableCell>
              <TableCell className="wrap-anywhere text-muted-foreground">
                {problem.excerpt || "–"}
              </TableCell>
            </tr>
          ))}
        </tbody>
      </Table>
      {problems.length > visibleCount ? (
        <Button
          className="px-3"
          onClick={() => setVisibleCount(visibleCount + ADDITIONAL_ROW_COUNT)}
          variant="link"
        >
          Show more ({formatNumber(problems.length - visibleCount)} left)
        </Button>
      ) : null}
    </Card>
  );
}

export function IdentifierConfirmation({
  preview,
  options,
  onChange,
}: PreviewSectionProps) {
  const isConfirmed = options.confirmNoIdentifiers ?? false;
  if (
    !(
      isConfirmed ||
      preview.problems.some(({ code }) => code === "possible_identifier")
    )
  ) {
    return null;
  }
  return (
    <label className="flex cursor-pointer items-center gap-3 rounded-tile bg-warning-soft px-5 py-3 text-warning">
      <input
        checked={isConfirmed}
        className="size-4.5 shrink-0 accent-primary"
        onChange={({ target }) =>
          onChange({ confirmNoIdentifiers: target.checked })
        }
        type="checkbox"
      />
      I checked the rows that may identify a patient, and none does. Import them
      too.
    </label>
  );
}
