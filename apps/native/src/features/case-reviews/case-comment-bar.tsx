import { CASE_COMMENT_LIMITS } from "@sutura/domain/case-reviews";
import { CheckedMessageBar } from "@/features/patient-identifiers/checked-message-bar";
import { apiClient } from "@/lib/api/client";
import { invalidateRoutes } from "@/lib/api/query-client";

interface CaseCommentBarProps {
  caseId: string;
  onSent: () => void;
}

export function CaseCommentBar({ caseId, onSent }: CaseCommentBarProps) {
  return (
    <CheckedMessageBar
      characterLimit={CASE_COMMENT_LIMITS.maxLength}
      draftKey={`case-comment:${caseId}`}
      isCase
      label="Add a comment"
      onSent={() => invalidateRoutes("/cases/{case_id}/comments").then(onSent)}
      submit={(body) =>
        apiClient.POST("/cases/{case_id}/comments", {
          params: { path: { case_id: caseId } },
          body,
        })
      }
    />
  );
}
