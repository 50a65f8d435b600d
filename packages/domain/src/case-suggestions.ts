import { STARTER_PROCEDURES } from "./starter-procedures";

const WORD_SEPARATOR_PATTERN = /[\s,/()-]+/;

/** Removes the differences of case, accents, and British or American spelling. */
function listNormalizedWords(text: string): string[] {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]|['’]/g, "")
    .toLowerCase()
    .replace(/[ao]e/g, "e")
    .replace(/appende/g, "appendice")
    .split(WORD_SEPARATOR_PATTERN)
    .filter(Boolean);
}

/** Returns the candidates in which each typed word begins a word, in their order and without repeats. */
export function suggestValues(
  text: string,
  candidates: readonly string[],
  limit: number
): string[] {
  const typedWords = listNormalizedWords(text);
  const suggestionsByKey = new Map<string, string>();
  for (const candidate of candidates) {
    const words = listNormalizedWords(candidate);
    const key = words.join(" ");
    const isMatch = typedWords.every((typedWord) =>
      words.some((word) => word.startsWith(typedWord))
    );
    if (isMatch && !suggestionsByKey.has(key)) {
      suggestionsByKey.set(key, candidate);
    }
  }
  return [...suggestionsByKey.values()].slice(0, limit);
}

/** history holds the user's own procedures, which come before the starter list. */
export function suggestProcedures(
  text: string,
  history: readonly string[],
  limit: number
): string[] {
  return suggestValues(text, [...history, ...STARTER_PROCEDURES], limit);
}
