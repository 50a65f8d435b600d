import { describe, expect, it } from "vitest";
import { validateFileSize } from "./media";

const BYTES_PER_MB = 1024 * 1024;

describe.each([
  ["image", 10],
  ["pdf", 20],
] as const)("validateFileSize of kind %s", (kind, maxSizeMb) => {
  it(`accepts ${maxSizeMb} MB`, () => {
    expect(() =>
      validateFileSize(kind, maxSizeMb * BYTES_PER_MB)
    ).not.toThrow();
  });

  it("refuses one more byte", () => {
    expect(() => validateFileSize(kind, maxSizeMb * BYTES_PER_MB + 1)).toThrow(
      expect.objectContaining({ code: `${kind}_too_large` })
    );
  });
});
