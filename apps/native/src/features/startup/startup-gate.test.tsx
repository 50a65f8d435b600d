import { createMockServices } from "@test/mock-services";
import { render, screen, userEvent } from "@testing-library/react-native";
import { Text } from "react-native";
import { AppProviders } from "@/app-providers";
import { StartupGate } from "./startup-gate";

describe("StartupGate", () => {
  it("starts on a second try after secure storage threw", async () => {
    const services = createMockServices();
    services.secureStorage.getItem.mockRejectedValueOnce(
      new Error("keystore unavailable")
    );
    render(
      <AppProviders services={services}>
        <StartupGate>
          <Text>Started</Text>
        </StartupGate>
      </AppProviders>
    );

    await userEvent.press(
      await screen.findByRole("button", { name: "Try again" })
    );

    expect(await screen.findByText("Started")).toBeOnTheScreen();
  });
});
