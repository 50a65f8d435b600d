import { Table, TableCell, TableHead } from "@/components/ui/table";
import { cn } from "@/lib/class-names";
import type { VerificationReview } from "./review-queries";

const NPI_STATUS_LABELS = {
  active: "Active",
  organization: "An organization",
  deactivated: "Deactivated",
  not_found: "Not found",
};

export function EvidenceTable({ review }: { review: VerificationReview }) {
  const { request, registryStatus } = review;
  const isNpiActive = registryStatus === "active";
  const rows = [
    {
      label: "Name",
      submitted: request.legalName,
      registered: review.registryName,
      isMismatch: isNpiActive && !request.registryMatch,
    },
    {
      label: "Specialty",
      submitted: request.specialty,
      registered: review.registrySpecialty,
    },
    {
      label: "NPI",
      submitted: request.npi,
      registered: registryStatus && NPI_STATUS_LABELS[registryStatus],
      isMismatch: !isNpiActive,
    },
    { label: "Licence", submitted: request.licenceNumber },
  ].filter(({ submitted }) => submitted);

  return (
    <Table className="wrap-anywhere" label="Submitted details">
      <thead>
        <tr className="*:h-8">
          <td className="w-28" />
          <TableHead>Submitted</TableHead>
          {registryStatus ? <TableHead>NPI registry</TableHead> : null}
        </tr>
      </thead>
      <tbody>
        {rows.map(({ label, submitted, registered, isMismatch }) => (
          <tr className="*:h-9 *:py-1" key={label}>
            <TableHead
              className="border-t font-normal text-caption"
              scope="row"
            >
              {label}
            </TableHead>
            <TableCell>{submitted}</TableCell>
            {registryStatus ? (
              <TableCell
                className={cn(isMismatch && "font-medium text-warning")}
              >
                {registered}
              </TableCell>
            ) : null}
          </tr>
        ))}
      </tbody>
    </Table>
  );
}
