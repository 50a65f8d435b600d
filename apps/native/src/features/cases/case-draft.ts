import type { Schemas } from "@sutura/api/types";
import {
  type CaseFormValues,
  type CaseLog,
  getCaseFormValues,
} from "@sutura/domain/cases";
import type { Attachment } from "@/features/media/attachment";

/** A new or edited case that the server does not have yet. It survives JSON. */
export interface CaseDraft {
  attachments: Attachment[];
  /** The version that an edit is based on, or null for a new case. */
  baseVersion: number | null;
  /** The id of the edited case, or the clientId of a new one. */
  id: string;
  /** The case's uploaded files that the edit keeps. */
  keptMedia: Schemas["MediaRef"][];
  values: CaseFormValues;
}

export function createEditDraft(caseLog: CaseLog): CaseDraft {
  return {
    id: caseLog.id,
    baseVersion: caseLog.version,
    values: getCaseFormValues(caseLog),
    keptMedia: caseLog.media,
    attachments: [],
  };
}
