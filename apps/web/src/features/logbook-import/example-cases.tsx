import { formatCalendarDate } from "@sutura/domain/time";
import { Card, CardHeader } from "@/components/ui/card";
import { Table, TableCell, TableHead } from "@/components/ui/table";
import { OutcomeTag, RoleTag } from "@/features/cases/case-tags";
import type { ImportPreview } from "./import-requests";

export function ExampleCases({ examples }: Pick<ImportPreview, "examples">) {
  if (examples.length === 0) {
    return null;
  }
  return (
    <Card className="p-2.5">
      <CardHeader
        className="mb-0 px-3 pt-2.5"
        title="How the first cases will look"
      />
      <Table label="First new cases">
        <thead>
          <tr>
            <TableHead className="w-20">Row</TableHead>
            <TableHead>Date</TableHead>
            <TableHead>Procedure</TableHead>
            <TableHead>Role</TableHead>
            <TableHead>Outcome</TableHead>
          </tr>
        </thead>
        <tbody>
          {examples.map(({ rowNumber, fields }) => (
            <tr key={rowNumber}>
              <TableCell className="text-muted-foreground">
                {rowNumber}
              </TableCell>
              <TableCell className="whitespace-nowrap">
                {formatCalendarDate(fields.date)}
              </TableCell>
              <TableCell className="font-medium">{fields.procedure}</TableCell>
              <TableCell>
                <RoleTag role={fields.role} />
              </TableCell>
              <TableCell>
                <OutcomeTag outcome={fields.outcome} />
              </TableCell>
            </tr>
          ))}
        </tbody>
      </Table>
    </Card>
  );
}
