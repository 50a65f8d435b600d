import { REPORT_TARGET_NAMES } from "@sutura/domain/reports";
import { formatAge } from "@sutura/domain/time";
import { Link } from "@tanstack/react-router";
import { UserRow } from "@/components/ui/user-name";
import { useCurrentUser } from "@/lib/auth/current-user";
import type { Report } from "./report-queries";
import { DecisionTag, ReasonTag } from "./report-tags";

export function ReportList({ reports }: { reports: Report[] }) {
  const { timezone } = useCurrentUser();
  return (
    <ul aria-label="Reports" className="min-h-0 flex-1 overflow-y-auto">
      {reports.map((report) => (
        <li key={report.id}>
          <Link
            className="flex items-center justify-between gap-2 rounded-tile p-2.5 -outline-offset-2 transition-colors hover:bg-muted/60 aria-[current=page]:bg-muted"
            from="/staff/reports"
            replace
            resetScroll={false}
            search={(search) => ({ ...search, reportId: report.id })}
            state
          >
            <UserRow
              caption={
                <>
                  <span className="capitalize">
                    {REPORT_TARGET_NAMES[report.targetType]}
                  </span>
                  {` · ${formatAge(report.decidedAt ?? report.createdAt, timezone)}`}
                </>
              }
              user={report.author}
            />
            {report.decision ? (
              <DecisionTag decision={report.decision} />
            ) : (
              <ReasonTag reason={report.reason} />
            )}
          </Link>
        </li>
      ))}
    </ul>
  );
}
