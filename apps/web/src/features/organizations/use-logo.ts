import { ApiError, hasErrorCode } from "@sutura/api/api-error";
import { getErrorMessage } from "@sutura/domain/error-messages";
import { getMediaUrl } from "@sutura/domain/media";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { uploadMedia } from "@/lib/api/files";

async function uploadImage(file: File): Promise<string> {
  const { key, kind } = await uploadMedia(file);
  if (kind !== "image") {
    throw new ApiError(
      "unsupported_media_type",
      `kind must be image, got ${kind}`
    );
  }
  return key;
}

function getUploadErrorMessage(error: Error): string {
  return hasErrorCode(error, "unsupported_media_type")
    ? "Choose a PNG, JPEG or WebP image."
    : getErrorMessage(error);
}

export type LogoState = ReturnType<typeof useLogo>;

export function useLogo(savedUrl: string | null) {
  // The request's logoKey: undefined keeps the saved logo, and null removes it.
  const [key, setKey] = useState<string | null>();
  const upload = useMutation({
    mutationFn: uploadImage,
    onSuccess: (uploadedKey) => setKey(uploadedKey),
    meta: { hasInlineError: true },
  });

  return {
    key,
    url: key === undefined ? savedUrl : key && getMediaUrl(key),
    isUploading: upload.isPending,
    errorMessage: upload.error
      ? getUploadErrorMessage(upload.error)
      : undefined,
    uploadFile: upload.mutate,
    removeImage: () => setKey(null),
  };
}
