import {
  type ColorScheme,
  getColorVariables,
  TAILWIND_COLORS,
} from "@sutura/theme/colors";
import type { Config } from "tailwindcss";
import plugin from "tailwindcss/plugin";

function getSchemeStyles(colorScheme: ColorScheme) {
  return { ...getColorVariables(colorScheme), colorScheme };
}

// data-theme forces a scheme on any subtree. Printed pages are always light.
const colorSchemes = plugin(({ addBase }) =>
  addBase({
    ":root, [data-theme=light]": getSchemeStyles("light"),
    "@media screen": { "[data-theme=dark]": getSchemeStyles("dark") },
    "@media screen and (prefers-color-scheme: dark)": {
      ":root:not([data-theme=light])": getSchemeStyles("dark"),
    },
  })
);

export default {
  theme: { colors: TAILWIND_COLORS },
  plugins: [colorSchemes],
} satisfies Config;
