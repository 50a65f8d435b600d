import { expect, it } from "vitest";
import { formatCallDuration } from "./use-call-duration";

it.each([
  [0, "00:00"],
  [1450, "24:10"],
  [3605, "1:00:05"],
])("formatCallDuration formats %i seconds as %s", (durationSeconds, expectedText) => {
  expect(formatCallDuration(durationSeconds)).toBe(expectedText);
});
