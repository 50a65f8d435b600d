import { findLinks } from "./find-links";

it.each([
  ["Read https://example.org/paper?id=1.", ["https://example.org/paper?id=1"]],
  [
    "(see https://example.org/S0140-6736(15)60160-X)",
    ["https://example.org/S0140-6736(15)60160-X"],
  ],
  ["tel:123 or file:///notes.pdf", []],
])("finds the web links in '%s'", (text, expectedLinks) => {
  expect(findLinks(text)).toEqual(expectedLinks);
});
