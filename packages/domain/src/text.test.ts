import { describe, expect, it } from "vitest";
import { buildTextSchema, getInitials } from "./text";

describe("getInitials", () => {
  it.each([
    ["Amara Phiri", "AP"],
    ["María de los Ángeles Ruiz", "MR"],
    ["王小明", "王"],
    ["أحمد الحسن", "أح"],
    ["🩺 team", "🩺T"],
  ])("abbreviates %s as %s", (displayName, expectedInitials) => {
    expect(getInitials(displayName)).toBe(expectedInitials);
  });
});

describe("buildTextSchema", () => {
  it.each([
    ["🩺🩺🩺", true],
    ["abcd", false],
    ["   ", false],
  ])("with 1 to 3 characters allowed, validates '%s' as %s", (text, isValid) => {
    expect(
      buildTextSchema({ minLength: 1, maxLength: 3 }).safeParse(text).success
    ).toBe(isValid);
  });
});
