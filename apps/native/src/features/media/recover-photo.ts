import {
  getPendingResultAsync,
  type ImagePickerSuccessResult,
} from "expo-image-picker";
import { Platform } from "react-native";
import { confirmAction } from "@/components/ui/dialog";

/** Android can end the app while the camera is open. This offers the interrupted photo, once. */
export async function recoverPhoto(): Promise<ImagePickerSuccessResult | null> {
  if (Platform.OS !== "android") {
    return null;
  }
  // This rejects when the picker's cache has been deleted since, as at a sign-out.
  const result = await getPendingResultAsync().catch(() => null);
  if (!result || "code" in result || result.canceled) {
    return null;
  }
  const isConfirmed = await confirmAction({
    icon: "camera",
    title: "Use your last photo?",
    message: "Your phone closed Sutura before that photo was attached.",
    confirmLabel: "Use that photo",
    cancelLabel: "Take a new one",
  });
  return isConfirmed ? result : null;
}
