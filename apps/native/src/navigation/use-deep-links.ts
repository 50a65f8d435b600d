import {
  findFocusedRoute,
  getStateFromPath,
  type ParamListBase,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { useEffect, useState } from "react";
import { AUTH_SCREENS } from "@/features/auth/screens";
import { LEGAL_SCREENS } from "@/features/legal/screens";
import {
  useIsMember,
  useIsSignedOut,
  useIsVerifiedProvider,
} from "./conditions";

type LinkState = NonNullable<ReturnType<typeof getStateFromPath>>;
type LinkConfig = Parameters<typeof getStateFromPath<ParamListBase>>[1];

const PROVIDER_TAB_NAMES = ["Calendar", "Cases"];

// These outlive the navigation container, which remounts for each user.
let hasHandledLaunchUrl = false;
let deferredState: LinkState | null = null;

function guardProviderTab(state: LinkState, isVerified: boolean): LinkState {
  const tabName = findFocusedRoute(state)?.name ?? "";
  return isVerified || !PROVIDER_TAB_NAMES.includes(tabName)
    ? state
    : {
        routes: [
          { name: "Home" },
          { name: "ProviderTab", params: { tabName } },
        ],
      };
}

/** Returns the container's linking props. A link to a member's screen waits for sign-in and onboarding. */
export function useDeepLinks() {
  const navigationRef = useNavigationContainerRef<ParamListBase>();
  const [isReady, setIsReady] = useState(false);
  const isSignedOut = useIsSignedOut();
  const isMember = useIsMember();
  const isVerified = useIsVerifiedProvider();

  useEffect(() => {
    if (isReady && isMember && deferredState) {
      navigationRef.resetRoot(guardProviderTab(deferredState, isVerified));
      deferredState = null;
    }
  }, [isReady, isMember, isVerified, navigationRef]);

  function resolvePath(
    path: string,
    config: LinkConfig
  ): LinkState | undefined {
    // The container reads the launch URL again each time it mounts.
    if (!config || (hasHandledLaunchUrl && !isReady)) {
      return;
    }
    const state = getStateFromPath(path, config);
    if (!state) {
      return;
    }
    const screenName = findFocusedRoute(state)?.name ?? "";
    if (screenName in AUTH_SCREENS && !isSignedOut) {
      return;
    }
    if (isMember) {
      return guardProviderTab(state, isVerified);
    }
    if (screenName in AUTH_SCREENS || screenName in LEGAL_SCREENS) {
      return getStateFromPath(path, {
        ...config,
        initialRouteName: isSignedOut ? "Welcome" : "RoleChoice",
      });
    }
    deferredState = state;
  }

  return {
    ref: navigationRef,
    linking: {
      enabled: true,
      prefixes: ["sutura://"],
      // A link's screen is stacked on this one, so that Back always leads somewhere.
      config: { initialRouteName: "Home" },
      getStateFromPath: resolvePath,
    },
    onReady() {
      hasHandledLaunchUrl = true;
      setIsReady(true);
    },
  };
}
