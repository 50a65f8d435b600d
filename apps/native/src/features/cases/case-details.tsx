import {
  CASE_FIELD_LABELS,
  type CaseLog,
  formatCaseValues,
  getCaseFormValues,
} from "@sutura/domain/cases";
import { formatCalendarDate } from "@sutura/domain/time";
import { View } from "react-native";
import { Card } from "@/components/ui/card";
import {
  HeaderCardSkeleton,
  RowSkeleton,
  Skeleton,
  SkeletonGroup,
} from "@/components/ui/skeleton";
import { Stitch } from "@/components/ui/stitch";
import { Text } from "@/components/ui/text";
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
      {/* HeaderCard's larger title would break words such as "haemorrhoidectomy". */}
      <View className="gap-1.5 rounded-header bg-primary p-5">
        <Text color="primary-foreground" variant="overline">
          {formatCalendarDate(caseLog.date, "EEEE d MMMM yyyy")}
        </Text>
        <Text color="primary-foreground" variant="section">
          {caseLog.procedure}
        </Text>
        <Stitch isOnPrimary />
        <View className="mt-2 flex-row flex-wrap gap-2">
          <CaseTags outcome={caseLog.outcome} role={caseLog.role} />
        </View>
      </View>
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

export function CaseDetailsSkeleton() {
  return (
    <SkeletonGroup>
      <HeaderCardSkeleton className="h-36" />
      <Card className="mt-3 gap-2 p-4">
        <Skeleton className="h-3 w-20" />
        <Skeleton className="h-3.5 w-3/4" />
        <Skeleton className="mt-3 h-3 w-20" />
        <Skeleton className="h-3.5" />
        <Skeleton className="h-3.5 w-2/3" />
      </Card>
      <Card className="mt-3 gap-3 p-4">
        <Skeleton className="h-6 w-24" />
        <RowSkeleton />
        <Skeleton className="h-11" />
      </Card>
    </SkeletonGroup>
  );
}
