import { CaseReviewsScreen } from "./case-reviews-screen";

export const CASE_REVIEW_SCREENS = {
  CaseReviews: { screen: CaseReviewsScreen, linking: "reviews" },
};
