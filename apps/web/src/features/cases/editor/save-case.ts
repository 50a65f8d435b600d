import { hasErrorCode } from "@sutura/api/api-error";
import { readData } from "@sutura/api/client";
import type { CaseFormValues, CaseLog } from "@sutura/domain/cases";
import { submitCheckedTexts } from "@/features/patient-identifiers/submit-checked-texts";
import { apiClient } from "@/lib/api/client";
import { chooseVersion } from "./version-conflict";

type CaseContent = CaseFormValues & { mediaKeys: string[] };

/** Like every function here, resolves with null when the user goes back to edit. */
function submitCase(
  content: CaseContent,
  sendRequest: (body: CaseContent) => Promise<{ data?: CaseLog }>
) {
  const { procedure, supervisor, hospital, notes } = content;
  return submitCheckedTexts({
    texts: { procedure, supervisor, hospital, notes },
    submit: (checkedTexts) =>
      readData(sendRequest({ ...content, ...checkedTexts })),
    submitVerb: "save",
    isCase: true,
  });
}

function putCase({ id, version }: CaseLog, body: CaseContent) {
  return apiClient.PUT("/cases/{case_id}", {
    params: { path: { case_id: id } },
    body: { ...body, version },
  });
}

/** A failed attempt may have been saved with older values, so a retry also sends content as an edit. */
export function createCase(
  clientId: string,
  content: CaseContent,
  isRetry: boolean
) {
  return submitCase(content, async (body) => {
    const response = await apiClient.POST("/cases", {
      body: { ...body, clientId },
    });
    return isRetry && response.data ? putCase(response.data, body) : response;
  });
}

function listMediaKeys(caseLog: CaseLog): string[] {
  return caseLog.media.map(({ key }) => key);
}

export async function updateCase(
  baseCase: CaseLog,
  content: CaseContent
): Promise<CaseLog | null> {
  try {
    return await submitCase(content, (body) => putCase(baseCase, body));
  } catch (error) {
    if (!hasErrorCode(error, "case_version_conflict")) {
      throw error;
    }
  }

  const params = { path: { case_id: baseCase.id } };
  const savedCase = await readData(
    apiClient.GET("/cases/{case_id}", { params })
  );
  const keptVersion = await chooseVersion(savedCase);
  if (keptVersion !== "edited") {
    return keptVersion ? savedCase : null;
  }
  // A file that the other edit removed is gone, and cannot be attached again.
  const mediaKeys = content.mediaKeys.filter(
    (key) =>
      listMediaKeys(savedCase).includes(key) ||
      !listMediaKeys(baseCase).includes(key)
  );
  return updateCase(savedCase, { ...content, mediaKeys });
}
