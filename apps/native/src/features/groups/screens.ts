export const GROUP_SCREENS = {};
export const GROUP_PROVIDER_SCREENS = {};
