import { type ColorScheme, PALETTES } from "@sutura/theme/colors";
import { setBackgroundColorAsync } from "expo-system-ui";
import { type ReactNode, useEffect, useLayoutEffect } from "react";
import { useColorScheme } from "react-native";
import { create } from "zustand";
import { ThemeScope } from "./theme-scope";
import { useThemeStore } from "./theme-store";

const useForcedSchemeStore = create<{ scheme: ColorScheme | null }>(() => ({
  scheme: null,
}));

/** Overrides the scheme of the whole app, sheets and toasts included, while the component is mounted. */
export function useForcedScheme(scheme: ColorScheme): void {
  useLayoutEffect(() => {
    useForcedSchemeStore.setState({ scheme });
    return () => useForcedSchemeStore.setState({ scheme: null });
  }, [scheme]);
}

interface ThemeProviderProps {
  children: ReactNode;
}

export function ThemeProvider({ children }: ThemeProviderProps) {
  const preference = useThemeStore((state) => state.preference);
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const forcedScheme = useForcedSchemeStore((state) => state.scheme);
  const scheme =
    forcedScheme ?? (preference === "system" ? systemScheme : preference);

  useEffect(() => {
    setBackgroundColorAsync(PALETTES[scheme].background);
  }, [scheme]);

  return <ThemeScope scheme={scheme}>{children}</ThemeScope>;
}
