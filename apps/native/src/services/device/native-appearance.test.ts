import { Appearance } from "react-native";
import { useThemeStore } from "@/lib/theme/theme-store";
import { syncNativeAppearance } from "./native-appearance";

describe("syncNativeAppearance", () => {
  beforeAll(syncNativeAppearance);

  it.each([
    ["dark", "dark"],
    ["system", "unspecified"],
  ])("maps the preference %s to the native scheme %s", (preference, expectedScheme) => {
    const setColorScheme = jest.spyOn(Appearance, "setColorScheme");

    useThemeStore.setState({ preference });

    expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
  });
});
