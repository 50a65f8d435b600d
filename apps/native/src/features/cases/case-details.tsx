import {
  CASE_FIELD_LABELS,
  type CaseLog,
  formatCaseValues,
  getCaseFormValues,
} from "@sutura/domain/cases";
import { formatCalendarDate } from "@sutura/domain/time";
import { Card } from "@/components/ui/card";
import { HeaderCard } from "@/components/ui/header-card";
import { MediaGallery } from "@/features/media/media-gallery";
import { CaseTags } from "./case-card";
import { useDiagnosisDescription } from "./case-queries";
import { LabelledValue } from "./labelled-value";

const DETAIL_FIELDS = [
  "diagnosisCode",
  "supervisionLevel",
  "supervisor",
  "hospital",
  "notes",
] as const;

export function CaseDetails({ caseLog }: { caseLog: CaseLog }) {
  const values = getCaseFormValues(caseLog);
  const description = useDiagnosisDescription(values.diagnosisCode);
  const texts = {
    ...formatCaseValues(values),
    diagnosisCode: [values.diagnosisCode, description]
      .filter(Boolean)
      .join(" · "),
  };
  const filledFields = DETAIL_FIELDS.filter((field) => texts[field]);

  return (
    <>
      <HeaderCard
        overline={formatCalendarDate(caseLog.date, "EEE d MMM yyyy")}
        title={caseLog.procedure}
      >
        <CaseTags outcome={caseLog.outcome} role={caseLog.role} />
      </HeaderCard>
      {filledFields.length > 0 || caseLog.media.length > 0 ? (
        <Card className="gap-3 p-4">
          {filledFields.map((field) => (
            <LabelledValue
              key={field}
              label={CASE_FIELD_LABELS[field]}
              value={texts[field]}
            />
          ))}
          <MediaGallery media={caseLog.media} />
        </Card>
      ) : null}
    </>
  );
}
