import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { SheetHost } from "@/components/ui/sheet";
import { AUTH_SCREENS } from "@/features/auth/screens";
import { LEGAL_SCREENS } from "@/features/legal/screens";
import { MEDIA_SCREENS } from "@/features/media/screens";
import { ONBOARDING_SCREENS } from "@/features/onboarding/screens";
import { POST_SCREENS } from "@/features/posts/screens";
import { PROFILE_SCREENS } from "@/features/profile/screens";
import { useIsMember, useIsOnboarding, useIsSignedOut } from "./conditions";
import { HomeNavigator } from "./home-navigator";

/** The app opens on the first screen of the first group whose condition holds. */
export const RootStack = createNativeStackNavigator({
  layout: ({ children }) => <SheetHost>{children}</SheetHost>,
  screenOptions: { headerShown: false, orientation: "portrait_up" },
  groups: {
    SignedOut: { if: useIsSignedOut, screens: AUTH_SCREENS },
    Onboarding: { if: useIsOnboarding, screens: ONBOARDING_SCREENS },
    Member: {
      if: useIsMember,
      screens: {
        Home: HomeNavigator,
        ...POST_SCREENS,
        ...PROFILE_SCREENS,
        ...MEDIA_SCREENS,
      },
    },
    Everyone: { screens: LEGAL_SCREENS },
  },
});

type RootStackType = typeof RootStack;

declare module "@react-navigation/core" {
  interface RootNavigator extends RootStackType {}
}
