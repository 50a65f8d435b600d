import { useNavigation } from "@react-navigation/native";
import type { CaseLog } from "@sutura/domain/cases";
import { memo } from "react";
import { CaseCard, CaseTags } from "./case-card";

interface SavedCaseCardProps {
  caseLog: CaseLog;
}

export const SavedCaseCard = memo(function SavedCaseCard({
  caseLog,
}: SavedCaseCardProps) {
  const navigation = useNavigation();
  return (
    <CaseCard
      fields={caseLog}
      onPress={() => navigation.navigate("CaseDetail", { caseId: caseLog.id })}
    >
      <CaseTags outcome={caseLog.outcome} role={caseLog.role} />
    </CaseCard>
  );
});
