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

  it("truncates the context at word boundaries", () => {
    const text = "Perforated at the base. MRN 4471902. Washout and drain.";

    expect(getMatchExcerpt(text, { ...MATCH, start: 24, end: 35 })).toEqual({
      before: "…at the base. ",
      matched: "MRN 4471902",
      after: ". Washout and…",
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
