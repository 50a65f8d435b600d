import { hasErrorCode } from "@sutura/api/api-error";
import { readData } from "@sutura/api/client";
import type { Schemas } from "@sutura/api/types";
import {
  type CaseLog,
  getCaseFormValues,
  listChangedFields,
} from "@sutura/domain/cases";
import { uploadAttachment } from "@/features/media/attachment";
import { apiClient } from "@/lib/api/client";
import type { FileService } from "@/services/file-service";
import type { CaseDraft } from "./case-draft";

const INITIAL_VERSION = 1;

export type ConflictChoice = "local" | "server" | undefined;

interface SendOptions {
  confirmNoIdentifiers?: boolean;
  files: FileService;
  onUploadProgress?: (path: string, fraction: number) => void;
  /** Without it, or without a choice, a version conflict rejects. */
  resolveConflict?: (serverCase: CaseLog) => Promise<ConflictChoice>;
}

// A retry, from the editor or the outbox, sends only the files that have not arrived yet.
const mediaKeysByPath = new Map<string, string>();

async function uploadAttachments(
  { attachments }: CaseDraft,
  { files, onUploadProgress }: SendOptions
): Promise<string[]> {
  const mediaKeys: string[] = [];
  for (const attachment of attachments) {
    const reportProgress = (fraction: number) =>
      onUploadProgress?.(attachment.path, fraction);
    const mediaKey =
      mediaKeysByPath.get(attachment.path) ??
      (await uploadAttachment(files, attachment, reportProgress)).key;
    mediaKeysByPath.set(attachment.path, mediaKey);
    mediaKeys.push(mediaKey);
  }
  return mediaKeys;
}

async function updateCase(
  caseId: string,
  body: Schemas["CaseUpdateRequest"],
  options: SendOptions
): Promise<CaseLog> {
  const params = { path: { case_id: caseId } };
  try {
    return await readData(apiClient.PUT("/cases/{case_id}", { params, body }));
  } catch (error) {
    const { resolveConflict } = options;
    if (!(resolveConflict && hasErrorCode(error, "case_version_conflict"))) {
      throw error;
    }
    const serverCase = await readData(
      apiClient.GET("/cases/{case_id}", { params })
    );
    const choice = await resolveConflict(serverCase);
    if (!choice) {
      throw error;
    }
    return choice === "server"
      ? serverCase
      : updateCase(caseId, { ...body, version: serverCase.version }, options);
  }
}

async function writeCase(
  draft: CaseDraft,
  options: SendOptions
): Promise<CaseLog> {
  const body = {
    ...draft.values,
    confirmNoIdentifiers: options.confirmNoIdentifiers,
    mediaKeys: [
      ...draft.keptMedia.map(({ key }) => key),
      ...(await uploadAttachments(draft, options)),
    ],
  };
  if (draft.baseVersion !== null) {
    const version = draft.baseVersion;
    return updateCase(draft.id, { ...body, version }, options);
  }

  const caseLog = await readData(
    apiClient.POST("/cases", { body: { ...body, clientId: draft.id } })
  );
  // After a lost response the server returns the case of that attempt, without any later edit.
  const isCurrent =
    listChangedFields(getCaseFormValues(caseLog), draft.values).length === 0 &&
    caseLog.media.map(({ key }) => key).join() === body.mediaKeys.join();
  return isCurrent
    ? caseLog
    : updateCase(caseLog.id, { ...body, version: INITIAL_VERSION }, options);
}

/** Uploads the draft's files, then creates or updates its case. Repeating it is safe. */
export async function sendCase(
  draft: CaseDraft,
  options: SendOptions
): Promise<CaseLog> {
  try {
    return await writeCase(draft, options);
  } catch (error) {
    if (!hasErrorCode(error, "media_not_attachable")) {
      throw error;
    }
    // The server purges an upload that stays unattached for a day.
    for (const { path } of draft.attachments) {
      mediaKeysByPath.delete(path);
    }
    return writeCase(draft, options);
  }
}
