export const SUPPORT_SCREENS = {};
