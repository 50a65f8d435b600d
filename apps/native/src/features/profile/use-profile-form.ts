import { zodResolver } from "@hookform/resolvers/zod";
import { FIELD_LIMITS } from "@sutura/api/limits.gen";
import { buildTextSchema } from "@sutura/domain/text";
import { getCurrentZoneName } from "@sutura/domain/time";
import { useMutation } from "@tanstack/react-query";
import { getCalendars, getLocales } from "expo-localization";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { useAttachmentPicker } from "@/features/media/use-attachment-picker";
import { useAttachmentUpload } from "@/features/media/use-attachment-upload";
import { useTemporaryAttachment } from "@/features/media/use-temporary-attachment";
import { queryClient } from "@/lib/api/query-client";
import {
  type CurrentUser,
  updateCurrentUser,
  useCurrentUser,
} from "@/lib/auth/current-user";
import { showFormError } from "@/lib/forms/show-form-error";

export const PROFILE_LIMITS = FIELD_LIMITS.UserUpdateRequest;

const profileSchema = z.object({
  displayName: buildTextSchema(PROFILE_LIMITS.displayName, "Enter your name."),
  headline: buildTextSchema(PROFILE_LIMITS.headline),
  specialty: z.string(),
  bio: buildTextSchema(PROFILE_LIMITS.bio),
  country: z.string().min(1, "Choose your country."),
  timezone: z.string(),
  languages: z
    .array(z.string())
    .max(
      PROFILE_LIMITS.languages.maxItems,
      `Choose up to ${PROFILE_LIMITS.languages.maxItems} languages.`
    ),
  isOpenToMentoring: z.boolean(),
});

type ProfileValues = z.infer<typeof profileSchema>;

function getDefaultValues({
  displayName,
  headline,
  specialty,
  bio,
  country,
  timezone,
  languages,
  isVerified,
  isOpenToMentoring,
}: CurrentUser): ProfileValues {
  const isNewProfile = displayName === "";
  return {
    displayName,
    headline,
    specialty,
    bio,
    country: country ?? getLocales()[0].regionCode ?? "",
    timezone: getCurrentZoneName(
      (isNewProfile && getCalendars()[0].timeZone) || timezone
    ),
    languages,
    isOpenToMentoring: isVerified && isOpenToMentoring,
  };
}

export type ProfileForm = ReturnType<typeof useProfileForm>;

/** The state of Profile setup and Edit profile. */
export function useProfileForm(onSaved?: () => void) {
  const currentUser = useCurrentUser();
  const form = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: getDefaultValues(currentUser),
  });
  const [newPhoto, setNewPhoto] = useTemporaryAttachment();
  const photoPicker = useAttachmentPicker();
  const [isPhotoRemoved, setIsPhotoRemoved] = useState(false);
  const { submitWithUploads, progressByPath } = useAttachmentUpload();

  const save = useMutation({
    mutationFn: (values: ProfileValues) =>
      submitWithUploads(newPhoto ? [newPhoto] : [], ([newPhotoKey]) =>
        updateCurrentUser({
          ...values,
          photoKey: newPhotoKey ?? (isPhotoRemoved ? null : undefined),
        })
      ),
    onSuccess() {
      // The name and photo appear in most lists.
      queryClient.invalidateQueries();
      onSaved?.();
    },
    onError: (error) => showFormError(form, error),
    meta: { hasInlineError: true },
  });

  function removePhoto() {
    setNewPhoto(null);
    setIsPhotoRemoved(true);
  }

  return {
    form,
    photoPicker,
    newPhoto,
    setNewPhoto,
    removePhoto,
    savedPhotoUrl: isPhotoRemoved ? null : currentUser.photoUrl,
    photoProgress: newPhoto ? progressByPath[newPhoto.path] : undefined,
    hasChanges: form.formState.isDirty || newPhoto !== null || isPhotoRemoved,
    isSaving: save.isPending,
    submitForm: form.handleSubmit((values) => save.mutate(values)),
  };
}
