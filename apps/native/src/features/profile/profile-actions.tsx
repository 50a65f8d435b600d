import { useNavigation } from "@react-navigation/native";
import { Button } from "@/components/ui/button";
import { ButtonRow } from "@/components/ui/button-row";
import { useOpenDirectChat } from "@/features/chat/use-open-direct-chat";
import { useIsOnline } from "@/lib/api/connectivity";
import { useCurrentUser } from "@/lib/auth/current-user";
import { type UserProfile, useFollowMutation } from "./profile-queries";

export function ProfileActions({ profile }: { profile: UserProfile }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const follow = useFollowMutation(profile.id);
  const { openDirectChat, isPending } = useOpenDirectChat();

  if (profile.id === useCurrentUser().id) {
    return (
      <Button
        icon="edit-3"
        label="Edit profile"
        onPress={() => navigation.navigate("EditProfile")}
        variant="secondary"
      />
    );
  }
  return (
    <ButtonRow>
      <Button
        isDisabled={!isOnline}
        label={profile.isFollowed ? "Unfollow" : "Follow"}
        onPress={() => follow.mutate(!profile.isFollowed)}
        variant={profile.isFollowed ? "soft" : "primary"}
      />
      <Button
        icon="message-circle"
        isLoading={isPending}
        label="Message"
        onPress={() => openDirectChat(profile.id)}
        variant="secondary"
      />
    </ButtonRow>
  );
}
