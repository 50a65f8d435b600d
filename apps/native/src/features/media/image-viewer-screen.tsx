import type { StaticScreenProps } from "@react-navigation/native";
import { getMediaUrl } from "@sutura/domain/media";
import { useState } from "react";
import { View } from "react-native";
import { AuthenticatedImage } from "@/components/ui/authenticated-image";
import { IconButton } from "@/components/ui/icon-button";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { TopBar } from "@/components/ui/top-bar";
import { ThemeScope } from "@/lib/theme/theme-scope";
import { useBottomClearance } from "@/navigation/use-bottom-clearance";
import { ZoomableView } from "./zoomable-view";

export function ImageViewerScreen({
  route,
}: StaticScreenProps<{ mediaKeys: string[]; initialIndex: number }>) {
  const { mediaKeys, initialIndex } = route.params;
  const paddingBottom = useBottomClearance();
  const [index, setIndex] = useState(initialIndex);
  const url = getMediaUrl(mediaKeys[index] ?? "");
  const hasSeveralImages = mediaKeys.length > 1;
  const title = hasSeveralImages
    ? `Photo ${index + 1} of ${mediaKeys.length}`
    : "Photo";

  function moveIndex(step: number) {
    setIndex((index + step + mediaKeys.length) % mediaKeys.length);
  }

  return (
    <ThemeScope scheme="dark">
      <Screen>
        <TopBar title={title} />
        <ZoomableView key={url} onSwipe={moveIndex}>
          <View accessible aria-label={title} className="flex-1" role="img">
            {/* The cached thumbnail shows until the original has loaded over it. */}
            <AuthenticatedImage contentFit="contain" url={url} />
            <AuthenticatedImage
              contentFit="contain"
              hasPlaceholder={false}
              url={url}
              variant="original"
            />
          </View>
        </ZoomableView>
        <View
          className="flex-row items-center gap-3 px-4 pt-3"
          style={{ paddingBottom }}
        >
          {hasSeveralImages ? (
            <IconButton
              icon="arrow-left"
              label="Previous photo"
              onPress={() => moveIndex(-1)}
            />
          ) : null}
          <Text
            className="flex-1 text-center"
            color="muted-foreground"
            variant="caption"
          >
            Pinch or double-tap to zoom
          </Text>
          {hasSeveralImages ? (
            <IconButton
              icon="arrow-right"
              label="Next photo"
              onPress={() => moveIndex(1)}
            />
          ) : null}
        </View>
      </Screen>
    </ThemeScope>
  );
}
