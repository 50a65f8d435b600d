export const ORGANIZATION_SCREENS = {};
