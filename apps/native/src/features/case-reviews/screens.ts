export const CASE_REVIEW_SCREENS = {};
