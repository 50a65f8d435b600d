import { useNavigation } from "@react-navigation/native";
import type { Schemas } from "@sutura/api/types";
import { getMediaUrl } from "@sutura/domain/media";
import { useState } from "react";
import { View } from "react-native";
import { AuthenticatedImage } from "@/components/ui/authenticated-image";
import { PressableScale } from "@/components/ui/pressable-scale";
import { Tag } from "@/components/ui/tag";
import { RemotePdfRow } from "./pdf-row";

const MIN_ASPECT_RATIO = 0.8;
const MAX_ASPECT_RATIO = 2;
const GRID_ASPECT_RATIO = 1.2;
const BLUR_RADIUS = 60;

/** A photo keeps its own shape, within bounds. */
export function getPhotoAspectRatio({
  width,
  height,
}: Pick<Schemas["MediaRef"], "width" | "height">): number {
  return Math.min(
    MAX_ASPECT_RATIO,
    Math.max(MIN_ASPECT_RATIO, (width ?? 1) / (height ?? 1))
  );
}

/** Several photos form two columns, and an odd last one spans both. */
function getGridAspectRatio(index: number, imageCount: number): number {
  return index === imageCount - 1 && imageCount % 2 === 1
    ? MAX_ASPECT_RATIO
    : GRID_ASPECT_RATIO;
}

interface MediaGalleryProps {
  canCacheOnDisk?: boolean;
  /** The first tap reveals all the photos, until the gallery unmounts. */
  isInitiallyBlurred?: boolean;
  media: Schemas["MediaRef"][];
}

/** A record's files: photos open in the image viewer, and PDFs in the system's viewer. */
export function MediaGallery({
  media,
  canCacheOnDisk,
  isInitiallyBlurred = false,
}: MediaGalleryProps) {
  const navigation = useNavigation();
  const [isBlurred, setIsBlurred] = useState(isInitiallyBlurred);
  const images = media.filter(({ kind }) => kind === "image");
  const mediaKeys = images.map(({ key }) => key);

  return (
    <>
      {images.length > 0 ? (
        <View className="flex-row flex-wrap gap-1 overflow-hidden rounded-tile">
          {images.map((image, index) => (
            <PressableScale
              aria-label={`${isBlurred ? "Reveal" : "Open"} photo ${index + 1} of ${images.length}`}
              containerClassName="grow basis-2/5"
              key={image.key}
              onPress={() =>
                isBlurred
                  ? setIsBlurred(false)
                  : navigation.navigate("ImageViewer", {
                      mediaKeys,
                      initialIndex: index,
                    })
              }
            >
              <View
                className="w-full items-center justify-center overflow-hidden bg-muted"
                style={{
                  aspectRatio:
                    images.length === 1
                      ? getPhotoAspectRatio(image)
                      : getGridAspectRatio(index, images.length),
                }}
              >
                <AuthenticatedImage
                  blurRadius={isBlurred ? BLUR_RADIUS : 0}
                  canCacheOnDisk={canCacheOnDisk}
                  hasPlaceholder={!isBlurred}
                  url={getMediaUrl(image.key)}
                />
                {isBlurred ? <Tag icon="eye" label="Tap to view" /> : null}
              </View>
            </PressableScale>
          ))}
        </View>
      ) : null}
      {media
        .filter(({ kind }) => kind === "pdf")
        .map((pdf) => (
          <RemotePdfRow key={pdf.key} media={pdf} />
        ))}
    </>
  );
}
