import type { Schemas } from "@sutura/api/types";
import { formatCount } from "@sutura/domain/text";
import { formatDate } from "@sutura/domain/time";
import { UserName } from "@/components/ui/user-name";
import { type DateRange, formatDateRange } from "@/features/cases/date-range";
import { Logo } from "@/features/shell/logo";
import { useCurrentUser } from "@/lib/auth/current-user";
import { ConsolidationTable } from "./consolidation-table";

type Report = Schemas["LogbookReportResponse"];

const SIGNATURE_LABELS = [
  "Supervisor’s name",
  "Supervisor’s signature",
  "Date",
];

function SignOffList({ signOffs }: Pick<Report, "signOffs">) {
  const { timezone } = useCurrentUser();
  return (
    <section className="break-inside-avoid">
      <h3 className="mb-1 font-medium text-base print:text-sm">
        Signed off in Sutura
      </h3>
      {signOffs.length === 0 ? (
        <p className="text-muted-foreground">
          None of these cases is signed off.
        </p>
      ) : null}
      {signOffs.map(({ reviewer, caseCount, lastSignedAt }) => (
        <p
          className="flex flex-wrap gap-x-3 py-1"
          key={reviewer?.id ?? "former"}
        >
          <UserName user={reviewer} />
          <span className="text-muted-foreground">
            {formatCount(caseCount, "case")}, last signed on{" "}
            {formatDate(lastSignedAt, timezone)}
          </span>
        </p>
      ))}
    </section>
  );
}

interface ReportDocumentProps {
  range: DateRange;
  report: Report;
}

export function ReportDocument({ report, range }: ReportDocumentProps) {
  const currentUser = useCurrentUser();
  return (
    <article className="flex flex-col gap-6 xl:p-2 print:gap-4 print:p-0 print:text-xs">
      <header className="flex items-start justify-between gap-6">
        <div className="min-w-0">
          <h2 className="mb-1 font-medium font-serif text-section">
            Logbook consolidation report
          </h2>
          <UserName user={currentUser} />
          <p className="text-muted-foreground">
            {formatDateRange(range)} ·{" "}
            {formatCount(report.totals.caseCount, "case")} · Prepared on{" "}
            {formatDate(new Date(), currentUser.timezone)}
          </p>
        </div>
        <div className="hidden shrink-0 print:block">
          <Logo />
        </div>
      </header>
      <ConsolidationTable rows={report.rows} totals={report.totals} />
      <SignOffList signOffs={report.signOffs} />
      <footer className="grid break-inside-avoid grid-cols-[2fr_2fr_1fr] gap-x-6 gap-y-12">
        <p className="col-span-full">
          I confirm that this is a true record of the cases above.
        </p>
        {SIGNATURE_LABELS.map((label) => (
          <p
            className="border-input border-t pt-1.5 text-muted-foreground text-xs"
            key={label}
          >
            {label}
          </p>
        ))}
      </footer>
    </article>
  );
}
