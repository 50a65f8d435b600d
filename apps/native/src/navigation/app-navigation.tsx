import { createStaticNavigation, DefaultTheme } from "@react-navigation/native";
import { usePalette, useScheme } from "@/lib/theme/theme-scope";
import { useIsSignedOut } from "./conditions";
import { RootStack } from "./root-stack";

const Navigation = createStaticNavigation(RootStack);

export function AppNavigation() {
  const scheme = useScheme();
  const { background, card, foreground, border, primary } = usePalette();
  // The screen that a deep link's screen is stacked on, so that Back always leads somewhere.
  const initialRouteName = useIsSignedOut() ? "Welcome" : "Home";

  return (
    <Navigation
      documentTitle={{ enabled: false }}
      linking={{
        enabled: true,
        prefixes: ["sutura://"],
        config: { initialRouteName },
      }}
      theme={{
        ...DefaultTheme,
        dark: scheme === "dark",
        colors: {
          background,
          card,
          border,
          primary,
          text: foreground,
          notification: primary,
        },
      }}
    />
  );
}
