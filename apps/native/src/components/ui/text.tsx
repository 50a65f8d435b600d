import type { ColorToken } from "@sutura/theme/colors";
import { clsx } from "clsx";
import { use } from "react";
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from "react-native";
import { usePalette } from "@/lib/theme/theme-scope";
import { LARGE_FONT_SCALE, MaxFontScaleContext } from "./font-scale";

const VARIANT_CLASSES = {
  wordmark: "font-serif text-[68px] leading-[84px]",
  tagline: "font-sans text-[28px] leading-[40px]",
  taglineEmphasis: "font-serif-italic text-[32px] leading-[40px]",
  display: "font-serif text-[40px] leading-[48px]",
  title: "font-serif text-[32px] leading-[40px]",
  section: "font-serif text-[22px] leading-[30px]",
  barTitle: "font-sans-medium text-[17px] leading-[24px]",
  body: "font-sans text-[15px] leading-[22px]",
  bodyStrong: "font-sans-medium text-[15px] leading-[22px]",
  caption: "font-sans text-[13px] leading-[19px]",
  label: "font-sans-medium text-[13px] leading-[19px]",
  tag: "font-sans-medium text-[12px] leading-[18px]",
  overline:
    "font-sans-medium text-[11px] uppercase leading-[16px] tracking-[1px]",
  micro: "font-sans text-[11px] leading-[16px]",
};

export type TextVariant = keyof typeof VARIANT_CLASSES;

// At 200% a heading would break inside its words. The smallest one still outgrows the body text.
const MAX_HEADING_SCALES: Partial<Record<TextVariant, number>> = {
  wordmark: 1,
  display: LARGE_FONT_SCALE,
  title: LARGE_FONT_SCALE,
  section: 1.6,
};

// The serif font defaults to old-style figures, whose 0 resembles the letter o.
const HEADING_STYLE: TextStyle = { fontVariant: ["lining-nums"] };

const MAX_TITLE_LENGTH = 32;

/** A long name or title in the title variant would fill a small screen. */
export function getTitleVariant(title: string): TextVariant {
  return title.length > MAX_TITLE_LENGTH ? "section" : "title";
}

interface TextProps extends NativeTextProps {
  color?: ColorToken;
  variant?: TextVariant;
}

export function Text({
  variant = "body",
  color = "foreground",
  className,
  style,
  ...textProps
}: TextProps) {
  const palette = usePalette();
  const isHeading = variant in MAX_HEADING_SCALES;
  const maxScale = use(MaxFontScaleContext) ?? MAX_HEADING_SCALES[variant];

  return (
    <NativeText
      className={clsx(VARIANT_CLASSES[variant], className)}
      maxFontSizeMultiplier={maxScale}
      role={isHeading ? "heading" : undefined}
      style={[{ color: palette[color] }, isHeading && HEADING_STYLE, style]}
      {...textProps}
    />
  );
}
