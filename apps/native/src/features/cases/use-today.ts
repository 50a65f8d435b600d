import { getWallClock } from "@sutura/domain/time";
import { useCurrentUser } from "@/lib/auth/current-user";
import { useCurrentTime } from "@/lib/hooks/use-current-time";

/** Returns the yyyy-MM-dd date in the profile's time zone, which is the latest date that a case can have. */
export function useToday(): string {
  return getWallClock(useCurrentTime(), useCurrentUser().timezone).date;
}
