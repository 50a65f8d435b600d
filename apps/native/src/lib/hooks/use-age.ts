import { formatAge } from "@sutura/domain/time";
import { useCurrentUser } from "@/lib/auth/current-user";
import { useCurrentTime } from "./use-current-time";

/** Returns the formatted age of timestamp, which advances while a memoized row stays mounted. */
export function useAge(timestamp: string): string {
  return formatAge(timestamp, useCurrentUser().timezone, useCurrentTime());
}
