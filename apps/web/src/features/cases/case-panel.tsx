import { hasErrorCode } from "@sutura/api/api-error";
import { useQuery } from "@tanstack/react-query";
import { useNavigate } from "@tanstack/react-router";
import { Pencil, Trash2 } from "lucide-react";
import { Button } from "@/components/ui/button";
import { confirmAction } from "@/components/ui/confirm";
import { Dialog } from "@/components/ui/dialog";
import { QueryFallback } from "@/components/ui/query-fallback";
import { showToast } from "@/components/ui/toast";
import { CaseReviewPanel } from "@/features/case-reviews/case-review-panel";
import { api } from "@/lib/api/client";
import { useCurrentUser } from "@/lib/auth/current-user";
import { CaseDetails } from "./case-details";
import { getCaseQuery, invalidateCases } from "./case-queries";
import { openCaseEditor } from "./editor/case-editor";

interface CasePanelProps {
  caseId: string;
}

export function CasePanel({ caseId }: CasePanelProps) {
  const navigate = useNavigate();
  const currentUser = useCurrentUser();
  const caseQuery = useQuery(getCaseQuery(caseId));
  const caseLog = hasErrorCode(caseQuery.error, "not_found")
    ? undefined
    : caseQuery.data;
  const deleteCase = api.useMutation("delete", "/cases/{case_id}", {
    async onSuccess() {
      await invalidateCases();
      await closePanel();
      showToast("Case deleted.");
    },
  });

  function closePanel() {
    return navigate({
      to: ".",
      search: (search) => ({ ...search, caseId: undefined }),
      state: true,
      replace: true,
      resetScroll: false,
    });
  }

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      title: "Delete this case?",
      message:
        "Its notes, attachments and any sign-off will be deleted for good.",
      confirmLabel: "Delete case",
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteCase.mutate({ params: { path: { case_id: caseId } } });
    }
  }

  return (
    <Dialog
      onClose={closePanel}
      placement="side"
      title={caseLog?.procedure ?? "Case"}
    >
      {caseLog?.ownerId === currentUser.id ? (
        <div className="-mt-1 flex gap-2 border-b pb-5">
          <Button
            icon={Pencil}
            onClick={() => openCaseEditor(caseLog)}
            variant="secondary"
          >
            Edit
          </Button>
          <Button
            icon={Trash2}
            isLoading={deleteCase.isPending}
            onClick={confirmDeletion}
            variant="destructive"
          >
            Delete
          </Button>
        </div>
      ) : null}
      {caseLog ? (
        <>
          <CaseDetails caseLog={caseLog} />
          <CaseReviewPanel caseLog={caseLog} />
        </>
      ) : (
        <QueryFallback query={caseQuery} />
      )}
    </Dialog>
  );
}
