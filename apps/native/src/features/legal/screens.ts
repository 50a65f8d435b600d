import { PrivacyNoticeScreen, TermsScreen } from "./legal-screens";

export const LEGAL_SCREENS = {
  Terms: { screen: TermsScreen, linking: "terms" },
  PrivacyNotice: { screen: PrivacyNoticeScreen, linking: "privacy" },
};
