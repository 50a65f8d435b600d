import { ApiError } from "@sutura/api/api-error";
import { SaveFormat } from "expo-image-manipulator";
import {
  type ImagePickerAsset,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";
import { showErrorToast } from "@/components/ui/toast";
import type { PickedFile } from "./attachment";
import { convertImage } from "./convert-image";
import { explainDeniedPermission } from "./explain-denied-permission";
import { recoverPhoto } from "./recover-photo";

const MAX_PHOTO_SIDE_PX = 2048;
const MAX_AVATAR_SIDE_PX = 384;
const TRANSPARENT_MIME_TYPES = ["image/png", "image/webp", "image/gif"];

export interface ImagePickOptions {
  /** Crops to a square and compresses further. */
  isAvatar?: boolean;
  maxImageCount?: number;
}

function compressImage(
  asset: ImagePickerAsset,
  maxSidePx: number
): Promise<PickedFile> {
  // JPEG would turn transparent pixels black. WebP keeps them, and the server makes them white.
  const format = TRANSPARENT_MIME_TYPES.includes(asset.mimeType ?? "")
    ? SaveFormat.WEBP
    : SaveFormat.JPEG;
  // The decoded image is upright, whereas a picker can report the size before rotation.
  return convertImage(asset.uri, format, (context, { width, height }) => {
    if (Math.max(width, height) > maxSidePx) {
      context.resize(
        width > height ? { width: maxSidePx } : { height: maxSidePx }
      );
    }
  });
}

/**
 * The system's gallery picker needs no permission. A camera photo is not written to the gallery.
 * An unreadable image is reported and left out.
 */
export async function pickImages(
  source: "camera" | "gallery",
  { isAvatar = false, maxImageCount = 1 }: ImagePickOptions
): Promise<PickedFile[]> {
  if (source === "camera" && !(await requestCameraPermissionsAsync()).granted) {
    await explainDeniedPermission({
      icon: "camera",
      title: "Allow the camera",
      message:
        "Sutura needs the camera to take a photo. It isn’t saved to your gallery.",
    });
    return [];
  }
  const launchPicker =
    source === "camera" ? launchCameraAsync : launchImageLibraryAsync;
  const recoveredResult = source === "camera" ? await recoverPhoto() : null;
  const { assets } =
    recoveredResult ??
    (await launchPicker({
      mediaTypes: "images",
      allowsEditing: isAvatar,
      aspect: [1, 1],
      allowsMultipleSelection: maxImageCount > 1,
      selectionLimit: maxImageCount,
    }));

  const images: PickedFile[] = [];
  // One at a time: a decoded 48-megapixel photo takes 190 MB.
  for (const asset of assets?.slice(0, maxImageCount) ?? []) {
    try {
      images.push(
        await compressImage(
          asset,
          isAvatar ? MAX_AVATAR_SIDE_PX : MAX_PHOTO_SIDE_PX
        )
      );
    } catch {
      showErrorToast(
        new ApiError(
          "unreadable_image",
          `decoding an image with mimeType ${asset.mimeType} failed`
        )
      );
    }
  }
  return images;
}
