import { mockApi } from "@test/mock-api";
import { renderScreen } from "@test/render-screen";
import { screen, userEvent } from "@testing-library/react-native";
import { VerificationScreen } from "./verification-screen";

jest.mock("expo-image-picker", () => ({
  launchImageLibraryAsync: () => new Promise(() => undefined),
}));

beforeEach(() => {
  mockApi({
    "GET /me/verification": () => ({ status: "none", latestRequest: null }),
    "GET /reference/countries": () => [],
    "GET /reference/specialties": () => [],
  });
});

describe("VerificationScreen", () => {
  it("repeats a picker's error in a toast", async () => {
    renderScreen(VerificationScreen);

    await userEvent.press(
      await screen.findByRole("button", { name: "Submit for review" })
    );

    expect(await screen.findAllByText("Choose your profession.")).toHaveLength(
      2
    );
  });

  it("disables submission while the licence is being prepared", async () => {
    renderScreen(VerificationScreen);

    await userEvent.press(
      await screen.findByRole("button", { name: "Add your licence" })
    );
    await userEvent.press(screen.getByRole("button", { name: "Gallery" }));

    expect(
      screen.getByRole("button", { name: "Submit for review" })
    ).toBeDisabled();
  });
});
