import { TONES, type Tone } from "@sutura/theme/tones";
import type { CSSProperties } from "react";

export function getToneStyle(tone: Tone): CSSProperties {
  const { surface, content } = TONES[tone];
  return { backgroundColor: `var(--${surface})`, color: `var(--${content})` };
}
