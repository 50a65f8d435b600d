import { readData } from "@sutura/api/client";
import type { Schemas } from "@sutura/api/types";
import type { Account } from "./accounts";

const MINUTE_MS = 60_000;

export function getTimeAfter(
  minuteCount: number,
  instant: Date | string = new Date()
): string {
  return new Date(
    new Date(instant).getTime() + minuteCount * MINUTE_MS
  ).toISOString();
}

/** By default the session starts in 5 minutes, so it can be joined. */
export function createSession(
  host: Account,
  fields: Partial<Schemas["SessionCreateRequest"]> = {}
): Promise<Schemas["SessionResponse"]> {
  const body = {
    title: "Hernia case review",
    procedure: "Open inguinal hernia repair",
    startAt: getTimeAfter(5),
    durationMin: 60,
    ...fields,
  };
  return readData(host.api.POST("/sessions", { body }));
}
