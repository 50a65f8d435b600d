import {
  AndroidImportance,
  addNotificationResponseReceivedListener,
  addPushTokenListener,
  clearLastNotificationResponse,
  type DevicePushToken,
  dismissAllNotificationsAsync,
  getDevicePushTokenAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  type Notification,
  type NotificationPermissionsStatus,
  type NotificationResponse,
  requestPermissionsAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  unregisterForNotificationsAsync,
} from "expo-notifications";
import { Platform } from "react-native";
import {
  type DeviceToken,
  PUSH_DATA_SCHEMA,
  type PushData,
  type PushPermission,
  type PushService,
} from "../push-service";

// The server addresses each push to the channel whose id is its kind.
const CHANNEL_NAMES: Record<PushData["kind"], string> = {
  message: "Messages",
  session_reminder: "Session reminders",
};

function parsePushData(notification: Notification): PushData | undefined {
  return PUSH_DATA_SCHEMA.safeParse(notification.request.content.data).data;
}

function convertToken({ type, data }: DevicePushToken): DeviceToken {
  return { token: data, platform: type === "ios" ? "ios" : "android" };
}

// Android 13 reports the status "denied" before the first request, so canAskAgain decides.
function convertPermission({
  granted,
  canAskAgain,
}: NotificationPermissionsStatus): PushPermission {
  if (granted) {
    return "granted";
  }
  return canAskAgain ? "undetermined" : "denied";
}

async function createChannels(): Promise<void> {
  if (Platform.OS === "android") {
    await Promise.all(
      Object.entries(CHANNEL_NAMES).map(([id, name]) =>
        setNotificationChannelAsync(id, {
          name,
          importance: AndroidImportance.HIGH,
        })
      )
    );
  }
}

// While the app is open, a message already shows in Chats, so only a reminder interrupts.
setNotificationHandler({
  handleNotification(notification) {
    const isReminder = parsePushData(notification)?.kind === "session_reminder";
    return Promise.resolve({
      shouldShowBanner: isReminder,
      shouldShowList: isReminder,
      shouldPlaySound: isReminder,
      shouldSetBadge: false,
    });
  },
});

export const devicePushService: PushService = {
  getPermission: async () => convertPermission(await getPermissionsAsync()),

  async requestPermission() {
    // Android 13 shows its prompt only once a channel exists.
    await createChannels();
    return convertPermission(await requestPermissionsAsync());
  },

  async getToken() {
    // Android 12 grants the permission without a request.
    await createChannels();
    return convertToken(await getDevicePushTokenAsync());
  },

  async unregisterDevice() {
    clearLastNotificationResponse();
    await dismissAllNotificationsAsync();
    await unregisterForNotificationsAsync();
  },

  addTokenListener(listener) {
    const subscription = addPushTokenListener((token) =>
      listener(convertToken(token))
    );
    return () => subscription.remove();
  },

  addTapListener(listener) {
    function handleResponse(response: NotificationResponse | null) {
      const data = response && parsePushData(response.notification);
      if (data) {
        clearLastNotificationResponse();
        listener(data);
      }
    }
    const subscription =
      addNotificationResponseReceivedListener(handleResponse);
    handleResponse(getLastNotificationResponse());
    return () => subscription.remove();
  },
};
