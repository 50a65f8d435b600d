import type { Schemas } from "@sutura/api/types";
import { getInitials } from "@sutura/domain/text";
import { getIdentityTone, TONES } from "@sutura/theme/tones";
import { View } from "react-native";
import { AuthenticatedImage } from "./authenticated-image";
import { IconTile } from "./icon-tile";
import { Text } from "./text";
import { ToneView } from "./tone-view";

interface AvatarProps {
  size?: number;
  /** Null for a former member. */
  user: Pick<Schemas["UserSummary"], "id" | "displayName" | "photoUrl"> | null;
}

export function Avatar({ user, size = 44 }: AvatarProps) {
  if (!user?.displayName) {
    return <IconTile icon="user" isRound size={size} tone="muted" />;
  }
  const tone = getIdentityTone(user.id);
  return (
    <ToneView
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full"
      style={{ width: size, height: size }}
      tone={tone}
    >
      <Text
        allowFontScaling={false}
        color={TONES[tone].content}
        style={{ fontSize: size * 0.32, lineHeight: size * 0.48 }}
        variant="label"
      >
        {getInitials(user.displayName)}
      </Text>
      {user.photoUrl ? (
        <AuthenticatedImage
          canCacheOnDisk
          hasPlaceholder={false}
          url={user.photoUrl}
        />
      ) : null}
    </ToneView>
  );
}

interface OrganizationLogoProps {
  logoUrl: string | null;
  size?: number;
}

export function OrganizationLogo({
  logoUrl,
  size = 44,
}: OrganizationLogoProps) {
  return (
    <View aria-hidden className="overflow-hidden rounded-tile">
      <IconTile icon="award" size={size} tone="info" />
      {logoUrl ? (
        <AuthenticatedImage
          canCacheOnDisk
          hasPlaceholder={false}
          url={logoUrl}
        />
      ) : null}
    </View>
  );
}
