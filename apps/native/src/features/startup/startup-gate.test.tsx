import { createMockServices } from "@test/mock-services";
import { render, screen, userEvent } from "@testing-library/react-native";
import { Text } from "react-native";
import { AppProviders } from "@/app-providers";
import { useAuthStore } from "@/lib/auth/auth-store";
import { ENCRYPTION_KEY_NAME } from "@/lib/storage/encrypted-storage";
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

/** Renders the gate over a stored sign-in, and retries once so that it offers the reset. */
async function renderGateWithDamagedKey() {
  const services = createMockServices();
  const { getItem, setItem, deleteItem } = services.secureStorage;
  await setItem("auth_session", JSON.stringify({ userId: "user" }));
  const readItem = getItem.getMockImplementation();
  getItem.mockImplementation((name) =>
    name === ENCRYPTION_KEY_NAME && deleteItem.mock.calls.length === 0
      ? Promise.reject(new Error("could not decrypt"))
      : readItem(name)
  );
  renderGate(services);
  await pressButton("Try again");
  return services;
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

  it("starts signed out after a reset of an unreadable encryption key", async () => {
    await renderGateWithDamagedKey();

    await pressButton("Reset secure storage");

    await screen.findByText("Started");
    expect(useAuthStore.getState().session).toBeNull();
  });

  it("deletes nothing on a reset while secure storage cannot be written", async () => {
    const { secureStorage } = await renderGateWithDamagedKey();
    secureStorage.setItem.mockRejectedValue(new Error("keystore unavailable"));

    await pressButton("Reset secure storage");

    await screen.findByRole("button", { name: "Try again" });
    expect(secureStorage.deleteItem).not.toHaveBeenCalled();
  });
});
