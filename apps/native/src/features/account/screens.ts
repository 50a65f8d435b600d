import { ChangePasswordScreen } from "./change-password-screen";
import { DeleteAccountScreen } from "./delete-account-screen";
import { DevicesScreen } from "./devices-screen";
import { InaccessibleContentScreen } from "./inaccessible-content-screen";
import { PrivacyAndSecurityScreen } from "./privacy-and-security-screen";

export const ACCOUNT_SCREENS = {
  PrivacyAndSecurity: { screen: PrivacyAndSecurityScreen, linking: "account" },
  ChangePassword: { screen: ChangePasswordScreen, linking: "account/password" },
  DeleteAccount: { screen: DeleteAccountScreen, linking: "account/delete" },
  Devices: { screen: DevicesScreen, linking: "account/devices" },
  InaccessibleContent: {
    screen: InaccessibleContentScreen,
    linking: "account/inaccessible-content",
  },
};
