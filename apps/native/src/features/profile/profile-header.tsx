import { useNavigation } from "@react-navigation/native";
import { formatNumber } from "@sutura/domain/text";
import { formatTime } from "@sutura/domain/time";
import { View } from "react-native";
import { Card } from "@/components/ui/card";
import { Icon, type IconName } from "@/components/ui/icon";
import { ListHeading } from "@/components/ui/list-heading";
import { PressableScale } from "@/components/ui/pressable-scale";
import { Tag } from "@/components/ui/tag";
import { getTitleVariant, Text } from "@/components/ui/text";
import { useCurrentTime } from "@/lib/hooks/use-current-time";
import { ProfileActions } from "./profile-actions";
import type { UserProfile } from "./profile-queries";

export function ProfileFact({
  icon,
  text,
}: {
  icon: IconName;
  text: string | null;
}) {
  return text ? (
    <View className="max-w-full flex-row items-center gap-1.5">
      <Icon color="muted-foreground" name={icon} size={15} />
      <Text className="shrink" color="muted-foreground" variant="caption">
        {text}
      </Text>
    </View>
  ) : null;
}

function FollowCount({
  count,
  label,
  onPress,
}: {
  count: number;
  label: string;
  onPress: () => void;
}) {
  return (
    <PressableScale
      className="min-h-11 flex-row items-center gap-1.5 py-1.5"
      onPress={onPress}
    >
      <Text variant="bodyStrong">{formatNumber(count)}</Text>
      <Text color="muted-foreground" variant="caption">
        {label}
      </Text>
    </PressableScale>
  );
}

export function ProfileHeader({ profile }: { profile: UserProfile }) {
  const navigation = useNavigation();
  const localTime = formatTime(useCurrentTime(), profile.timezone);
  const routeParams = { userId: profile.id };

  return (
    <View className="gap-2">
      <View>
        <Text
          className="text-left"
          variant={getTitleVariant(profile.displayName)}
        >
          {profile.displayName}
        </Text>
        {profile.headline ? (
          <Text className="text-left">{profile.headline}</Text>
        ) : null}
      </View>
      <View className="flex-row flex-wrap gap-1.5">
        {profile.isVerified ? (
          <Tag icon="check-circle" label="Verified provider" />
        ) : (
          <Tag
            label={
              profile.role === "provider"
                ? "Provider, not verified"
                : "Supporter"
            }
            tone="info"
          />
        )}
        {profile.isVerified && profile.isOpenToMentoring ? (
          <Tag label="Open to mentoring" tone="accent" />
        ) : null}
      </View>
      <View className="mt-1 flex-row flex-wrap gap-x-3 gap-y-1">
        <ProfileFact icon="map-pin" text={profile.countryName} />
        <ProfileFact icon="clock" text={`${localTime} local`} />
        <ProfileFact icon="scissors" text={profile.specialty} />
        <ProfileFact icon="globe" text={profile.languageNames.join(", ")} />
      </View>
      <View className="-my-1.5 flex-row flex-wrap gap-x-5">
        <FollowCount
          count={profile.followerCount}
          label={profile.followerCount === 1 ? "follower" : "followers"}
          onPress={() => navigation.navigate("Followers", routeParams)}
        />
        <FollowCount
          count={profile.followingCount}
          label="following"
          onPress={() => navigation.navigate("Following", routeParams)}
        />
      </View>
      <ProfileActions profile={profile} />
      {profile.bio ? (
        <Card className="mt-1 gap-1 p-4">
          <ListHeading>About</ListHeading>
          <Text>{profile.bio}</Text>
        </Card>
      ) : null}
      <Text className="mt-1" variant="section">
        Posts
      </Text>
    </View>
  );
}
