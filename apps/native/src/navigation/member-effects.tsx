import { useCaseSync } from "@/features/cases/use-case-sync";
import { useChatSync } from "@/features/chat/use-chat-sync";
import { useNotificationUpdates } from "@/features/notifications/use-notification-updates";
import { usePushNotifications } from "@/features/push/use-push-notifications";
import { useSessionUpdates } from "@/features/surgical-sessions/use-session-updates";
import { useRealtimeConnection } from "@/lib/realtime/use-realtime-connection";

/** The work that continues on every screen while a member is signed in. */
export function MemberEffects() {
  useRealtimeConnection();
  useChatSync();
  useCaseSync();
  useNotificationUpdates();
  usePushNotifications();
  useSessionUpdates();
  return null;
}
