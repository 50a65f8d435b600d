import type { StaticScreenProps } from "@react-navigation/native";
import { buildCaseFormSchema, getNewCaseValues } from "@sutura/domain/cases";
import { useQuery } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { EmptyState } from "@/components/ui/empty-state";
import { QueryFallback } from "@/components/ui/query-fallback";
import { ScrollScreen } from "@/components/ui/scroll-screen";
import { FormSkeleton } from "@/components/ui/skeleton";
import { useCurrentUser } from "@/lib/auth/current-user";
import { useToday } from "@/lib/hooks/use-today";
import { createEditDraft } from "./case-draft";
import { CaseEditor } from "./case-editor";
import { findQueuedCase, useQueuedCases } from "./case-outbox";
import { CASE_SUGGESTIONS_QUERY, useCaseQuery } from "./case-queries";

export function NewCaseScreen({
  route: { params },
}: StaticScreenProps<{ date?: string; procedure?: string } | undefined>) {
  const today = useToday();
  const [clientId] = useState(randomUUID);
  const suggestionsQuery = useQuery(CASE_SUGGESTIONS_QUERY);
  const lastQueuedCase = useQueuedCases()
    .filter(({ baseVersion }) => baseVersion === null)
    .at(-1);
  const { date: dateSchema } = buildCaseFormSchema(today).shape;
  const values = {
    ...getNewCaseValues(dateSchema.catch(today).parse(params?.date)),
    procedure: params?.procedure ?? "",
  };

  return (
    <CaseEditor
      draftKey="new"
      initialDraft={{
        id: clientId,
        baseVersion: null,
        keptMedia: [],
        attachments: [],
        values: {
          ...values,
          role:
            lastQueuedCase?.values.role ??
            suggestionsQuery.data?.lastRole ??
            values.role,
        },
      }}
      title="New case"
    />
  );
}

function SavedCaseEditor({ caseId }: { caseId: string }) {
  const currentUser = useCurrentUser();
  const caseQuery = useCaseQuery(caseId);
  const caseLog = caseQuery.data;

  if (caseLog?.ownerId === currentUser.id) {
    return (
      <CaseEditor
        draftKey={caseId}
        initialDraft={createEditDraft(caseLog)}
        isSignedOff={caseLog.review?.status === "signed_off"}
        title="Edit case"
      />
    );
  }
  return (
    <ScrollScreen title="Edit case">
      {caseLog ? (
        <EmptyState
          icon="lock"
          message="You can comment on it, sign it off or return it."
          title="Only its owner can edit a case"
          tone="muted"
        />
      ) : (
        <QueryFallback
          query={caseQuery}
          skeleton={<FormSkeleton fieldCount={5} />}
        />
      )}
    </ScrollScreen>
  );
}

/** caseId can also be the clientId of a new case in the outbox. */
export function EditCaseScreen({
  route,
}: StaticScreenProps<{ caseId: string }>) {
  const { caseId } = route.params;
  const [queuedCase] = useState(() => findQueuedCase(caseId));

  return queuedCase ? (
    <CaseEditor
      draftKey={caseId}
      initialDraft={queuedCase}
      queuedCase={queuedCase}
      title="Edit case"
    />
  ) : (
    <SavedCaseEditor caseId={caseId} key={caseId} />
  );
}
