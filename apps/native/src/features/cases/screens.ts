export const CASE_SCREENS = {};
