import { describe, expect, it } from "vitest";
import { toSearchQuery } from "./search";

describe("toSearchQuery", () => {
  it.each([
    ["c ", ""],
    ["🩺", ""],
    [" ca", "ca"],
  ])("converts '%s' to '%s'", (text, expectedQuery) => {
    expect(toSearchQuery(text)).toBe(expectedQuery);
  });
});
