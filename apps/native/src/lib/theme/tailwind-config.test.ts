import resolveConfig from "tailwindcss/resolveConfig";
import tailwindConfig from "../../../tailwind.config";

// NativeWind has another preset for phones than for browsers, so the preview cannot show this.
describe("the Tailwind configuration on a phone", () => {
  it.each([
    ["sans", "Poppins_400Regular"],
    ["serif", "PlayfairDisplay_500Medium"],
  ])("resolves font-%s to %s", (familyName, expectedFamily) => {
    process.env.NATIVEWIND_OS = "ios";

    const { fontFamily } = resolveConfig(tailwindConfig).theme;

    expect(fontFamily[familyName]).toBe(expectedFamily);
  });
});
