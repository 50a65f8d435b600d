import { ApiError } from "@sutura/api/api-error";
import { describe, expect, it } from "vitest";
import {
  createCheckedSubmitter,
  type IdentifierDecision,
} from "./submit-checked-texts";

const TEXT = "MRN 4471902 reviewed";
const REFUSAL = new ApiError(
  "patient_identifier_detected",
  "text has a match",
  {
    fieldErrors: [],
    identifierMatches: [
      {
        field: "text",
        kind: "record_number",
        start: 0,
        end: 11,
        isDefinite: true,
      },
    ],
  }
);

/** Resolves with the text that a server with the identifier check would save. */
function submitText(decision: IdentifierDecision) {
  return createCheckedSubmitter(() => Promise.resolve(decision))({
    texts: { text: TEXT },
    submitVerb: "post",
    submit: ({ text, confirmNoIdentifiers }) =>
      text === TEXT && !confirmNoIdentifiers
        ? Promise.reject(REFUSAL)
        : Promise.resolve(text),
  });
}

describe("submitCheckedTexts", () => {
  it.each<[IdentifierDecision, string | null]>([
    ["remove", "reviewed"],
    ["confirm", TEXT],
    [undefined, null],
  ])("after the decision %s saves %s", async (decision, expectedText) => {
    expect(await submitText(decision)).toBe(expectedText);
  });
});
