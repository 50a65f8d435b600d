import { getWallClock } from "@sutura/domain/time";
import { useCurrentUser } from "@/lib/auth/current-user";
import { useCurrentTime } from "./use-current-time";

/** Returns the date in the profile's time zone, as yyyy-MM-dd. */
export function useToday(): string {
  return getWallClock(useCurrentTime(), useCurrentUser().timezone).date;
}
