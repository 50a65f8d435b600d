import { useEffect, useState } from "react";

const TICK_INTERVAL_MS = 1000;

export function formatCallDuration(durationSeconds: number): string {
  const hours = Math.floor(durationSeconds / 3600);
  const minutesAndSeconds = [Math.floor(durationSeconds / 60), durationSeconds]
    .map((value) => String(value % 60).padStart(2, "0"))
    .join(":");
  return hours > 0 ? `${hours}:${minutesAndSeconds}` : minutesAndSeconds;
}

/** Returns the formatted time since the component mounted. */
export function useCallDuration(): string {
  const [durationSeconds, setDurationSeconds] = useState(0);

  useEffect(() => {
    const startedAtMs = Date.now();
    const interval = setInterval(
      () => setDurationSeconds(Math.round((Date.now() - startedAtMs) / 1000)),
      TICK_INTERVAL_MS
    );
    return () => clearInterval(interval);
  }, []);

  return formatCallDuration(durationSeconds);
}
