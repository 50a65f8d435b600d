export const NOTIFICATION_SCREENS = {};
