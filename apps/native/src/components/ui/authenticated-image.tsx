import { buildAuthHeaders } from "@sutura/api/authorizer";
import type { Schemas } from "@sutura/api/types";
import { Image, type ImageProps } from "expo-image";
import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useIsOnline } from "@/lib/api/connectivity";
import { queryClient } from "@/lib/api/query-client";
import { useAuthStore } from "@/lib/auth/auth-store";
import { CURRENT_USER_QUERY } from "@/lib/auth/current-user";
import { API_ORIGIN } from "@/lib/env";
import { FADE_DURATION_MS } from "./fade-in-view";
import { LARGE_FONT_SCALE } from "./font-scale";
import { Icon } from "./icon";
import { Text } from "./text";

/** Lies under the image, which covers it once it has loaded. */
function ImagePlaceholder({ hasFailed }: { hasFailed: boolean }) {
  const isOnline = useIsOnline();
  return (
    <View
      aria-hidden={!hasFailed}
      className="absolute inset-0 items-center justify-center gap-1 px-2"
    >
      <Icon color="muted-foreground" name="image" size={28} />
      {hasFailed || !isOnline ? (
        <Text
          className="text-center"
          color="muted-foreground"
          maxFontSizeMultiplier={LARGE_FONT_SCALE}
          numberOfLines={2}
          variant="caption"
        >
          {isOnline ? "This photo didn’t load" : "Loads when you reconnect"}
        </Text>
      ) : null}
    </View>
  );
}

interface AuthenticatedImageProps {
  blurRadius?: number;
  /** The disk cache is not encrypted. Allow it only for images that every member can see. */
  canCacheOnDisk?: boolean;
  contentFit?: ImageProps["contentFit"];
  /** False leaves the parent visible while the image is loading or has failed. */
  hasPlaceholder?: boolean;
  /** A photoUrl, a logoUrl, or the result of getMediaUrl. */
  url: string;
  variant?: Schemas["MediaVariant"];
}

/** Fills its parent, which carries the accessibility label. A failed load is repeated with a new token or connection. */
export function AuthenticatedImage({
  url,
  variant = "thumbnail",
  contentFit = "cover",
  canCacheOnDisk = false,
  blurRadius,
  hasPlaceholder = true,
}: AuthenticatedImageProps) {
  const accessToken = useAuthStore((state) => state.session?.accessToken);
  const uri = `${API_ORIGIN}${url}?variant=${variant}`;
  const source = useMemo(
    () => ({ uri, cacheKey: uri, headers: buildAuthHeaders(accessToken) }),
    [uri, accessToken]
  );
  const isOnline = useIsOnline();
  const attemptKey = [uri, accessToken, isOnline].join();
  const [failedAttemptKey, setFailedAttemptKey] = useState<string>();

  function handleError() {
    setFailedAttemptKey(attemptKey);
    // The image loader does not report a status. An API request refreshes the token if it has expired.
    queryClient.prefetchQuery(CURRENT_USER_QUERY);
  }

  const hasFailed = failedAttemptKey === attemptKey;

  return (
    <>
      {hasPlaceholder ? <ImagePlaceholder hasFailed={hasFailed} /> : null}
      {hasFailed ? null : (
        <Image
          accessibilityLabel=""
          allowDownscaling={variant === "thumbnail"}
          blurRadius={blurRadius}
          cachePolicy={canCacheOnDisk ? "memory-disk" : "memory"}
          contentFit={contentFit}
          onError={handleError}
          recyclingKey={uri}
          source={source}
          style={StyleSheet.absoluteFill}
          transition={FADE_DURATION_MS}
        />
      )}
    </>
  );
}
