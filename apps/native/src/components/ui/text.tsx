import type { ColorToken } from "@sutura/theme/colors";
import { clsx } from "clsx";
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from "react-native";
import { usePalette } from "@/lib/theme/theme-scope";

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

const HEADING_VARIANTS: TextVariant[] = [
  "wordmark",
  "display",
  "title",
  "section",
];
// At 200% a heading would break inside its words.
const MAX_HEADING_SCALE = 1.3;
// The serif font defaults to old-style figures, whose 0 resembles the letter o.
const HEADING_STYLE: TextStyle = { fontVariant: ["lining-nums"] };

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
  const isHeading = HEADING_VARIANTS.includes(variant);

  return (
    <NativeText
      className={clsx(VARIANT_CLASSES[variant], className)}
      maxFontSizeMultiplier={isHeading ? MAX_HEADING_SCALE : undefined}
      role={isHeading ? "heading" : undefined}
      style={[{ color: palette[color] }, isHeading && HEADING_STYLE, style]}
      {...textProps}
    />
  );
}
