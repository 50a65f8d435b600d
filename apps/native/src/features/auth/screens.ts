import { NewPasswordScreen } from "./new-password-screen";
import { RegisterScreen } from "./register-screen";
import { RegistrationCodeScreen } from "./registration-code-screen";
import { ResetPasswordScreen } from "./reset-password-screen";
import { SignInScreen } from "./sign-in-screen";
import { WelcomeScreen } from "./welcome-screen";

export const AUTH_SCREENS = {
  Welcome: { screen: WelcomeScreen, linking: "welcome" },
  SignIn: { screen: SignInScreen, linking: "sign-in" },
  Register: { screen: RegisterScreen, linking: "register" },
  RegistrationCode: { screen: RegistrationCodeScreen },
  ResetPassword: { screen: ResetPasswordScreen },
  NewPassword: { screen: NewPasswordScreen },
};
