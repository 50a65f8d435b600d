import {
  ImageManipulator,
  type ImageManipulatorContext,
  type ImageRef,
  type SaveFormat,
} from "expo-image-manipulator";
import type { PickedFile } from "./attachment";

const COMPRESSION_QUALITY = 0.82;

/** Decodes an image, applies what transform schedules on the context, and compresses it into a temporary file. */
export async function convertImage(
  sourceUri: string,
  format: SaveFormat,
  transform: (context: ImageManipulatorContext, source: ImageRef) => void
): Promise<PickedFile> {
  const context = ImageManipulator.manipulate(sourceUri);
  let source: ImageRef | undefined;
  let result: ImageRef | undefined;
  try {
    source = await context.renderAsync();
    transform(context, source);
    result = await context.renderAsync();
    const { uri, width, height } = await result.saveAsync({
      format,
      compress: COMPRESSION_QUALITY,
    });
    return { kind: "image", fileName: `Photo.${format}`, uri, width, height };
  } finally {
    // Each would otherwise hold a native bitmap until garbage collection.
    result?.release();
    source?.release();
    context.release();
  }
}
