import { Appearance } from "react-native";
import { useThemeStore } from "@/lib/theme/theme-store";

/** Makes the system's dialogs, such as Android's date picker, follow the theme that the user chose. */
export function syncNativeAppearance(): void {
  useThemeStore.subscribe(({ preference }) =>
    Appearance.setColorScheme(
      preference === "system" ? "unspecified" : preference
    )
  );
}
