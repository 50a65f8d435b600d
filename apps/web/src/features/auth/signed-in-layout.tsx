import { useQuery } from "@tanstack/react-query";
import { Outlet, useRouter } from "@tanstack/react-router";
import { useEffect } from "react";
import { DialogHost } from "@/components/ui/dialog-host";
import { subscribeToSignOuts, useAuthStore } from "@/lib/auth/auth-session";
import {
  CURRENT_USER_QUERY,
  CurrentUserContext,
} from "@/lib/auth/current-user";
import { IdleSignOut } from "@/lib/auth/idle-sign-out";
import { useThemeStore } from "@/lib/theme-store";

function CurrentUserOutlet() {
  const { data: currentUser } = useQuery(CURRENT_USER_QUERY);
  const theme = currentUser?.theme;

  useEffect(subscribeToSignOuts, []);
  useEffect(() => {
    if (theme) {
      useThemeStore.setState({ preference: theme });
    }
  }, [theme]);

  return currentUser ? (
    <CurrentUserContext value={currentUser}>
      <IdleSignOut>
        <Outlet />
        <DialogHost />
      </IdleSignOut>
    </CurrentUserContext>
  ) : null;
}

/** After a forced sign-out, signing in again returns to the same page. */
function SignInRedirect() {
  const router = useRouter();

  useEffect(() => {
    const isForced = useAuthStore.getState().signOutReason !== "requested";
    const redirect = isForced ? router.state.resolvedLocation?.href : undefined;
    router.navigate({ to: "/sign-in", search: { redirect }, replace: true });
  }, [router]);

  return null;
}

/** Unmounts every page at sign-out, so that no unsaved form can block it. */
export function SignedInLayout() {
  const isSignedIn = useAuthStore((state) => state.session !== null);
  return isSignedIn ? <CurrentUserOutlet /> : <SignInRedirect />;
}
