import { createMockServices } from "@test/mock-services";
import { renderScreen } from "@test/render-screen";
import { screen, userEvent } from "@testing-library/react-native";
import { useAppLockStore } from "./app-lock-store";
import { AppLockSwitch } from "./app-lock-switch";

describe("AppLockSwitch", () => {
  it("turns the lock off after the phone's screen lock was removed", async () => {
    useAppLockStore.setState({ isEnabled: true });
    renderScreen(AppLockSwitch, {
      services: createMockServices({
        biometrics: { isAvailable: async () => false },
      }),
    });

    await userEvent.press(screen.getByRole("switch", { name: "App lock" }));

    expect(
      await screen.findByRole("switch", { checked: false })
    ).toBeOnTheScreen();
  });
});
