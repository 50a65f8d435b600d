import { getFirstName } from "@sutura/domain/text";
import { formatTime } from "@sutura/domain/time";
import { TabHeader } from "@/components/ui/tab-header";
import { NotificationBell } from "@/features/notifications/notification-bell";
import { useCurrentUser } from "@/lib/auth/current-user";
import { useCurrentTime } from "@/lib/hooks/use-current-time";

function getGreeting(localTime: string): string {
  if (localTime < "12:00") {
    return "Good morning";
  }
  return localTime < "18:00" ? "Good afternoon" : "Good evening";
}

export function FeedHeader() {
  const { displayName, timezone } = useCurrentUser();
  const greeting = getGreeting(formatTime(useCurrentTime(), timezone));
  return (
    <TabHeader
      action={<NotificationBell />}
      overline={`${greeting}, ${getFirstName(displayName)}`}
      title="Feed"
    />
  );
}
