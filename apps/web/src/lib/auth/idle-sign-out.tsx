import { millisecondsInMinute } from "date-fns/constants";
import { type PropsWithChildren, useEffect } from "react";
import { IdleTimerProvider, useIdleTimerContext } from "react-idle-timer";
import { IDLE_TIMEOUT_MINUTES, signOut } from "./auth-session";

const TAB_SYNC_INTERVAL_MS = 1000;

/** Signs out once no tab has seen any input for IDLE_TIMEOUT_MINUTES. */
export function IdleSignOut({ children }: PropsWithChildren) {
  return (
    <IdleTimerProvider
      crossTab
      onIdle={() => signOut("idle")}
      syncTimers={TAB_SYNC_INTERVAL_MS}
      timeout={IDLE_TIMEOUT_MINUTES * millisecondsInMinute}
    >
      {children}
    </IdleTimerProvider>
  );
}

/** Counts as activity in every tab while the component is mounted, as a live call does. */
export function usePreventIdleSignOut(): void {
  const { activate } = useIdleTimerContext();

  useEffect(() => {
    const interval = setInterval(() => activate(), millisecondsInMinute);
    return () => clearInterval(interval);
  }, [activate]);
}
