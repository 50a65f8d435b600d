import { render, screen } from "nativewind/test";
import tailwindConfig from "../../../tailwind.config";
import { Text } from "./text";

// NativeWind compiles classes for a phone with another preset than for a browser.
describe("Text with the native Tailwind preset", () => {
  it.each([
    ["body", "Poppins_400Regular"],
    ["bodyStrong", "Poppins_500Medium"],
    ["title", "PlayfairDisplay_500Medium"],
    ["taglineEmphasis", "PlayfairDisplay_500Medium_Italic"],
  ])("sets the variant %s in %s", async (variant, fontFamily) => {
    await render(<Text variant={variant}>Suture</Text>, {
      config: {
        theme: tailwindConfig.theme,
        safelist: [
          "font-sans",
          "font-sans-medium",
          "font-serif",
          "font-serif-italic",
        ],
      },
    });

    expect(screen.getByText("Suture")).toHaveStyle({ fontFamily });
  });
});
