import { colord, extend } from "colord";
import a11yPlugin from "colord/plugins/a11y";
import { describe, expect, it } from "vitest";
import { type ColorToken, PALETTES } from "./colors";
import { TONES } from "./tones";

extend([a11yPlugin]);

const SURFACES: ColorToken[] = ["background", "card", "muted", "primary-soft"];
const TEXT_COLORS: ColorToken[] = [
  "foreground",
  "muted-foreground",
  "primary",
  "accent-text",
  "destructive",
];
const TEXT_PAIRS = [
  ...Object.values(TONES),
  ...SURFACES.flatMap((surface) =>
    TEXT_COLORS.map((content) => ({ surface, content }))
  ),
];

describe.each(Object.entries(PALETTES))("%s palette", (_scheme, palette) => {
  it.each(
    TEXT_PAIRS
  )("gives $content on $surface a contrast of at least 4.5", ({
    content,
    surface,
  }) => {
    expect(
      colord(palette[content]).contrast(palette[surface])
    ).toBeGreaterThanOrEqual(4.5);
  });

  it.each([
    "background",
    "card",
  ] as const)("gives field outlines on %s a contrast of at least 3", (surface) => {
    expect(
      colord(palette.input).contrast(palette[surface])
    ).toBeGreaterThanOrEqual(3);
  });
});
