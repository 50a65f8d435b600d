import path from "node:path";
import { TAILWIND_COLORS } from "@sutura/theme/colors";
import type { Config } from "tailwindcss";

export default {
  content: [path.join(__dirname, "src/**/*.{ts,tsx}")],
  presets: [require("nativewind/preset")],
  darkMode: "class",
  theme: {
    colors: TAILWIND_COLORS,
    extend: {
      // On a phone each weight is a family of its own. Outside extend, the native preset would override sans and serif.
      fontFamily: {
        sans: "Poppins_400Regular",
        "sans-medium": "Poppins_500Medium",
        serif: "PlayfairDisplay_500Medium",
        "serif-italic": "PlayfairDisplay_500Medium_Italic",
      },
      borderRadius: {
        header: "32px",
        sheet: "28px",
        card: "24px",
        tile: "16px",
        field: "14px",
      },
      spacing: { control: "52px" },
    },
  },
} satisfies Config;
