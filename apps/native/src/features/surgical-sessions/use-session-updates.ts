import { useRealtimeEvent } from "@/lib/realtime/use-realtime-event";
import { invalidateAllSessions, invalidateSession } from "./session-queries";

export function useSessionUpdates(): void {
  useRealtimeEvent("session.updated", ({ sessionId }) =>
    invalidateSession(sessionId)
  );
  // The server does not replay events that it sent while the socket was closed.
  useRealtimeEvent("connection.opened", invalidateAllSessions);
}
