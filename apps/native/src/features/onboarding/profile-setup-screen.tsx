import { Button } from "@/components/ui/button";
import { StepScreen } from "@/components/ui/step-screen";
import { ProfileFields } from "@/features/profile/profile-fields";
import { useProfileForm } from "@/features/profile/use-profile-form";
import { useCurrentUser } from "@/lib/auth/current-user";
import { useDiscardGuard } from "@/navigation/use-discard-guard";
import { formatStepNumber } from "./onboarding-steps";

export function ProfileSetupScreen() {
  const { role } = useCurrentUser();
  const profileForm = useProfileForm();
  useDiscardGuard(profileForm.hasChanges);

  return (
    <StepScreen
      footer={
        <Button
          isDisabled={profileForm.photoPicker.isPreparing}
          isLoading={profileForm.isSaving}
          label="Finish"
          onPress={profileForm.submitForm}
          trailingIcon="arrow-right"
        />
      }
      overline={formatStepNumber("ProfileSetup", role)}
      title="Introduce yourself"
    >
      <ProfileFields profileForm={profileForm} />
    </StepScreen>
  );
}
