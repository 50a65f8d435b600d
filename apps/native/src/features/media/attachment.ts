import { ApiError, parseErrorResponse } from "@sutura/api/api-error";
import { buildAuthHeaders } from "@sutura/api/authorizer";
import { API_PATH_PREFIX } from "@sutura/api/client";
import type { Schemas } from "@sutura/api/types";
import { validateFileSize } from "@sutura/domain/media";
import { randomUUID } from "expo-crypto";
import { authorize } from "@/lib/api/client";
import { probeServer } from "@/lib/api/connectivity";
import { API_ORIGIN } from "@/lib/env";
import { sanitizeFileName } from "@/lib/sanitize-file-name";
import type { FileService } from "@/services/file-service";

const CREATED_STATUS = 201;

type FileDescription = Pick<
  Schemas["MediaRef"],
  "kind" | "fileName" | "width" | "height"
>;

/** A picker's result, still in a temporary directory. */
export type PickedFile = FileDescription & { uri: string };

/** A file on the device that waits to be uploaded. It survives JSON, so drafts and outboxes can store it. */
export type Attachment = FileDescription & { path: string; sizeBytes: number };

export function deleteAttachment(
  files: FileService,
  { path }: Pick<Attachment, "path">
): void {
  files.deleteDirectory(path.slice(0, path.lastIndexOf("/")));
}

/** Moves a picked file into the user's directory. Each has a directory of its own, since it is uploaded by name. */
export async function keepAttachment(
  files: FileService,
  userId: string,
  { uri, ...description }: PickedFile
): Promise<Attachment> {
  const path = `${userId}/${randomUUID()}/${sanitizeFileName(description.fileName)}`;
  try {
    const sizeBytes = await files.keepFile(uri, path);
    validateFileSize(description.kind, sizeBytes);
    return { ...description, path, sizeBytes };
  } catch (error) {
    deleteAttachment(files, { path });
    throw error;
  }
}

export function uploadAttachment(
  files: FileService,
  { path }: Attachment,
  onProgress: (fraction: number) => void
): Promise<Schemas["MediaRef"]> {
  return authorize(async (accessToken) => {
    const { status, body } = await files
      .uploadFile({
        path,
        url: `${API_ORIGIN}${API_PATH_PREFIX}/media`,
        headers: buildAuthHeaders(accessToken),
        onProgress,
      })
      .catch(() => {
        probeServer();
        throw new ApiError("network_error", "the upload got no response");
      });
    if (status !== CREATED_STATUS) {
      throw parseErrorResponse(status, body);
    }
    return JSON.parse(body);
  });
}
