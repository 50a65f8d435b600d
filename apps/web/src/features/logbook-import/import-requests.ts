import { ApiError } from "@sutura/api/api-error";
import { readData } from "@sutura/api/client";
import type { Schemas } from "@sutura/api/types";
import { transferClient } from "@/lib/api/client";
import { buildFormData } from "@/lib/api/files";

export type ImportOptions = Schemas["ImportOptions"];
export type ImportPreview = Schemas["ImportPreviewResponse"];

export interface PreviewSectionProps {
  onChange: (changes: ImportOptions) => void;
  options: ImportOptions;
  preview: ImportPreview;
}

const MAX_LOGBOOK_SIZE_BYTES = 10 * 1024 * 1024;

/** Copies file into memory, so that the import sends the previewed bytes even if the file changes on disk. */
export async function loadLogbookFile(file: File): Promise<File> {
  if (file.size > MAX_LOGBOOK_SIZE_BYTES) {
    throw new ApiError(
      "logbook_too_large",
      `size must be at most ${MAX_LOGBOOK_SIZE_BYTES}, got ${file.size}`
    );
  }
  return new File([await file.arrayBuffer()], file.name);
}

function buildUpload(file: File, options: ImportOptions) {
  const body = { file, options: JSON.stringify(options) };
  return { body, bodySerializer: () => buildFormData(body) };
}

export function fetchPreview(
  file: File,
  options: ImportOptions,
  signal: AbortSignal
) {
  return readData(
    transferClient.POST("/logbook/imports/preview", {
      ...buildUpload(file, options),
      signal,
    })
  );
}

export function importLogbook(file: File, options: ImportOptions) {
  return readData(
    transferClient.POST("/logbook/imports", buildUpload(file, options))
  );
}
