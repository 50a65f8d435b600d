import { createStaticNavigation, DefaultTheme } from "@react-navigation/native";
import { usePromptOnRefusal } from "@/features/verification/use-prompt-on-refusal";
import { usePalette, useScheme } from "@/lib/theme/theme-scope";
import { RootStack } from "./root-stack";
import { useDeepLinks } from "./use-deep-links";

const Navigation = createStaticNavigation(RootStack);

export function AppNavigation() {
  const scheme = useScheme();
  const { background, card, foreground, border, primary } = usePalette();
  const deepLinkProps = useDeepLinks();
  usePromptOnRefusal();

  return (
    <Navigation
      {...deepLinkProps}
      documentTitle={{ enabled: false }}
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
