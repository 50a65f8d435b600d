import { createMockServices } from "@test/mock-services";
import { render, screen, userEvent } from "@testing-library/react-native";
import { Text } from "react-native";
import { AppProviders } from "@/app-providers";
import { StartupGate } from "./startup-gate";

function renderGate(services) {
  render(
    <AppProviders services={services}>
      <StartupGate>
        <Text>Started</Text>
      </StartupGate>
    </AppProviders>
  );
}

async function pressButton(name: string) {
  await userEvent.press(await screen.findByRole("button", { name }));
}

describe("StartupGate", () => {
  it("starts on a second try after secure storage threw", async () => {
    const services = createMockServices();
    services.secureStorage.getItem.mockRejectedValueOnce(
      new Error("keystore unavailable")
    );
    renderGate(services);

    await pressButton("Try again");

    expect(await screen.findByText("Started")).toBeOnTheScreen();
  });

  it("starts after a reset deletes only the unreadable secret", async () => {
    const services = createMockServices();
    const { getItem, deleteItem } = services.secureStorage;
    getItem.mockImplementation((name) =>
      name === "auth_session" && deleteItem.mock.calls.length === 0
        ? Promise.reject(new Error("could not decrypt"))
        : Promise.resolve(null)
    );
    renderGate(services);
    await pressButton("Try again");

    await pressButton("Reset secure storage");

    await screen.findByText("Started");
    expect(deleteItem.mock.calls).toEqual([["auth_session"]]);
  });
});
