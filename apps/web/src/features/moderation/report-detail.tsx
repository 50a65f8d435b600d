import type { Schemas } from "@sutura/api/types";
import { REPORT_TARGET_NAMES } from "@sutura/domain/reports";
import { formatDateTime } from "@sutura/domain/time";
import { Lock } from "lucide-react";
import { Notice } from "@/components/ui/notice";
import { QueryFallback } from "@/components/ui/query-fallback";
import { UserRow } from "@/components/ui/user-name";
import { api } from "@/lib/api/client";
import { useCurrentUser } from "@/lib/auth/current-user";
import { ReportActions } from "./report-actions";
import type { Report } from "./report-queries";
import { DecisionTag, ReasonTag } from "./report-tags";
import { ReportedContent } from "./reported-content";

function StatementRow({
  statement,
}: {
  statement: Schemas["ReporterStatement"];
}) {
  const { timezone } = useCurrentUser();
  return (
    <li className="border-t py-2.5">
      <div className="flex items-center justify-between gap-3">
        <UserRow
          caption={formatDateTime(statement.createdAt, timezone)}
          user={statement.reporter}
        />
        <ReasonTag reason={statement.reason} />
      </div>
      {statement.note ? (
        <p className="wrap-anywhere mt-1 ml-14 whitespace-pre-wrap" dir="auto">
          {statement.note}
        </p>
      ) : null}
    </li>
  );
}

interface ReportDetailProps {
  onDecided: (report: Report) => void;
  reportId: string;
}

export function ReportDetail({ reportId, onDecided }: ReportDetailProps) {
  const { timezone } = useCurrentUser();
  const detailQuery = api.useQuery("get", "/staff/reports/{report_id}", {
    params: { path: { report_id: reportId } },
  });

  if (!detailQuery.data) {
    return <QueryFallback query={detailQuery} />;
  }
  const { report, content, statements } = detailQuery.data;
  return (
    <>
      <div className="flex items-start justify-between gap-3">
        <div>
          <h2 className="font-medium font-serif text-section">
            Reported {REPORT_TARGET_NAMES[report.targetType]}
          </h2>
          <p className="text-caption text-muted-foreground">
            {report.decidedAt
              ? `Decided ${formatDateTime(report.decidedAt, timezone)}`
              : "Opening a report is recorded in the audit log."}
          </p>
        </div>
        {report.decision ? <DecisionTag decision={report.decision} /> : null}
      </div>
      <div
        className="flex min-h-0 flex-1 flex-col gap-4 overflow-y-auto"
        // biome-ignore lint/a11y/noNoninteractiveTabindex: a scrolling region must be reachable by keyboard.
        tabIndex={0}
      >
        <article className="flex flex-col gap-3 rounded-tile border bg-background p-4">
          <UserRow caption={report.author?.headline} user={report.author} />
          {report.decision ? (
            <Notice icon={Lock} tone="muted">
              Reported content is shown only while its report is open.
            </Notice>
          ) : (
            <ReportedContent content={content} report={report} />
          )}
        </article>
        <div>
          <h3 className="pb-2 font-medium text-muted-foreground text-xs">
            Reported by
          </h3>
          <ul>
            {statements.map((statement) => (
              <StatementRow key={statement.reporter.id} statement={statement} />
            ))}
          </ul>
        </div>
      </div>
      {report.decision ? null : (
        <ReportActions onDecided={() => onDecided(report)} report={report} />
      )}
    </>
  );
}
