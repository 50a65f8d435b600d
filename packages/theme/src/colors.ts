const LIGHT_COLORS = {
  background: "#FAF6EE",
  card: "#FFFDF8",
  muted: "#EDEFE6",
  border: "#E6DFD3",
  input: "#868F88",
  foreground: "#1F352D",
  "muted-foreground": "#59655E",
  primary: "#2B5A4C",
  "primary-foreground": "#FBF8F2",
  "primary-soft": "#E1EDE6",
  accent: "#D57F52",
  "accent-text": "#9C4A1F",
  "accent-soft": "#FAE8DA",
  destructive: "#A8322A",
  "destructive-soft": "#F9E3DF",
  warning: "#755608",
  "warning-soft": "#F7EDC9",
  info: "#5F4C82",
  "info-soft": "#EBE5F3",
  scrim: "#111A178C",
};

export type ColorToken = keyof typeof LIGHT_COLORS;
export type ColorScheme = "light" | "dark";
export type Palette = Record<ColorToken, string>;

const DARK_COLORS: Palette = {
  background: "#111A17",
  card: "#1A2622",
  muted: "#22312B",
  border: "#2E3F38",
  input: "#6B7F75",
  foreground: "#ECF1EC",
  "muted-foreground": "#A0B0A7",
  primary: "#8FCBB2",
  "primary-foreground": "#0E1F19",
  "primary-soft": "#1F3A31",
  accent: "#E8A077",
  "accent-text": "#EDAE8A",
  "accent-soft": "#3A2A20",
  destructive: "#F2998F",
  "destructive-soft": "#3D2220",
  warning: "#E6C76B",
  "warning-soft": "#37301A",
  info: "#C6B6E4",
  "info-soft": "#2C2740",
  scrim: "#000000A6",
};

export const PALETTES: Record<ColorScheme, Palette> = {
  light: LIGHT_COLORS,
  dark: DARK_COLORS,
};

/** Returns the palette as CSS custom properties, such as `--primary`. */
export function getColorVariables(scheme: ColorScheme): Record<string, string> {
  return Object.fromEntries(
    Object.entries(PALETTES[scheme]).map(([token, color]) => [
      `--${token}`,
      color,
    ])
  );
}

/** Tailwind's `colors`: each token reads its custom property, so no class depends on the scheme. */
export const TAILWIND_COLORS = {
  transparent: "transparent",
  ...Object.fromEntries(
    Object.keys(LIGHT_COLORS).map((token) => [token, `var(--${token})`])
  ),
};
