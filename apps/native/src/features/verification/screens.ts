import { ProviderTabRedirect } from "./provider-tab-redirect";
import { VerificationScreen } from "./verification-screen";

export const VERIFICATION_SCREENS = {
  Verification: { screen: VerificationScreen, linking: "verification" },
};

export const VERIFICATION_PROVIDER_SCREENS = {
  ProviderTab: { screen: ProviderTabRedirect },
};
