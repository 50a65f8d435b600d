export const LIVE_SESSION_SCREENS = {};
