import type { CaseLog } from "@sutura/domain/cases";
import { useMutation } from "@tanstack/react-query";
import { CircleAlert, Paperclip } from "lucide-react";
import { useEffect, useState } from "react";
import { Button } from "@/components/ui/button";
import { Dialog, DialogFooter } from "@/components/ui/dialog";
import { presentDialog } from "@/components/ui/dialog-host";
import { FileButton } from "@/components/ui/file-button";
import { Notice } from "@/components/ui/notice";
import { showToast } from "@/components/ui/toast";
import { queryClient } from "@/lib/api/query-client";
import { showFormError } from "@/lib/forms/show-form-error";
import { useDiscardGuard } from "@/lib/forms/use-discard-guard";
import { AttachmentList } from "../attachment-list";
import { getCaseQuery, invalidateCases } from "../case-queries";
import { CaseFields } from "./case-fields";
import { type CaseContent, createCase, updateCase } from "./save-case";
import { useAttachments } from "./use-attachments";
import { useCaseForm } from "./use-case-form";

interface CaseEditorProps {
  caseLog: CaseLog | undefined;
  onClose: () => void;
}

function CaseEditor({ caseLog, onClose }: CaseEditorProps) {
  const [clientId] = useState(() => crypto.randomUUID());
  const [firstFailedContent, setFirstFailedContent] = useState<CaseContent>();
  const form = useCaseForm(caseLog);
  const attachments = useAttachments(caseLog?.media);
  const requestClose = useDiscardGuard(
    form.formState.isDirty || attachments.isDirty || attachments.isUploading,
    onClose
  );
  const saveCase = useMutation({
    mutationFn: (content: CaseContent) =>
      caseLog
        ? updateCase(caseLog, content)
        : createCase(clientId, content, firstFailedContent),
    async onSuccess(savedCase) {
      if (savedCase) {
        queryClient.setQueryData(
          getCaseQuery(savedCase.id).queryKey,
          savedCase
        );
        await invalidateCases();
        showToast("Case saved.");
        onClose();
      }
    },
    onError: (_error, content) =>
      setFirstFailedContent((current) => current ?? content),
    meta: { hasInlineError: true },
  });

  // During onError the fields are still disabled, and cannot receive focus.
  useEffect(() => {
    if (saveCase.error) {
      showFormError(form, saveCase.error, { case_date_in_future: "date" });
    }
  }, [form, saveCase.error]);

  return (
    <Dialog
      className="max-w-2xl"
      onClose={requestClose}
      title={caseLog ? "Edit case" : "New case"}
    >
      <form
        className="flex flex-col gap-4"
        noValidate
        onSubmit={form.handleSubmit((values) =>
          saveCase.mutate({
            ...values,
            mediaKeys: attachments.media.map(({ key }) => key),
          })
        )}
      >
        {caseLog?.review?.status === "signed_off" ? (
          <Notice>
            This case is signed off. Saving a change clears the sign-off.
          </Notice>
        ) : null}
        <fieldset
          className="flex min-w-0 flex-col gap-4"
          disabled={saveCase.isPending}
        >
          <CaseFields control={form.control} />
          <AttachmentList
            media={attachments.media}
            onRemove={attachments.removeMedia}
          />
        </fieldset>
        {attachments.errorMessage ? (
          <Notice icon={CircleAlert} role="alert" tone="destructive">
            {attachments.errorMessage}
          </Notice>
        ) : null}
        <DialogFooter>
          <FileButton
            accept="image/*,.heic,application/pdf"
            className="mr-auto"
            disabled={saveCase.isPending}
            icon={Paperclip}
            isLoading={attachments.isUploading}
            isMultiple
            onFilesSelect={attachments.addFiles}
            variant="secondary"
          >
            Attach photos or PDFs
          </FileButton>
          <Button onClick={requestClose} variant="secondary">
            Cancel
          </Button>
          <Button
            disabled={attachments.isUploading}
            isLoading={saveCase.isPending}
            type="submit"
          >
            Save case
          </Button>
        </DialogFooter>
      </form>
    </Dialog>
  );
}

/** Opens the editor for caseLog, or for a new case. The edit stays based on the version passed here. */
export function openCaseEditor(caseLog?: CaseLog) {
  return presentDialog((close) => (
    <CaseEditor caseLog={caseLog} onClose={close} />
  ));
}
