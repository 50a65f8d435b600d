import { View } from "react-native";
import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { ProgressBar } from "@/components/ui/progress-bar";
import { AttachmentImage } from "@/features/media/attachment-image";
import { RedactButton } from "@/features/media/redaction/redact-button";
import { useCurrentUser } from "@/lib/auth/current-user";
import type { ProfileForm } from "./use-profile-form";

export function ProfilePhotoField({
  profileForm,
}: {
  profileForm: ProfileForm;
}) {
  const { newPhoto, setNewPhoto, removePhoto, savedPhotoUrl, photoProgress } =
    profileForm;
  const currentUser = useCurrentUser();
  const { chooseAttachments, isPreparing } = profileForm.photoPicker;
  const hasPhoto = Boolean(newPhoto ?? savedPhotoUrl);

  async function choosePhoto() {
    const [photo] = await chooseAttachments({
      title: "Profile photo",
      allowsPdf: false,
      isAvatar: true,
    });
    if (photo) {
      setNewPhoto(photo);
    }
  }

  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-2">
        {newPhoto ? (
          <View className="h-[72px] w-[72px] overflow-hidden rounded-full">
            <AttachmentImage attachment={newPhoto} />
          </View>
        ) : (
          <Avatar
            size={72}
            user={{ ...currentUser, photoUrl: savedPhotoUrl }}
          />
        )}
        <Button
          icon="camera"
          isCompact
          isLoading={isPreparing}
          label={hasPhoto ? "Change photo" : "Add a photo"}
          onPress={choosePhoto}
          variant="secondary"
        />
        {newPhoto && photoProgress === undefined ? (
          <RedactButton
            attachment={newPhoto}
            name="your photo"
            onReplace={setNewPhoto}
          />
        ) : null}
        {hasPhoto ? (
          <Button
            accessibilityLabel="Remove photo"
            isCompact
            label="Remove"
            onPress={removePhoto}
            variant="link"
          />
        ) : null}
      </View>
      {photoProgress === undefined ? null : (
        <ProgressBar fraction={photoProgress} label="Uploading photo" />
      )}
    </View>
  );
}
