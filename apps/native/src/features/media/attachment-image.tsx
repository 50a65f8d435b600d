import { Image } from "expo-image";
import { StyleSheet } from "react-native";
import { useServices } from "@/services/app-services";
import type { Attachment } from "./attachment";

/** Fills its parent with a photo that has not been uploaded yet. */
export function AttachmentImage({ attachment }: { attachment: Attachment }) {
  const uri = useServices().files.getFileUri(attachment.path);
  return (
    <Image
      accessibilityLabel="Attached photo"
      accessible
      cachePolicy="memory"
      source={{ uri }}
      style={StyleSheet.absoluteFill}
    />
  );
}
