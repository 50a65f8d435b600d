const MIN_QUERY_LENGTH = 2;
const MAX_QUERY_LENGTH = 200;

export const SHORT_QUERY_HINT = `Type at least ${MIN_QUERY_LENGTH} letters of a name.`;

/** Returns the `q` parameter of a search route, or an empty string when text is too short to search for. */
export function toSearchQuery(text: string): string {
  const characters = Array.from(text.trim());
  return characters.length < MIN_QUERY_LENGTH
    ? ""
    : characters.slice(0, MAX_QUERY_LENGTH).join("");
}
