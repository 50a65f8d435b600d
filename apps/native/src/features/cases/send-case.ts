import { hasErrorCode } from "@sutura/api/api-error";
import { readData } from "@sutura/api/client";
import type { Schemas } from "@sutura/api/types";
import {
  type CaseLog,
  getCaseFormValues,
  listChangedFields,
} from "@sutura/domain/cases";
import type { UploadSubmitter } from "@/features/media/upload-submitter";
import { apiClient } from "@/lib/api/client";
import type { CaseDraft } from "./case-draft";

const INITIAL_VERSION = 1;

export type ConflictChoice = "local" | "server" | undefined;

interface SendOptions {
  confirmNoIdentifiers?: boolean;
  /** Without it, or without a choice, a version conflict rejects. */
  resolveConflict?: (serverCase: CaseLog) => Promise<ConflictChoice>;
  submitWithUploads: UploadSubmitter;
}

async function updateCase(
  caseId: string,
  body: Schemas["CaseUpdateRequest"],
  uploadedKeys: string[],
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
    if (choice === "server") {
      return serverCase;
    }
    // An attachment that the other device removed is deleted, and cannot be attached again.
    const availableKeys = [
      ...serverCase.media.map(({ key }) => key),
      ...uploadedKeys,
    ];
    const mediaKeys = body.mediaKeys?.filter((key) =>
      availableKeys.includes(key)
    );
    return updateCase(
      caseId,
      { ...body, mediaKeys, version: serverCase.version },
      uploadedKeys,
      options
    );
  }
}

async function writeCase(
  draft: CaseDraft,
  uploadedKeys: string[],
  options: SendOptions
): Promise<CaseLog> {
  const body = {
    ...draft.values,
    confirmNoIdentifiers: options.confirmNoIdentifiers,
    mediaKeys: [...draft.keptMedia.map(({ key }) => key), ...uploadedKeys],
  };
  if (draft.baseVersion !== null) {
    const version = draft.baseVersion;
    return updateCase(draft.id, { ...body, version }, uploadedKeys, options);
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
    : updateCase(
        caseLog.id,
        { ...body, version: INITIAL_VERSION },
        uploadedKeys,
        options
      );
}

/** Uploads the draft's files, then creates or updates its case. Repeating it is safe. */
export function sendCase(
  draft: CaseDraft,
  options: SendOptions
): Promise<CaseLog> {
  return options.submitWithUploads(draft.attachments, (uploadedKeys) =>
    writeCase(draft, uploadedKeys, options)
  );
}
