import { ApiError } from "@sutura/api/api-error";
import { getDocumentAsync } from "expo-document-picker";
import type { PickedFile } from "./attachment";

const PDF_MIME_TYPE = "application/pdf";

export async function pickPdf(): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({
    type: PDF_MIME_TYPE,
    base64: false,
  });
  return (assets ?? []).map(({ uri, name, mimeType }) => {
    // Some Android file managers ignore the type filter.
    if (mimeType !== PDF_MIME_TYPE) {
      throw new ApiError(
        "unsupported_media_type",
        `mimeType must be ${PDF_MIME_TYPE}, got ${mimeType}`
      );
    }
    return { kind: "pdf", fileName: name, uri, width: null, height: null };
  });
}
