import type { Schemas } from "@sutura/api/types";

export type IdentifierMatch = Schemas["IdentifierMatchResponse"];

const EXCERPT_CONTEXT_LENGTH = 18;
const FIRST_WORD_PATTERN = /^\S*\s+(?=\S)/;
const LAST_WORD_PATTERN = /(\S)\s+\S*$/;

export const IDENTIFIER_REMINDER =
  "Leave out patient names, birth dates and record numbers.";

const IDENTIFIER_KIND_LABELS: Record<Schemas["IdentifierKind"], string> = {
  birth_date: "a date of birth",
  record_number: "a record number",
  social_security_number: "a Social Security number",
  patient_name: "a patient’s name",
};

/** The server counts a match's span in code points of the trimmed text. */
function splitCodePoints(text: string): string[] {
  return Array.from(text.trim());
}

export function describeMatches(matches: IdentifierMatch[]): string {
  return [
    ...new Set(matches.map((match) => IDENTIFIER_KIND_LABELS[match.kind])),
  ].join(" and ");
}

/** A truncated side omits its outermost word, which may be incomplete. */
export function getMatchExcerpt(text: string, { start, end }: IdentifierMatch) {
  const codePoints = splitCodePoints(text);
  const excerptStart = Math.max(0, start - EXCERPT_CONTEXT_LENGTH);
  const excerptEnd = end + EXCERPT_CONTEXT_LENGTH;
  const before = codePoints.slice(excerptStart, start).join("");
  const after = codePoints.slice(end, excerptEnd).join("");
  return {
    before:
      excerptStart > 0 ? `…${before.replace(FIRST_WORD_PATTERN, "")}` : before,
    matched: codePoints.slice(start, end).join(""),
    after:
      excerptEnd < codePoints.length
        ? `${after.replace(LAST_WORD_PATTERN, "$1")}…`
        : after,
  };
}

function removeSpans(text: string, matches: IdentifierMatch[]): string {
  return splitCodePoints(text)
    .filter(
      (_, index) =>
        !matches.some((match) => index >= match.start && index < match.end)
    )
    .join("")
    .replace(/ {2,}/g, " ")
    .trim();
}

export function removeMatches<Texts extends Record<string, string>>(
  texts: Texts,
  matches: IdentifierMatch[]
): Texts {
  const changedEntries = matches.map(({ field }) => [
    field,
    removeSpans(
      texts[field] ?? "",
      matches.filter((match) => match.field === field)
    ),
  ]);
  return { ...texts, ...Object.fromEntries(changedEntries) };
}
