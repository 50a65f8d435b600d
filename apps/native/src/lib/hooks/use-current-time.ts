import { useEffect, useState } from "react";

/** Returns the time, and renders again every intervalMs. */
export function useCurrentTime(intervalMs = 30_000): Date {
  const [currentTime, setCurrentTime] = useState(() => new Date());

  useEffect(() => {
    const interval = setInterval(() => setCurrentTime(new Date()), intervalMs);
    return () => clearInterval(interval);
  }, [intervalMs]);

  return currentTime;
}
