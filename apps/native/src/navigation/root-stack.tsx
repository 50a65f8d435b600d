import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { SheetHost } from "@/components/ui/sheet";
import { ACCOUNT_SCREENS } from "@/features/account/screens";
import { AUTH_SCREENS } from "@/features/auth/screens";
import { CALENDAR_SCREENS } from "@/features/calendar/screens";
import { CASE_REVIEW_SCREENS } from "@/features/case-reviews/screens";
import { CASE_SCREENS } from "@/features/cases/screens";
import { CHAT_SCREENS } from "@/features/chat/screens";
import {
  GROUP_PROVIDER_SCREENS,
  GROUP_SCREENS,
} from "@/features/groups/screens";
import { LEGAL_SCREENS } from "@/features/legal/screens";
import { LIVE_SESSION_SCREENS } from "@/features/live-session/screens";
import { MEDIA_SCREENS } from "@/features/media/screens";
import { MENTOR_SCREENS } from "@/features/mentors/screens";
import { MODERATION_SCREENS } from "@/features/moderation/screens";
import { NOTIFICATION_SCREENS } from "@/features/notifications/screens";
import { ONBOARDING_SCREENS } from "@/features/onboarding/screens";
import { ORGANIZATION_SCREENS } from "@/features/organizations/screens";
import { POST_SCREENS } from "@/features/posts/screens";
import { PROFILE_SCREENS } from "@/features/profile/screens";
import { SUPPORT_SCREENS } from "@/features/support/screens";
import {
  SURGICAL_SESSION_PROVIDER_SCREENS,
  SURGICAL_SESSION_SCREENS,
} from "@/features/surgical-sessions/screens";
import {
  VERIFICATION_PROVIDER_SCREENS,
  VERIFICATION_SCREENS,
} from "@/features/verification/screens";
import { VerificationGuard } from "@/features/verification/verification-prompt";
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
        ...ACCOUNT_SCREENS,
        ...MEDIA_SCREENS,
        ...GROUP_SCREENS,
        ...ORGANIZATION_SCREENS,
        ...MENTOR_SCREENS,
        ...VERIFICATION_SCREENS,
        ...SUPPORT_SCREENS,
        ...MODERATION_SCREENS,
        ...NOTIFICATION_SCREENS,
        ...CHAT_SCREENS,
        ...SURGICAL_SESSION_SCREENS,
        ...LIVE_SESSION_SCREENS,
      },
    },
    VerifiedProvider: {
      if: useIsMember,
      screenLayout: ({ children }) => (
        <VerificationGuard>{children}</VerificationGuard>
      ),
      screens: {
        ...VERIFICATION_PROVIDER_SCREENS,
        ...GROUP_PROVIDER_SCREENS,
        ...SURGICAL_SESSION_PROVIDER_SCREENS,
        ...CALENDAR_SCREENS,
        ...CASE_SCREENS,
        ...CASE_REVIEW_SCREENS,
      },
    },
    Everyone: { screens: LEGAL_SCREENS },
  },
});

type RootStackType = typeof RootStack;

declare module "@react-navigation/core" {
  interface RootNavigator extends RootStackType {}
}
