import { hasErrorCode } from "@sutura/api/api-error";
import { removeMatches } from "@sutura/domain/patient-identifiers";
import {
  type IdentifierWarningOptions,
  warnAboutIdentifiers,
} from "./identifier-warning";

interface SubmitOptions<Texts, Result>
  extends Pick<IdentifierWarningOptions, "submitVerb" | "isCase"> {
  submit: (
    fields: Texts & { confirmNoIdentifiers: boolean }
  ) => Promise<Result>;
  texts: Texts;
}

/**
 * Submits texts that the server checks for patient identifiers, and lets the user settle a match.
 * Resolves with null when the user goes back to edit, in which case nothing was saved.
 */
export async function submitCheckedTexts<
  Texts extends Record<string, string>,
  Result,
>(options: SubmitOptions<Texts, Result>): Promise<Result | null> {
  const { texts, submit } = options;
  try {
    return await submit({ ...texts, confirmNoIdentifiers: false });
  } catch (error) {
    if (!hasErrorCode(error, "patient_identifier_detected")) {
      throw error;
    }
    const matches = error.details.identifierMatches;
    switch (await warnAboutIdentifiers({ ...options, matches })) {
      case "remove":
        return submitCheckedTexts({
          ...options,
          texts: removeMatches(texts, matches),
        });
      case "confirm":
        return submit({ ...texts, confirmNoIdentifiers: true });
      default:
        return null;
    }
  }
}
