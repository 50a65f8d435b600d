import { onlineManager } from "@tanstack/react-query";
import { useEffect, useSyncExternalStore } from "react";
import { publicClient } from "./public-client";

const PROBE_INTERVAL_MS = 5000;

/** False from the browser's offline event or an unanswered request, until the connection returns. */
export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () =>
    onlineManager.isOnline()
  );
}

/** The browser fires no event when the server becomes reachable again, so this polls it while offline. */
export function useConnectivityMonitor(): void {
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isOnline) {
      const interval = setInterval(
        () => Promise.allSettled([publicClient.GET("/health")]),
        PROBE_INTERVAL_MS
      );
      return () => clearInterval(interval);
    }
  }, [isOnline]);
}
