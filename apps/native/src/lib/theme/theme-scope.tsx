import {
  type ColorScheme,
  getColorVariables,
  PALETTES,
  type Palette,
} from "@sutura/theme/colors";
import { StatusBar } from "expo-status-bar";
import { vars } from "nativewind";
import { createContext, type ReactNode, use } from "react";
import { View } from "react-native";

const VARIABLE_STYLES = {
  light: vars(getColorVariables("light")),
  dark: vars(getColorVariables("dark")),
};

const SchemeContext = createContext<ColorScheme>("light");

export function useScheme(): ColorScheme {
  return use(SchemeContext);
}

/** For props that take a colour value. Use classes, such as bg-card, elsewhere. */
export function usePalette(): Palette {
  return PALETTES[useScheme()];
}

interface ThemeScopeProps {
  children: ReactNode;
  scheme: ColorScheme;
}

/** Sets the colours of everything inside it. A screen that is always dark nests a second one. */
export function ThemeScope({ children, scheme }: ThemeScopeProps) {
  return (
    <SchemeContext value={scheme}>
      <View className="flex-1 bg-background" style={VARIABLE_STYLES[scheme]}>
        <StatusBar style={scheme === "dark" ? "light" : "dark"} />
        {children}
      </View>
    </SchemeContext>
  );
}
