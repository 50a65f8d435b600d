import { use } from "react";
import { CurrentUserContext } from "@/lib/auth/current-user";

export function useIsSignedOut(): boolean {
  return use(CurrentUserContext) === null;
}

/** Onboarding ends when Profile setup saves a name. */
export function useIsOnboarding(): boolean {
  return use(CurrentUserContext)?.displayName === "";
}

export function useIsMember(): boolean {
  return Boolean(use(CurrentUserContext)?.displayName);
}

export function useIsVerifiedProvider(): boolean {
  return Boolean(use(CurrentUserContext)?.isVerified);
}
