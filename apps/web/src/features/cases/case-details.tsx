import {
  type CaseLog,
  NOT_RECORDED_LABEL,
  SUPERVISION_LEVEL_LABELS,
} from "@sutura/domain/cases";
import { formatCalendarDate } from "@sutura/domain/time";
import type { ReactNode } from "react";
import { AttachmentList } from "./attachment-list";
import { OutcomeTag, RoleTag } from "./case-tags";

interface DetailProps {
  children: ReactNode;
  className?: string;
  label: string;
}

function Detail({ label, className, children }: DetailProps) {
  return (
    <div className={className}>
      <dt className="mb-1 text-caption text-muted-foreground">{label}</dt>
      <dd className="wrap-anywhere whitespace-pre-wrap" dir="auto">
        {children || (
          <span className="text-muted-foreground">{NOT_RECORDED_LABEL}</span>
        )}
      </dd>
    </div>
  );
}

interface CaseDetailsProps {
  caseLog: CaseLog;
}

/** Everything but the procedure, which the caller shows as its heading. */
export function CaseDetails({ caseLog }: CaseDetailsProps) {
  const { supervisionLevel } = caseLog;
  return (
    <dl className="grid grid-cols-2 gap-x-6 gap-y-4">
      <Detail label="Date">
        {formatCalendarDate(caseLog.date, "EEE d MMM yyyy")}
      </Detail>
      <Detail label="Diagnosis code">{caseLog.diagnosisCode}</Detail>
      <Detail label="Role">
        <RoleTag role={caseLog.role} />
      </Detail>
      <Detail label="Outcome">
        <OutcomeTag outcome={caseLog.outcome} />
      </Detail>
      <Detail label="Supervision">
        {supervisionLevel && SUPERVISION_LEVEL_LABELS[supervisionLevel]}
      </Detail>
      <Detail label="Supervisor">{caseLog.supervisor}</Detail>
      <Detail className="col-span-full" label="Hospital">
        {caseLog.hospital}
      </Detail>
      {caseLog.notes ? (
        <Detail className="col-span-full border-t pt-4" label="Notes">
          {caseLog.notes}
        </Detail>
      ) : null}
      {caseLog.media.length > 0 ? (
        <Detail className="col-span-full" label="Attachments">
          <AttachmentList media={caseLog.media} />
        </Detail>
      ) : null}
    </dl>
  );
}
