import { useNavigation } from "@react-navigation/native";
import { hasErrorCode } from "@sutura/api/api-error";
import type { CaseLog } from "@sutura/domain/cases";
import { onlineManager, useMutation } from "@tanstack/react-query";
import { confirmAction } from "@/components/ui/dialog";
import { showToast } from "@/components/ui/toast";
import { useAttachmentUpload } from "@/features/media/use-attachment-upload";
import { submitCheckedTexts } from "@/features/patient-identifiers/submit-checked-texts";
import { isTransientError } from "@/lib/api/transient-error";
import { useServices } from "@/services/app-services";
import type { CaseDraft } from "./case-draft";
import { dequeueCase, enqueueCase } from "./case-outbox";
import { setCachedOwnCase } from "./case-queries";
import { sendCase } from "./send-case";
import { chooseCaseVersion } from "./version-conflict-sheet";

function confirmRecreation(): Promise<boolean> {
  return confirmAction({
    icon: "trash-2",
    title: "This case was deleted",
    message:
      "It was deleted on another device, along with its earlier attachments. You can save your version as a new case.",
    confirmLabel: "Save as a new case",
  });
}

function saveToOutbox(draft: CaseDraft): boolean {
  const isQueued = enqueueCase(draft);
  if (isQueued) {
    showToast("Saved on this phone. It will sync when you’re online.");
  } else {
    showToast(
      "This phone can’t hold more unsynced cases. Go online to sync them.",
      "destructive"
    );
  }
  return isQueued;
}

/** Saves to the server, or to the outbox when that is unreachable. The result is false when nothing was saved. */
export function useSaveCase() {
  const navigation = useNavigation();
  const { files } = useServices();
  const { submitWithUploads, progressByPath } = useAttachmentUpload();

  async function sendWithPrompts(draft: CaseDraft): Promise<CaseLog | null> {
    const { procedure, supervisor, hospital, notes } = draft.values;
    try {
      return await submitCheckedTexts({
        texts: { procedure, supervisor, hospital, notes },
        submitVerb: "save",
        isCase: true,
        submit: ({ confirmNoIdentifiers, ...texts }) =>
          sendCase(
            { ...draft, values: { ...draft.values, ...texts } },
            {
              confirmNoIdentifiers,
              submitWithUploads,
              resolveConflict: (serverCase) =>
                chooseCaseVersion(draft, serverCase),
            }
          ),
      });
    } catch (error) {
      if (hasErrorCode(error, "case_version_conflict")) {
        return null;
      }
      if (!hasErrorCode(error, "not_found")) {
        throw error;
      }
      return (await confirmRecreation())
        ? sendWithPrompts({ ...draft, baseVersion: null, keptMedia: [] })
        : null;
    }
  }

  async function saveCase(draft: CaseDraft): Promise<boolean> {
    if (!onlineManager.isOnline()) {
      return saveToOutbox(draft);
    }
    try {
      const caseLog = await sendWithPrompts(draft);
      if (caseLog) {
        dequeueCase(files, draft.id);
        setCachedOwnCase(caseLog);
        showToast("Case saved.");
      }
      return caseLog !== null;
    } catch (error) {
      if (isTransientError(error)) {
        // Leaving the editor during the request discards the draft and deletes its files.
        return navigation.isFocused() && saveToOutbox(draft);
      }
      throw error;
    }
  }

  const save = useMutation({
    mutationFn: saveCase,
    meta: { hasInlineError: true },
  });
  return { save, progressByPath };
}
