import { usePreventScreenCapture } from "expo-screen-capture";
import { type ReactNode, useEffect, useState } from "react";
import { AppState, Keyboard, Platform, View } from "react-native";
import { useAuthStore } from "@/lib/auth/auth-store";
import { useAppLockStore } from "./app-lock-store";
import { IsAppLockedContext } from "./is-app-locked-context";
import { LockScreen } from "./lock-screen";

// Long enough to take a photo or answer a system prompt without unlocking again.
const LOCK_DELAY_MS = 60_000;

/** Android takes the app switcher's snapshot before JavaScript can cover the screen. */
function ScreenCaptureBlock() {
  usePreventScreenCapture();
  return null;
}

/** Covers its children instead of unmounting them, so that a call or a half-written form continues. */
export function AppLock({ children }: { children: ReactNode }) {
  // A sign-out remounts this component before it resets the store.
  const isSignedIn = useAuthStore((state) => state.session !== null);
  const isEnabled = useAppLockStore((state) => state.isEnabled) && isSignedIn;
  const [isLocked, setIsLocked] = useState(
    () => isEnabled && !useAuthStore.getState().isFreshSignIn
  );
  const [isActive, setIsActive] = useState(true);

  // The store outlives this component when Android recreates the activity, and that start must be locked.
  useEffect(() => {
    if (isSignedIn) {
      useAuthStore.setState({ isFreshSignIn: false });
    }
  }, [isSignedIn]);

  useEffect(() => {
    let inactiveSinceMs: number | undefined;
    const subscription = AppState.addEventListener("change", (state) => {
      setIsActive(state === "active");
      inactiveSinceMs ??= Date.now();
      if (state === "active") {
        if (
          isEnabled &&
          Math.abs(Date.now() - inactiveSinceMs) >= LOCK_DELAY_MS
        ) {
          Keyboard.dismiss();
          setIsLocked(true);
        }
        inactiveSinceMs = undefined;
      }
    });
    return () => subscription.remove();
  }, [isEnabled]);

  return (
    <>
      <View aria-hidden={isLocked} className="flex-1" collapsable={false}>
        <IsAppLockedContext value={isLocked}>{children}</IsAppLockedContext>
      </View>
      {isEnabled && Platform.OS === "android" ? <ScreenCaptureBlock /> : null}
      {/* Keeps the content out of the app switcher's snapshot. */}
      {isEnabled && !isActive ? (
        <View className="absolute inset-0 bg-background" />
      ) : null}
      {isLocked ? (
        <View
          aria-label="App lock"
          aria-modal
          className="absolute inset-0"
          role="dialog"
        >
          <LockScreen onUnlock={() => setIsLocked(false)} />
        </View>
      ) : null}
    </>
  );
}
