import { SaveFormat } from "expo-image-manipulator";
import type { View } from "react-native";
import { captureRef } from "react-native-view-shot";
import type { PickedFile } from "../attachment";
import { convertImage } from "../convert-image";
import type { Size } from "./box-geometry";

// A layout size in fractional points is rounded, by less than one point.
const MAX_ROUNDING_ERROR_PX = 4;

/** Encodes what view shows as one JPEG of photoSize. */
export async function flattenPhoto(
  view: View | null,
  { width, height }: Size
): Promise<PickedFile> {
  // The width and height options are not used: they are points on iOS, and pixels on Android.
  const dataUri = await captureRef(view, {
    format: "jpg",
    // Android may write a temporary file to external storage.
    result: "data-uri",
    // On iOS, the default method returns a blank image for a large view and reports success.
    useRenderInContext: true,
  });
  return convertImage(dataUri, SaveFormat.JPEG, (context, capture) => {
    if (
      Math.abs(capture.width - width) > MAX_ROUNDING_ERROR_PX ||
      Math.abs(capture.height - height) > MAX_ROUNDING_ERROR_PX
    ) {
      throw new Error(
        `the capture must be ${width}x${height} px, got ${capture.width}x${capture.height}`
      );
    }
    context.crop({
      originX: 0,
      originY: 0,
      width: Math.min(width, capture.width),
      height: Math.min(height, capture.height),
    });
  });
}
