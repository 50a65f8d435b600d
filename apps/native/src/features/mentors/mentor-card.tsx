import type { Schemas } from "@sutura/api/types";
import { formatTime } from "@sutura/domain/time";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Tag } from "@/components/ui/tag";
import { Text } from "@/components/ui/text";
import { UserRow } from "@/components/ui/user-row";
import { useOpenDirectChat } from "@/features/chat/use-open-direct-chat";
import { ProfileFact } from "@/features/profile/profile-header";
import { useIsOnline } from "@/lib/api/connectivity";
import { useCurrentUser } from "@/lib/auth/current-user";
import { useCurrentTime } from "@/lib/hooks/use-current-time";
import { buildIntroduction } from "./introduction";

interface MentorCardProps {
  mentor: Schemas["UserDetails"];
}

function AskButton({ mentor }: MentorCardProps) {
  const currentUser = useCurrentUser();
  const isOnline = useIsOnline();
  const { openDirectChat, isPending } = useOpenDirectChat();
  return (
    <Button
      accessibilityLabel={`Ask for mentoring from ${mentor.displayName}`}
      className="mt-1"
      icon="message-circle"
      isCompact
      isDisabled={!isOnline}
      isLoading={isPending}
      label="Ask for mentoring"
      onPress={() =>
        openDirectChat(mentor.id, buildIntroduction(currentUser, mentor))
      }
      variant="soft"
    />
  );
}

export function MentorCard({ mentor }: MentorCardProps) {
  const localTime = formatTime(useCurrentTime(), mentor.timezone);
  return (
    <Card className="gap-2 px-4 pt-2 pb-4" role="article">
      <View className="-mb-1">
        <UserRow user={mentor} />
      </View>
      {mentor.specialty ? (
        <View className="flex-row">
          <Tag label={mentor.specialty} tone="accent" />
        </View>
      ) : null}
      {mentor.bio ? (
        <Text numberOfLines={3} variant="caption">
          {mentor.bio}
        </Text>
      ) : null}
      <View className="flex-row flex-wrap gap-x-3 gap-y-1">
        <ProfileFact icon="map-pin" text={mentor.countryName} />
        <ProfileFact icon="clock" text={`${localTime} local`} />
        <ProfileFact icon="globe" text={mentor.languageNames.join(", ")} />
      </View>
      <AskButton key={mentor.id} mentor={mentor} />
    </Card>
  );
}
