export const CALENDAR_SCREENS = {};
