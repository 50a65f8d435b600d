import { NotificationSettingsScreen } from "./notification-settings-screen";
import { NotificationsScreen } from "./notifications-screen";

export const NOTIFICATION_SCREENS = {
  Notifications: { screen: NotificationsScreen, linking: "notifications" },
  NotificationSettings: {
    screen: NotificationSettingsScreen,
    linking: "notifications/settings",
  },
};
