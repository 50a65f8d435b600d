export const MODERATION_SCREENS = {};
