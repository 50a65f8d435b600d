import { getWallClock } from "@sutura/domain/time";
import { useCurrentUser } from "@/lib/auth/current-user";

/** Returns the yyyy-MM-dd date in the profile's time zone, which is the server's rule for cases. */
export function useToday(): string {
  return getWallClock(new Date(), useCurrentUser().timezone).date;
}
