import { refetchRoute } from "@/lib/realtime/refetch-route";
import { useRealtimeEvent } from "@/lib/realtime/use-realtime-event";

// The event does not say what happened. Only the queries of mounted screens send a request.
const AFFECTED_ROUTES = [
  "/notifications",
  "/notifications/unread-count",
  "/me",
  "/me/verification",
  "/me/groups",
  "/groups/{group_id}",
  "/groups/{group_id}/join-requests",
  "/posts/{post_id}",
  "/posts/{post_id}/comments",
  "/support-tickets",
  "/support-tickets/{ticket_id}",
] as const;

function refetchAffectedRoutes() {
  return Promise.all(AFFECTED_ROUTES.map((path) => refetchRoute(path)));
}

export function useNotificationUpdates(): void {
  useRealtimeEvent("notification.new", refetchAffectedRoutes);
  // Events that were sent while the socket was closed are not replayed.
  useRealtimeEvent("connection.opened", () =>
    Promise.all([
      refetchRoute("/notifications"),
      refetchRoute("/notifications/unread-count"),
    ])
  );
}
