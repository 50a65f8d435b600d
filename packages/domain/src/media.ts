import { ApiError } from "@sutura/api/api-error";
import { API_PATH_PREFIX } from "@sutura/api/client";
import type { Schemas } from "@sutura/api/types";

const BYTES_PER_KB = 1024;
const BYTES_PER_MB = 1024 * BYTES_PER_KB;
export const MAX_SIZE_BYTES: Record<Schemas["MediaKind"], number> = {
  image: 10 * BYTES_PER_MB,
  pdf: 20 * BYTES_PER_MB,
};

/** Returns the download URL relative to the server's origin, in the form of a user's photoUrl. */
export function getMediaUrl(key: string): string {
  return `${API_PATH_PREFIX}/media/${key}`;
}

/** Throws the error that the server would answer with, before any byte is sent. */
export function validateFileSize(
  kind: Schemas["MediaKind"],
  sizeBytes: number
): void {
  if (sizeBytes > MAX_SIZE_BYTES[kind]) {
    throw new ApiError(
      `${kind}_too_large`,
      `sizeBytes must be at most ${MAX_SIZE_BYTES[kind]}, got ${sizeBytes}`
    );
  }
}

export function formatFileSize(sizeBytes: number): string {
  return sizeBytes < BYTES_PER_MB
    ? `${Math.ceil(sizeBytes / BYTES_PER_KB)} KB`
    : `${(sizeBytes / BYTES_PER_MB).toFixed(1)} MB`;
}
