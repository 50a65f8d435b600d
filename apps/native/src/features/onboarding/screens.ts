import { ProfileSetupScreen } from "./profile-setup-screen";
import { RoleChoiceScreen } from "./role-choice-screen";

export const ONBOARDING_SCREENS = {
  RoleChoice: { screen: RoleChoiceScreen },
  ProfileSetup: { screen: ProfileSetupScreen },
};
