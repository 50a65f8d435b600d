import { z } from "zod";

const WHITESPACE_PATTERN = /\s+/;
const ARABIC_ARTICLE_PATTERN = /^ال(?=..)/;
const NUMBER_FORMAT = new Intl.NumberFormat("en");

export const FORMER_MEMBER_NAME = "Former member";

/** Counts code points, as the server does. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

export function formatNumber(value: number): string {
  return NUMBER_FORMAT.format(value);
}

export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`
): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

export function getFirstName(displayName: string): string {
  return displayName.split(WHITESPACE_PATTERN)[0] ?? displayName;
}

export function getInitials(displayName: string): string {
  const [firstWord, ...otherWords] = displayName
    .trim()
    .split(WHITESPACE_PATTERN);
  return [firstWord, otherWords.at(-1)?.replace(ARABIC_ARTICLE_PATTERN, "")]
    .map((word) => Array.from(word ?? "")[0] ?? "")
    .join("")
    .toUpperCase();
}

/** Builds a form rule from a field of FIELD_LIMITS, so that the server declares each limit once. */
export function buildTextSchema(
  limits: { minLength?: number; maxLength: number },
  tooShortMessage = "Fill this in."
) {
  return z
    .string()
    .trim()
    .refine(
      (text) => countCharacters(text) >= (limits.minLength ?? 0),
      tooShortMessage
    )
    .refine(
      (text) => countCharacters(text) <= limits.maxLength,
      `Use up to ${formatCount(limits.maxLength, "character")}.`
    );
}
