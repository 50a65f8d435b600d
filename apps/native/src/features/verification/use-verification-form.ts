import { zodResolver } from "@hookform/resolvers/zod";
import { hasErrorCode } from "@sutura/api/api-error";
import { useMutation } from "@tanstack/react-query";
import { getLocales } from "expo-localization";
import { useEffect } from "react";
import { type FieldErrors, useForm } from "react-hook-form";
import { showToast } from "@/components/ui/toast";
import { useDraft } from "@/features/drafts/use-draft";
import { useAttachmentPicker } from "@/features/media/use-attachment-picker";
import { useAttachmentUpload } from "@/features/media/use-attachment-upload";
import { apiClient } from "@/lib/api/client";
import { type CurrentUser, useCurrentUser } from "@/lib/auth/current-user";
import { showFormError } from "@/lib/forms/show-form-error";
import { createUserStore } from "@/lib/storage/user-stores";
import {
  refreshVerification,
  type VerificationRequest,
} from "./use-verification-query";
import {
  type ValidVerificationValues,
  type VerificationValues,
  verificationSchema,
} from "./verification-schema";

const MISSING_DOCUMENT_MESSAGE = "Add a photo or PDF of your licence.";

// Android can end the process while the camera photographs the licence, so each change is saved.
const useSavedFormStore = createUserStore<{
  values: VerificationValues | null;
}>({
  name: "verification-form",
  initialState: { values: null },
});

function getDefaultValues(
  user: CurrentUser,
  previousRequest: VerificationRequest | null
): VerificationValues {
  const { specialty, country } = previousRequest ?? user;
  return {
    legalName: previousRequest?.legalName ?? user.displayName,
    profession: previousRequest?.profession ?? "",
    specialty,
    country: country ?? getLocales()[0].regionCode ?? "",
    npi: previousRequest?.npi ?? "",
    licenceNumber: previousRequest?.licenceNumber ?? "",
  };
}

async function submitRequest(
  values: ValidVerificationValues,
  documentKey: string
): Promise<void> {
  try {
    await apiClient.POST("/verification-requests", {
      body: {
        ...values,
        npi: values.npi || null,
        licenceNumber: values.licenceNumber || null,
        documentKey,
      },
    });
  } catch (error) {
    // This refusal follows an attempt whose response was lost.
    if (!hasErrorCode(error, "verification_already_submitted")) {
      throw error;
    }
  }
}

/** A picker cannot take focus, and may be scrolled out of view. */
function showPickerError(errors: FieldErrors<VerificationValues>): void {
  const error = errors.profession ?? errors.specialty ?? errors.country;
  if (error?.message) {
    showToast(error.message, "destructive");
  }
}

export type VerificationForm = ReturnType<typeof useVerificationForm>;

export function useVerificationForm(
  previousRequest: VerificationRequest | null
) {
  const currentUser = useCurrentUser();
  const form = useForm({
    resolver: zodResolver(verificationSchema),
    defaultValues:
      useSavedFormStore.getState().values ??
      getDefaultValues(currentUser, previousRequest),
  });
  const {
    draft,
    addAttachments,
    removeAttachment,
    replaceAttachment,
    discardDraft,
  } = useDraft("licence-document");
  const { submitWithUploads, progressByPath } = useAttachmentUpload();
  const picker = useAttachmentPicker();
  const hasDocument = draft.attachments.length > 0;

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => useSavedFormStore.setState({ values }),
      }),
    [form]
  );

  const submission = useMutation({
    mutationFn: (values: ValidVerificationValues) =>
      submitWithUploads(draft.attachments, ([documentKey = ""]) =>
        submitRequest(values, documentKey)
      ),
    async onSuccess() {
      await refreshVerification();
      useSavedFormStore.setState({ values: null });
      discardDraft();
    },
    onError: (error) => showFormError(form, error, { invalid_npi: "npi" }),
    meta: { hasInlineError: true },
  });

  return {
    form,
    documentField: {
      attachments: draft.attachments,
      picker,
      progressByPath,
      onAttach: addAttachments,
      onRemove: removeAttachment,
      onReplace: replaceAttachment,
      error:
        form.formState.isSubmitted && !hasDocument
          ? MISSING_DOCUMENT_MESSAGE
          : undefined,
    },
    isSubmitting: submission.isPending,
    submitForm: form.handleSubmit((values) => {
      if (hasDocument) {
        submission.mutate(values);
      } else {
        // The field cannot take focus, and may be scrolled out of view.
        showToast(MISSING_DOCUMENT_MESSAGE, "destructive");
      }
    }, showPickerError),
  };
}
