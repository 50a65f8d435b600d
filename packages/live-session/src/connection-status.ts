import type { LiveSession } from "./types";

export function isConnected({ status }: LiveSession): boolean {
  return status === "good" || status === "poor";
}
