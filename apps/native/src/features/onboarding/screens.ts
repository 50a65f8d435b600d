import { REDACTION_SCREENS } from "@/features/media/screens";
import { ProfileSetupScreen } from "./profile-setup-screen";
import { RoleChoiceScreen } from "./role-choice-screen";
import { VerificationSetupScreen } from "./verification-setup-screen";

export const ONBOARDING_SCREENS = {
  RoleChoice: { screen: RoleChoiceScreen },
  VerificationSetup: { screen: VerificationSetupScreen },
  ProfileSetup: { screen: ProfileSetupScreen },
  ...REDACTION_SCREENS,
};
