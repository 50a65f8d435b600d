import {
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from "expo-notifications";
import { Platform } from "react-native";
import { devicePushService } from "./device-push-service";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const MESSAGE_DATA = {
  kind: "message",
  targetId: "3f0e7b1c-5a42-4c8e-9d10-2b6f4a7c8e91",
};
const [[{ handleNotification }]] = setNotificationHandler.mock.calls;

function buildResponse(data) {
  return { notification: { request: { content: { data } } } };
}

function emitTap(data) {
  addNotificationResponseReceivedListener.mock.lastCall[0](buildResponse(data));
}

describe("devicePushService", () => {
  it.each([
    [{ status: "granted", granted: true, canAskAgain: true }, "granted"],
    [{ status: "denied", granted: false, canAskAgain: true }, "undetermined"],
    [{ status: "denied", granted: false, canAskAgain: false }, "denied"],
  ])("converts the permission %j to %s", async (status, expectedPermission) => {
    getPermissionsAsync.mockResolvedValueOnce(status);

    expect(await devicePushService.getPermission()).toBe(expectedPermission);
  });

  it("creates Android's channels before it requests the permission", async () => {
    let channelIds: string[] = [];
    requestPermissionsAsync.mockImplementationOnce(() => {
      channelIds = setNotificationChannelAsync.mock.calls.map(([id]) => id);
      return { granted: true };
    });

    await devicePushService.requestPermission();

    expect(channelIds).toEqual(
      Platform.select({ android: ["message", "session_reminder"], ios: [] })
    );
  });

  it("reports a tap while the app runs", () => {
    const listener = jest.fn();
    devicePushService.addTapListener(listener);

    emitTap(MESSAGE_DATA);

    expect(listener.mock.calls).toEqual([[MESSAGE_DATA]]);
  });

  it("consumes the tap that started the app", () => {
    const listener = jest.fn();
    getLastNotificationResponse.mockReturnValueOnce(
      buildResponse(MESSAGE_DATA)
    );

    devicePushService.addTapListener(listener);

    expect(listener).toHaveBeenCalledWith(MESSAGE_DATA);
    expect(clearLastNotificationResponse).toHaveBeenCalled();
  });

  it("ignores a tap on a notification with other data", () => {
    const listener = jest.fn();
    devicePushService.addTapListener(listener);

    emitTap({ kind: "message", targetId: "../me" });

    expect(listener).not.toHaveBeenCalled();
  });

  it.each([
    ["message", false],
    ["session_reminder", true],
  ])("sets shouldShowBanner of a foreground %s to %s", async (kind, shouldShowBanner) => {
    const { notification } = buildResponse({ ...MESSAGE_DATA, kind });

    expect(await handleNotification(notification)).toMatchObject({
      shouldShowBanner,
    });
  });
});
