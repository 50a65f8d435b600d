import { buildAuthHeaders } from "@sutura/api/authorizer";
import type { Schemas } from "@sutura/api/types";
import { Image, type ImageProps } from "expo-image";
import { type ReactNode, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useIsOnline } from "@/lib/api/connectivity";
import { queryClient } from "@/lib/api/query-client";
import { useAuthStore } from "@/lib/auth/auth-store";
import { CURRENT_USER_QUERY } from "@/lib/auth/current-user";
import { API_ORIGIN } from "@/lib/env";
import { FADE_DURATION_MS } from "./fade-in-view";
import { Icon } from "./icon";

interface AuthenticatedImageProps {
  blurRadius?: number;
  /** The disk cache is not encrypted. Allow it only for images that every member can see. */
  canCacheOnDisk?: boolean;
  contentFit?: ImageProps["contentFit"];
  /** Shown when the image cannot be loaded. */
  fallback?: ReactNode;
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
  fallback = <Icon color="muted-foreground" name="image" size={28} />,
}: AuthenticatedImageProps) {
  const accessToken = useAuthStore((state) => state.session?.accessToken);
  const uri = `${API_ORIGIN}${url}?variant=${variant}`;
  const source = useMemo(
    () => ({ uri, cacheKey: uri, headers: buildAuthHeaders(accessToken) }),
    [uri, accessToken]
  );
  const attemptKey = [uri, accessToken, useIsOnline()].join();
  const [failedAttemptKey, setFailedAttemptKey] = useState<string>();

  function handleError() {
    setFailedAttemptKey(attemptKey);
    // The image loader does not report a status. An API request refreshes the token if it has expired.
    queryClient.prefetchQuery(CURRENT_USER_QUERY);
  }

  if (failedAttemptKey === attemptKey) {
    return (
      <View className="absolute inset-0 items-center justify-center">
        {fallback}
      </View>
    );
  }
  return (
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
  );
}
