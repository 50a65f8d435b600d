import {
  addEventListener as addNetworkListener,
  configure as configureNetInfo,
  type NetInfoState,
} from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { useEffect, useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { publicClient } from "./public-client";

const PROBE_INTERVAL_MS = 5000;

// NetInfo would otherwise poll a Google address. Reachability here means Sutura's own server.
configureNetInfo({ reachabilityShouldRun: () => false });

/** Whether the last request reached the server. */
export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () =>
    onlineManager.isOnline()
  );
}

/** Sends a cheap request, whose outcome the client reports to onlineManager. */
export async function probeServer(): Promise<void> {
  await Promise.allSettled([publicClient.GET("/health")]);
}

/** NetInfo also reports the initial state and changes of signal strength, which need no request. */
function probeOnMismatch({ isConnected }: NetInfoState): void {
  if (isConnected !== onlineManager.isOnline()) {
    probeServer();
  }
}

export function useConnectivityMonitor(): void {
  const isOnline = useIsOnline();

  useEffect(() => addNetworkListener(probeOnMismatch), []);

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) =>
      focusManager.setFocused(state === "active")
    );
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (!isOnline) {
      const interval = setInterval(probeServer, PROBE_INTERVAL_MS);
      return () => clearInterval(interval);
    }
  }, [isOnline]);
}
