import { NotificationSettingsScreen } from "./notification-settings-screen";

export const NOTIFICATION_SCREENS = {
  NotificationSettings: {
    screen: NotificationSettingsScreen,
    linking: "notifications/settings",
  },
};
