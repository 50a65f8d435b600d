import { useEffect, useEffectEvent } from "react";
import { Keyboard, View } from "react-native";
import { Button } from "@/components/ui/button";
import { confirmAction } from "@/components/ui/dialog";
import { IconButton } from "@/components/ui/icon-button";
import { Notice, OfflineNotice } from "@/components/ui/notice";
import { ScrollScreen } from "@/components/ui/scroll-screen";
import { useAttachmentPicker } from "@/features/media/use-attachment-picker";
import { IdentifierReminder } from "@/features/patient-identifiers/identifier-reminder";
import { useIsOnline } from "@/lib/api/connectivity";
import { showFormError } from "@/lib/forms/show-form-error";
import { useToday } from "@/lib/hooks/use-today";
import { useDiscardGuard } from "@/navigation/use-discard-guard";
import { useServices } from "@/services/app-services";
import { CaseAttachmentsField } from "./case-attachments-field";
import type { CaseDraft } from "./case-draft";
import { CaseFields } from "./case-fields";
import { dequeueCase, type QueuedCase } from "./case-outbox";
import { DashboardNote } from "./dashboard-note";
import { SupervisionFields } from "./supervision-fields";
import { useCaseForm } from "./use-case-form";
import { useSaveCase } from "./use-save-case";

interface CaseEditorProps {
  draftKey: string;
  initialDraft: CaseDraft;
  isSignedOff?: boolean;
  queuedCase?: QueuedCase;
  title: string;
}

export function CaseEditor({
  title,
  draftKey,
  initialDraft,
  queuedCase,
  isSignedOff = false,
}: CaseEditorProps) {
  const { files } = useServices();
  const isOnline = useIsOnline();
  const today = useToday();
  const {
    form,
    draft,
    updateDraft,
    removeAttachment,
    replaceAttachment,
    hasChanges,
    isRestored,
  } = useCaseForm({ draftKey, initialDraft, today });
  const { save, progressByPath } = useSaveCase();
  const picker = useAttachmentPicker();
  const { leaveScreen } = useDiscardGuard(hasChanges);

  const submitCase = form.handleSubmit((values) => {
    Keyboard.dismiss();
    save.mutate(
      { ...draft, values },
      {
        onSuccess: (isSaved) => isSaved && leaveScreen(),
        onError: (error) =>
          showFormError(form, error, { case_date_in_future: "date" }),
      }
    );
  });

  // Sending a refused case again opens the identifier warning or the choice between versions.
  const resubmitRefusedCase = useEffectEvent(() => {
    if (queuedCase?.refusalCode && isOnline) {
      submitCase();
    }
  });
  useEffect(() => resubmitRefusedCase(), []);

  async function confirmDiscard() {
    const isNew = draft.baseVersion === null;
    const isConfirmed = await confirmAction({
      icon: "trash-2",
      title: isNew ? "Discard this case?" : "Discard your changes?",
      message: isNew
        ? "It hasn’t synced, so its details and attachments will be lost."
        : "They haven’t synced. The case stays as it was before.",
      confirmLabel: "Discard",
      isDestructive: true,
    });
    if (isConfirmed) {
      dequeueCase(files, draft.id);
      leaveScreen();
    }
  }

  return (
    <ScrollScreen
      action={
        queuedCase && !save.isPending ? (
          <IconButton
            icon="trash-2"
            label="Discard unsynced case"
            onPress={confirmDiscard}
          />
        ) : null
      }
      footer={
        <Button
          isDisabled={picker.isPreparing}
          isLoading={save.isPending}
          label="Save case"
          onPress={submitCase}
        />
      }
      title={title}
    >
      <OfflineNotice consequence="This case will sync later." />
      {isRestored ? (
        <Notice
          icon="rotate-ccw"
          message="We restored what you hadn’t saved."
          tone="info"
        />
      ) : null}
      {isSignedOff ? (
        <Notice
          icon="alert-triangle"
          message="Changing this case clears its sign-off."
          tone="warning"
        />
      ) : null}
      <IdentifierReminder />
      <View className="gap-3" pointerEvents={save.isPending ? "none" : "auto"}>
        <CaseFields
          control={form.control}
          hasAutoFocus={draft.values.procedure === ""}
          today={today}
        />
        <SupervisionFields control={form.control} values={draft.values} />
        <CaseAttachmentsField
          draft={draft}
          onChange={updateDraft}
          onRemoveAttachment={removeAttachment}
          onReplaceAttachment={replaceAttachment}
          picker={picker}
          progressByPath={progressByPath}
        />
      </View>
      <DashboardNote />
    </ScrollScreen>
  );
}
