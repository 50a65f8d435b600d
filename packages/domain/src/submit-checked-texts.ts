import { hasErrorCode } from "@sutura/api/api-error";
import { type IdentifierMatch, removeMatches } from "./patient-identifiers";

export interface IdentifierWarningOptions {
  /** Cases cannot be saved with a definite match. */
  isCase?: boolean;
  matches: IdentifierMatch[];
  /** The verb of the interrupted action, such as "post". */
  submitVerb: string;
  /** The submitted texts, keyed by their field in the request. */
  texts: Record<string, string>;
}

/** Undefined when the user wants to edit the text themselves. */
export type IdentifierDecision = "remove" | "confirm" | undefined;

interface SubmitOptions<Texts, Result>
  extends Pick<IdentifierWarningOptions, "submitVerb" | "isCase"> {
  submit: (
    fields: Texts & { confirmNoIdentifiers: boolean }
  ) => Promise<Result>;
  texts: Texts;
}

/**
 * Returns a function that submits texts that the server checks for patient identifiers, and lets the user
 * settle a match. It resolves with null when the user goes back to edit, in which case nothing was saved.
 */
export function createCheckedSubmitter(
  warnAboutIdentifiers: (
    options: IdentifierWarningOptions
  ) => Promise<IdentifierDecision>
) {
  return async function submitCheckedTexts<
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
  };
}
