import type { ImageRef, SaveFormat } from "expo-image-manipulator";
import type { PickedFile } from "./attachment";

const COMPRESSION_QUALITY = 0.82;

/** Compresses an image into a temporary file. */
export async function saveImage(
  image: ImageRef,
  format: SaveFormat
): Promise<PickedFile> {
  const { uri, width, height } = await image.saveAsync({
    format,
    compress: COMPRESSION_QUALITY,
  });
  return { kind: "image", fileName: `Photo.${format}`, uri, width, height };
}
