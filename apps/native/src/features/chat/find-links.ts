// The last character is not the punctuation of the sentence around the link.
const LINK_PATTERN = /https?:\/\/\S*[^\s.,;:!?)”’"']/g;

export function findLinks(text: string): string[] {
  return [...new Set(text.match(LINK_PATTERN))];
}
