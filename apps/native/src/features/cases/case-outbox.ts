import { ApiError, type ErrorCode } from "@sutura/api/api-error";
import { onlineManager } from "@tanstack/react-query";
import { create } from "zustand";
import { type Attachment, deleteAttachment } from "@/features/media/attachment";
import { createUploadSubmitter } from "@/features/media/upload-submitter";
import { isTransientError } from "@/lib/api/transient-error";
import {
  MAX_ITEM_SIZE_BYTES,
  measureJsonBytes,
} from "@/lib/storage/encrypted-storage";
import { createUserStore } from "@/lib/storage/user-stores";
import type { FileService } from "@/services/file-service";
import type { CaseDraft } from "./case-draft";
import { setCachedOwnCase } from "./case-queries";
import { sendCase } from "./send-case";

export interface QueuedCase extends CaseDraft {
  /** Set when the server refused the case, which then waits for the user. */
  refusalCode?: ErrorCode;
}

const useCaseOutbox = createUserStore<{ cases: QueuedCase[] }>({
  name: "case-outbox",
  initialState: { cases: [] },
  countUnsentItems: ({ cases }) => cases.length,
});

export const useSendingCaseId = create<string | null>(() => null);

const pausedCaseIds = new Set<string>();

export function useQueuedCases(): QueuedCase[] {
  return useCaseOutbox(({ cases }) => cases);
}

export function getQueuedCases(): QueuedCase[] {
  return useCaseOutbox.getState().cases;
}

export function findQueuedCase(caseId: string): QueuedCase | undefined {
  return getQueuedCases().find(({ id }) => id === caseId);
}

/** Keeps the outbox from sending a case that is being edited. Returns the function that resumes it. */
export function pauseQueuedCase(caseId: string): () => void {
  pausedCaseIds.add(caseId);
  return () => {
    pausedCaseIds.delete(caseId);
  };
}

/** Deletes those of the files that no queued case needs. */
export function deleteUnqueuedFiles(
  files: FileService,
  attachments: Attachment[]
): void {
  const queuedFiles = getQueuedCases().flatMap((item) => item.attachments);
  for (const attachment of attachments) {
    if (!queuedFiles.some(({ path }) => path === attachment.path)) {
      deleteAttachment(files, attachment);
    }
  }
}

/** Adds the draft, in place of an earlier one of the same case. Returns false when the outbox is full. */
export function enqueueCase(draft: CaseDraft): boolean {
  const cases = [
    ...getQueuedCases().filter(({ id }) => id !== draft.id),
    { ...draft, refusalCode: undefined },
  ];
  if (measureJsonBytes(cases) > MAX_ITEM_SIZE_BYTES) {
    return false;
  }
  useCaseOutbox.setState({ cases });
  return true;
}

export function dequeueCase(files: FileService, caseId: string): void {
  const attachments = findQueuedCase(caseId)?.attachments ?? [];
  useCaseOutbox.setState(({ cases }) => ({
    cases: cases.filter(({ id }) => id !== caseId),
  }));
  deleteUnqueuedFiles(files, attachments);
}

function markRefused(caseId: string, refusalCode: ErrorCode): void {
  useCaseOutbox.setState(({ cases }) => ({
    cases: cases.map((item) =>
      item.id === caseId ? { ...item, refusalCode } : item
    ),
  }));
}

async function sendQueuedCase(
  files: FileService,
  queuedCase: QueuedCase,
  onRefusal: () => void
): Promise<void> {
  useSendingCaseId.setState(queuedCase.id);
  try {
    const caseLog = await sendCase(queuedCase, {
      submitWithUploads: createUploadSubmitter(files),
    });
    setCachedOwnCase(caseLog);
    dequeueCase(files, queuedCase.id);
  } catch (error) {
    if (!isTransientError(error)) {
      markRefused(
        queuedCase.id,
        error instanceof ApiError ? error.code : "internal_error"
      );
      onRefusal();
    }
  } finally {
    useSendingCaseId.setState(null);
  }
}

/** Tries each waiting case once, in order. A case that fails does not block the rest. */
export async function flushCaseOutbox(
  files: FileService,
  onRefusal: () => void
): Promise<void> {
  if (useSendingCaseId.getState() !== null) {
    return;
  }
  for (const { id } of getQueuedCases()) {
    // The user can edit or discard a case while an earlier one is being sent.
    const queuedCase = pausedCaseIds.has(id) ? undefined : findQueuedCase(id);
    if (queuedCase && !queuedCase.refusalCode && onlineManager.isOnline()) {
      await sendQueuedCase(files, queuedCase, onRefusal);
    }
  }
}
