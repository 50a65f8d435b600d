import { Button } from "@/components/ui/button";
import { StepScreen } from "@/components/ui/step-screen";
import { ProfileFields } from "@/features/profile/profile-fields";
import { useProfileForm } from "@/features/profile/use-profile-form";

export function ProfileSetupScreen() {
  const profileForm = useProfileForm();
  return (
    <StepScreen
      footer={
        <Button
          isLoading={profileForm.isSaving}
          label="Finish"
          onPress={profileForm.submitForm}
          trailingIcon="arrow-right"
        />
      }
      overline="Step 2 of 2"
      title="Introduce yourself"
    >
      <ProfileFields profileForm={profileForm} />
    </StepScreen>
  );
}
