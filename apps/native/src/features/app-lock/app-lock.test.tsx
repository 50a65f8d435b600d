import { createMockServices } from "@test/mock-services";
import { renderScreen } from "@test/render-screen";
import { act, screen, userEvent } from "@testing-library/react-native";
import { AppState, Text } from "react-native";
import { AppLock } from "./app-lock";
import { useAppLockStore } from "./app-lock-store";

function LockedContent() {
  return (
    <AppLock>
      <Text>Case notes</Text>
    </AppLock>
  );
}

function renderLock(authenticateOwner) {
  useAppLockStore.setState({ isEnabled: true });
  renderScreen(LockedContent, {
    services: createMockServices({ biometrics: { authenticateOwner } }),
  });
}

async function leaveApp(durationMs: number) {
  const [, changeAppState] = AppState.addEventListener.mock.lastCall;
  act(() => changeAppState("background"));
  const returnTime = Date.now() + durationMs;
  const clock = jest.spyOn(Date, "now").mockReturnValue(returnTime);
  await act(async () => changeAppState("active"));
  clock.mockRestore();
}

describe("AppLock", () => {
  it("hides the content at start-up when authentication fails", async () => {
    renderLock(async () => false);

    await screen.findByRole("button", { name: "Unlock", busy: false });

    expect(screen.queryByText("Case notes")).toBeNull();
  });

  it("shows the content after a successful unlock", async () => {
    renderLock(jest.fn().mockResolvedValueOnce(false).mockResolvedValue(true));

    await userEvent.press(
      await screen.findByRole("button", { name: "Unlock", busy: false })
    );

    expect(await screen.findByText("Case notes")).toBeOnTheScreen();
  });

  it.each([
    [30_000, false],
    [60_000, true],
  ])("after %i ms in the background, locks: %s", async (durationMs, isLocked) => {
    renderLock(jest.fn().mockResolvedValueOnce(true).mockResolvedValue(false));
    await screen.findByText("Case notes");

    await leaveApp(durationMs);

    expect(screen.queryByText("Sutura is locked") !== null).toBe(isLocked);
  });
});
