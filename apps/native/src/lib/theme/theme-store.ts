import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Schemas } from "@sutura/api/types";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

interface ThemeState {
  preference: Schemas["ThemePreference"];
}

/** Start-up hydrates this store before the splash screen hides. */
export const useThemeStore = create<ThemeState>()(
  persist((): ThemeState => ({ preference: "system" }), {
    name: "theme",
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  })
);
