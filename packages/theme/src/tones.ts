import type { ColorToken } from "./colors";

/** The surface and content colours of tags, tiles, notices and avatars. */
export const TONES = {
  solid: { surface: "primary", content: "primary-foreground" },
  primary: { surface: "primary-soft", content: "primary" },
  accent: { surface: "accent-soft", content: "accent-text" },
  info: { surface: "info-soft", content: "info" },
  warning: { surface: "warning-soft", content: "warning" },
  destructive: { surface: "destructive-soft", content: "destructive" },
  muted: { surface: "muted", content: "muted-foreground" },
} as const satisfies Record<
  string,
  { surface: ColorToken; content: ColorToken }
>;

export type Tone = keyof typeof TONES;

const IDENTITY_TONES: Tone[] = ["primary", "accent", "info", "warning"];

/** Returns a stable tint for the user or group with this UUID. */
export function getIdentityTone(id: string): Tone {
  return (
    IDENTITY_TONES[Number.parseInt(id.slice(-2), 16) % IDENTITY_TONES.length] ??
    "primary"
  );
}
