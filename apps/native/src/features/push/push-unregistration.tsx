import { onlineManager } from "@tanstack/react-query";
import { useEffect } from "react";
import { useAuthStore } from "@/lib/auth/auth-store";
import { useServices } from "@/services/app-services";

/**
 * Invalidates the device's token while nobody is signed in, since the server does not learn of an
 * offline sign-out. A failed attempt is repeated on reconnection and at the next start.
 */
export function PushUnregistration() {
  const { push } = useServices();
  const isSignedOut = useAuthStore((state) => state.session === null);

  useEffect(() => {
    if (isSignedOut) {
      const attemptUnregistration = () =>
        Promise.allSettled([push.unregisterDevice()]);
      attemptUnregistration();
      return onlineManager.subscribe(attemptUnregistration);
    }
  }, [isSignedOut, push]);

  return null;
}
