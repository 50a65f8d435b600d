import { getEndTime } from "@sutura/domain/surgical-sessions";
import { formatTime } from "@sutura/domain/time";
import { isWithinInterval, subMinutes } from "date-fns";
import { Notice } from "@/components/ui/notice";
import type { SurgicalSession } from "@/features/surgical-sessions/session-queries";
import { useSessionExtension } from "@/features/surgical-sessions/use-session-extension";
import { useCurrentUser } from "@/lib/auth/current-user";
import { useCurrentTime } from "@/lib/hooks/use-current-time";

const NOTICE_PERIOD_MIN = 15;

/** Lets the host extend the session in its last minutes, since leaving the call to do so would end it. */
export function ExtensionNotice({ session }: { session: SurgicalSession }) {
  const { timezone } = useCurrentUser();
  const { canExtend, chooseExtension } = useSessionExtension(session);
  const endTime = getEndTime(session);
  const isEnding = isWithinInterval(useCurrentTime(), {
    start: subMinutes(endTime, NOTICE_PERIOD_MIN),
    end: endTime,
  });

  return canExtend && isEnding ? (
    <Notice
      action={{ label: "Extend", onPress: chooseExtension }}
      icon="clock"
      message={`Nobody new can join after ${formatTime(endTime, timezone)}.`}
    />
  ) : null;
}
