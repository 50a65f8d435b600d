import { onlineManager } from "@tanstack/react-query";
import { mockApi } from "@test/mock-api";
import { createMockPushService } from "@test/mock-push-service";
import { createMockServices } from "@test/mock-services";
import { pressButton } from "@test/press-button";
import { renderScreen } from "@test/render-screen";
import { act, screen, waitFor } from "@testing-library/react-native";
import { openSettings } from "expo-linking";
import { Button } from "@/components/ui/button";
import { useAuthStore } from "@/lib/auth/auth-store";
import { PushPermissionCard } from "./push-permission-card";
import { PushUnregistration } from "./push-unregistration";
import { usePushPermissionPrompt } from "./use-push-permission-prompt";
import { useTokenRegistration } from "./use-token-registration";

jest.mock("expo-linking", () => ({ openSettings: jest.fn() }));

function SendButton() {
  useTokenRegistration();
  const promptForPush = usePushPermissionPrompt();
  return <Button label="Send" onPress={() => promptForPush("messages")} />;
}

function renderWithPush(Component, permission = "granted") {
  const push = createMockPushService(permission);
  const requests = mockApi({ "PUT /me/device-token": {} });
  useAuthStore.setState({
    session: { userId: "user", accessToken: "access", refreshToken: "refresh" },
  });
  renderScreen(Component, { services: createMockServices({ push }) });
  return {
    push,
    listRegisteredTokens: () => requests.map(({ body }) => body.token),
  };
}

describe("token registration", () => {
  it("registers a token that the system rotated", async () => {
    const { push, listRegisteredTokens } = renderWithPush(SendButton);
    await waitFor(() => expect(listRegisteredTokens()).toHaveLength(1));

    act(() => {
      push.addTokenListener.mock.lastCall[0]({
        token: "second-token",
        platform: "ios",
      });
    });

    await waitFor(() =>
      expect(listRegisteredTokens()).toEqual(["first-token", "second-token"])
    );
  });

  it("registers once the user accepts the prompt", async () => {
    const { listRegisteredTokens } = renderWithPush(SendButton, "undetermined");
    await pressButton("Send");
    expect(listRegisteredTokens()).toEqual([]);

    await pressButton("Turn on notifications");

    await waitFor(() =>
      expect(listRegisteredTokens()).toEqual(["first-token"])
    );
  });
});

describe("push permission", () => {
  it("is not prompted for again after Not now", async () => {
    renderWithPush(SendButton, "undetermined");
    await pressButton("Send");
    await pressButton("Not now");

    await pressButton("Send");

    expect(screen.queryByText("Turn on notifications")).toBeNull();
  });

  it("leads to the system settings once it is denied", async () => {
    renderWithPush(PushPermissionCard, "denied");

    await pressButton("Open settings");

    expect(openSettings).toHaveBeenCalled();
  });
});

describe("PushUnregistration", () => {
  it("keeps the token of a signed-in user", () => {
    const { push } = renderWithPush(PushUnregistration);

    expect(push.unregisterDevice).not.toHaveBeenCalled();
  });

  it("repeats the failed attempt of an offline sign-out on reconnection", () => {
    const { push } = renderWithPush(PushUnregistration);
    push.unregisterDevice.mockRejectedValueOnce(
      new Error("SERVICE_NOT_AVAILABLE")
    );
    onlineManager.setOnline(false);
    act(() => useAuthStore.setState({ session: null }));

    onlineManager.setOnline(true);

    expect(push.unregisterDevice).toHaveBeenCalledTimes(2);
  });
});
