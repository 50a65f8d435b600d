import { hasErrorCode } from "@sutura/api/api-error";
import { readData } from "@sutura/api/client";
import type { CaseFormValues, CaseLog } from "@sutura/domain/cases";
import { submitCheckedTexts } from "@/features/patient-identifiers/submit-checked-texts";
import { apiClient } from "@/lib/api/client";
import { chooseVersion } from "./version-conflict";

const INITIAL_VERSION = 1;

export type CaseContent = CaseFormValues & { mediaKeys: string[] };

/** The state of a case on which an edit is based. */
type BaseCase = Pick<CaseLog, "id" | "version"> & { mediaKeys: string[] };

/** Like every function here, resolves with null when the user goes back to edit. */
function submitCase(
  content: CaseContent,
  sendRequest: (body: CaseContent) => Promise<CaseLog | null>
) {
  const { procedure, supervisor, hospital, notes } = content;
  return submitCheckedTexts({
    texts: { procedure, supervisor, hospital, notes },
    submit: (checkedTexts) => sendRequest({ ...content, ...checkedTexts }),
    submitVerb: "save",
    isCase: true,
  });
}

function listMediaKeys(caseLog: CaseLog): string[] {
  return caseLog.media.map(({ key }) => key);
}

async function putCase(
  baseCase: BaseCase,
  body: CaseContent
): Promise<CaseLog | null> {
  const params = { path: { case_id: baseCase.id } };
  try {
    return await readData(
      apiClient.PUT("/cases/{case_id}", {
        params,
        body: { ...body, version: baseCase.version },
      })
    );
  } catch (error) {
    if (!hasErrorCode(error, "case_version_conflict")) {
      throw error;
    }
  }

  const savedCase = await readData(
    apiClient.GET("/cases/{case_id}", { params })
  );
  const keptVersion = await chooseVersion(savedCase);
  if (keptVersion !== "edited") {
    return keptVersion ? savedCase : null;
  }
  // A file that the other edit removed is gone, and cannot be attached again.
  const mediaKeys = body.mediaKeys.filter(
    (key) =>
      listMediaKeys(savedCase).includes(key) ||
      !baseCase.mediaKeys.includes(key)
  );
  return updateCase(savedCase, { ...body, mediaKeys });
}

/** A failed attempt may have been saved with older values, so a retry also sends content as an edit of it. */
export function createCase(
  clientId: string,
  content: CaseContent,
  failedContent: CaseContent | undefined
) {
  return submitCase(content, async (body) => {
    const caseLog = await readData(
      apiClient.POST("/cases", { body: { ...body, clientId } })
    );
    if (!failedContent) {
      return caseLog;
    }
    const { mediaKeys } = failedContent;
    return putCase(
      { id: caseLog.id, version: INITIAL_VERSION, mediaKeys },
      body
    );
  });
}

export function updateCase(caseLog: CaseLog, content: CaseContent) {
  const baseCase = { ...caseLog, mediaKeys: listMediaKeys(caseLog) };
  return submitCase(content, (body) => putCase(baseCase, body));
}
