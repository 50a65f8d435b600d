export const MENTOR_SCREENS = {};
