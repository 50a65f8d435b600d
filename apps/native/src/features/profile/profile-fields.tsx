import { Controller } from "react-hook-form";
import { Card } from "@/components/ui/card";
import { SwitchRow } from "@/components/ui/switch-row";
import { FormTextField } from "@/components/ui/text-field";
import { ReferenceField } from "@/features/reference/reference-field";
import { useCurrentUser } from "@/lib/auth/current-user";
import { LanguagesField } from "./languages-field";
import { ProfilePhotoField } from "./profile-photo-field";
import { PROFILE_LIMITS, type ProfileForm } from "./use-profile-form";

export function ProfileFields({ profileForm }: { profileForm: ProfileForm }) {
  const { control, setFocus } = profileForm.form;
  const { isVerified } = useCurrentUser();
  return (
    <>
      <ProfilePhotoField profileForm={profileForm} />
      <FormTextField
        autoCapitalize="words"
        autoComplete="name"
        characterLimit={PROFILE_LIMITS.displayName.maxLength}
        control={control}
        enterKeyHint="next"
        label="Name"
        name="displayName"
        onSubmitEditing={() => setFocus("headline")}
      />
      <FormTextField
        characterLimit={PROFILE_LIMITS.headline.maxLength}
        control={control}
        enterKeyHint="done"
        label="Headline (optional)"
        name="headline"
        placeholder="What you do"
      />
      <ReferenceField
        control={control}
        isOptional
        label="Specialty"
        listName="specialties"
        name="specialty"
      />
      {isVerified ? (
        <Card className="px-4">
          <Controller
            control={control}
            name="isOpenToMentoring"
            render={({ field }) => (
              <SwitchRow
                description="Appear in Find a mentor."
                isOn={field.value}
                label="Open to mentoring"
                onChange={field.onChange}
              />
            )}
          />
        </Card>
      ) : null}
      <LanguagesField control={control} />
      <ReferenceField
        control={control}
        label="Country"
        listName="countries"
        name="country"
      />
      <ReferenceField
        control={control}
        hint="Sutura shows every time in this zone."
        label="Time zone"
        listName="timezones"
        name="timezone"
      />
      <FormTextField
        characterLimit={PROFILE_LIMITS.bio.maxLength}
        control={control}
        label="About you (optional)"
        multiline
        name="bio"
        placeholder="Where you work, and what you’d like to learn or teach"
      />
    </>
  );
}
