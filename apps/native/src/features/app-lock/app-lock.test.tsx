import { mockApi } from "@test/mock-api";
import { createMockServices } from "@test/mock-services";
import { buildUser } from "@test/records";
import { renderScreen } from "@test/render-screen";
import {
  act,
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from "@testing-library/react-native";
import { usePreventScreenCapture } from "expo-screen-capture";
import { AppState, Platform, Text } from "react-native";
import { endSession, startSession } from "@/lib/auth/auth-session";
import { useAuthStore } from "@/lib/auth/auth-store";
import { CurrentUserProvider } from "@/lib/auth/current-user-provider";
import { AppLock } from "./app-lock";
import { useAppLockStore } from "./app-lock-store";

jest.mock("expo-screen-capture", () => ({
  usePreventScreenCapture: jest.fn(),
}));

const TOKENS = { accessToken: "access", refreshToken: "refresh" };

function LockedContent() {
  return (
    <AppLock>
      <Text>Case notes</Text>
    </AppLock>
  );
}

function renderLock(authenticateOwner) {
  useAuthStore.setState({ isFreshSignIn: false, session: { userId: "user" } });
  useAppLockStore.setState({ isEnabled: true });
  renderScreen(LockedContent, {
    services: createMockServices({ biometrics: { authenticateOwner } }),
  });
}

async function signInWithLock() {
  mockApi({ "GET /me": buildUser() });
  const services = createMockServices({
    biometrics: { authenticateOwner: async () => false },
  });
  await startSession(services.secureStorage, TOKENS);
  useAppLockStore.setState({ isEnabled: true });
  return services;
}

async function backgroundApp(durationMs: number) {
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

  it("blocks screen capture on Android only", async () => {
    renderLock(async () => true);

    await screen.findByText("Case notes");

    expect(usePreventScreenCapture.mock.calls.length > 0).toBe(
      Platform.OS === "android"
    );
  });

  it("closes when the user signs out to use their password", async () => {
    const services = await signInWithLock();
    useAuthStore.setState({ isFreshSignIn: false });
    renderScreen(
      () => (
        <CurrentUserProvider>
          <LockedContent />
        </CurrentUserProvider>
      ),
      { services, currentUser: null }
    );

    fireEvent.press(
      await screen.findByRole("button", { name: "Sign in with your password" })
    );

    await waitFor(() =>
      expect(screen.queryByText("Sutura is locked")).not.toBeOnTheScreen()
    );
  });

  it("stays enabled after a forced sign-out", async () => {
    const services = await signInWithLock();

    await endSession(services, { isForced: true });
    await startSession(services.secureStorage, TOKENS);

    expect(useAppLockStore.getState().isEnabled).toBe(true);
  });

  it("starts unlocked after a sign-in", async () => {
    const services = await signInWithLock();

    renderScreen(LockedContent, { services });

    expect(await screen.findByText("Case notes")).toBeOnTheScreen();
  });

  it("starts locked when it mounts again after a sign-in", async () => {
    const services = await signInWithLock();
    renderScreen(LockedContent, { services });
    screen.unmount();

    renderScreen(LockedContent, { services });

    await screen.findByRole("button", { name: "Unlock", busy: false });
    expect(screen.queryByText("Case notes")).toBeNull();
  });

  it.each([
    [30_000, false],
    [60_000, true],
  ])("after %i ms in the background, locks: %s", async (durationMs, isLocked) => {
    renderLock(jest.fn().mockResolvedValueOnce(true).mockResolvedValue(false));
    await screen.findByText("Case notes");

    await backgroundApp(durationMs);

    expect(screen.queryByText("Sutura is locked") !== null).toBe(isLocked);
  });
});
