import { ChangePasswordScreen } from "./change-password-screen";
import { DevicesScreen } from "./devices-screen";
import { PrivacyAndSecurityScreen } from "./privacy-and-security-screen";

export const ACCOUNT_SCREENS = {
  PrivacyAndSecurity: { screen: PrivacyAndSecurityScreen, linking: "account" },
  ChangePassword: { screen: ChangePasswordScreen, linking: "account/password" },
  Devices: { screen: DevicesScreen, linking: "account/devices" },
};
