import { Image, type ImageProps } from "expo-image";
import type { Ref } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";
import { useServices } from "@/services/app-services";
import { alignBox, type Box, type Size } from "./box-geometry";

// These become the photo's pixels, so they do not follow the theme.
const BOX_COLOR = "black";
const TRANSPARENCY_COLOR = "white";

/** A kept photo, with its size in pixels. */
export type Photo = Size & { path: string };

export function getBoxFrame(box: Box, photo: Photo, scale: number): ViewStyle {
  const { x, y, width, height } = alignBox(box, photo);
  return {
    position: "absolute",
    left: x * scale,
    top: y * scale,
    width: width * scale,
    height: height * scale,
  };
}

interface RedactedPhotoProps extends Pick<ImageProps, "onDisplay" | "onError"> {
  boxes: Box[];
  photo: Photo;
  ref?: Ref<View>;
  /** Layout points per pixel of the photo. */
  scale: number;
}

/** Draws both the editor's view and the saved image, so that they cover the same pixels. */
export function RedactedPhoto({
  photo,
  boxes,
  scale,
  ref,
  ...imageProps
}: RedactedPhotoProps) {
  const uri = useServices().files.getFileUri(photo.path);
  return (
    <View
      aria-hidden
      collapsable={false}
      pointerEvents="none"
      ref={ref}
      style={{
        width: photo.width * scale,
        height: photo.height * scale,
        backgroundColor: TRANSPARENCY_COLOR,
      }}
    >
      <Image
        accessibilityLabel=""
        allowDownscaling={false}
        cachePolicy="none"
        contentFit="fill"
        source={{ uri }}
        style={StyleSheet.absoluteFill}
        {...imageProps}
      />
      {boxes.map((box, index) => (
        <View
          // biome-ignore lint/suspicious/noArrayIndexKey: a box has no state, and no identity but its index
          key={index}
          style={[
            getBoxFrame(box, photo, scale),
            { backgroundColor: BOX_COLOR },
          ]}
        />
      ))}
    </View>
  );
}
