import { addEventListener as addNetworkListener } from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { useEffect } from "react";
import { probeServer } from "@/lib/api/connectivity";
import { realtime } from "./realtime";
import { useRealtimeEvent } from "./use-realtime-event";

/** Keeps the socket open while the component is mounted. */
export function useRealtimeConnection(): void {
  useRealtimeEvent(
    "connection.opened",
    () => onlineManager.isOnline() || probeServer()
  );
  useRealtimeEvent("connection.closed", probeServer);

  useEffect(() => {
    realtime.start();
    return realtime.stop;
  }, []);

  // A socket dies without notice when the app is suspended or the phone changes networks.
  useEffect(() => addNetworkListener(realtime.checkConnection), []);
  useEffect(() => onlineManager.subscribe(realtime.checkConnection), []);
  useEffect(
    () =>
      focusManager.subscribe(
        (isFocused) => isFocused && realtime.checkConnection()
      ),
    []
  );
}
