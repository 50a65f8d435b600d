import { describe, expect, it } from "vitest";
import {
  getMatchExcerpt,
  type IdentifierMatch,
  removeMatches,
} from "./patient-identifiers";

const TEXT = " 🩺 MRN 4471902 reviewed";
const MATCH: IdentifierMatch = {
  field: "notes",
  kind: "record_number",
  start: 2,
  end: 13,
  isDefinite: true,
};

describe("getMatchExcerpt", () => {
  it("reads the span in code points of the trimmed text", () => {
    expect(getMatchExcerpt(TEXT, MATCH)).toEqual({
      before: "🩺 ",
      matched: "MRN 4471902",
      after: " reviewed",
    });
  });
});

describe("removeMatches", () => {
  it("removes the span from the matched field only", () => {
    expect(
      removeMatches({ notes: TEXT, procedure: "Open appendicectomy" }, [MATCH])
    ).toEqual({
      notes: "🩺 reviewed",
      procedure: "Open appendicectomy",
    });
  });
});
