import { PALETTES } from "@sutura/theme/colors";
import { setBackgroundColorAsync } from "expo-system-ui";
import { type ReactNode, useEffect } from "react";
import { useColorScheme } from "react-native";
import { ThemeScope } from "./theme-scope";
import { useThemeStore } from "./theme-store";

interface ThemeProviderProps {
  children: ReactNode;
}

export function ThemeProvider({ children }: ThemeProviderProps) {
  const preference = useThemeStore((state) => state.preference);
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const scheme = preference === "system" ? systemScheme : preference;

  useEffect(() => {
    setBackgroundColorAsync(PALETTES[scheme].background);
  }, [scheme]);

  return <ThemeScope scheme={scheme}>{children}</ThemeScope>;
}
