import type { Schemas } from "@sutura/api/types";
import { create } from "zustand";
import { persist } from "zustand/middleware";

interface ThemeState {
  preference: Schemas["ThemePreference"];
}

export const useThemeStore = create<ThemeState>()(
  persist((): ThemeState => ({ preference: "system" }), { name: "theme" })
);
