import { Button } from "@/components/ui/button";
import { OfflineNotice } from "@/components/ui/notice";
import { ScrollScreen } from "@/components/ui/scroll-screen";
import { useIsOnline } from "@/lib/api/connectivity";
import { useDiscardGuard } from "@/navigation/use-discard-guard";
import { ProfileFields } from "./profile-fields";
import { useProfileForm } from "./use-profile-form";

export function EditProfileScreen() {
  const isOnline = useIsOnline();
  const profileForm = useProfileForm((): void => leaveScreen());
  const { leaveScreen } = useDiscardGuard(profileForm.hasChanges);

  return (
    <ScrollScreen
      footer={
        <Button
          isDisabled={!isOnline || profileForm.photoPicker.isPreparing}
          isLoading={profileForm.isSaving}
          label="Save"
          onPress={profileForm.submitForm}
        />
      }
      title="Edit profile"
    >
      <OfflineNotice consequence="Reconnect to save." />
      <ProfileFields profileForm={profileForm} />
    </ScrollScreen>
  );
}
