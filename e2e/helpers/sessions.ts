import type { Page } from "@playwright/test";
import { readData } from "@sutura/api/client";
import type { Schemas } from "@sutura/api/types";
import {
  type Account,
  createAccount,
  createVerifiedProvider,
} from "./accounts";
import { fillField } from "./actions";
import { fillDateField } from "./date-picker";

const MINUTE_MS = 60_000;

/** A device whose time zone differs from the default profiles of createHost and createInvitee. */
export const NEW_YORK_DEVICE = { timezoneId: "America/New_York" };

export function createHost(timezone = "Asia/Tokyo"): Promise<Account> {
  return createVerifiedProvider("Haruto Mori", timezone);
}

export function createInvitee(displayName = "Bisi Afolabi"): Promise<Account> {
  return createAccount({ displayName, timezone: "Africa/Lagos" });
}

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

export async function fillSessionForm(
  page: Page,
  date: string,
  time: string
): Promise<void> {
  await fillField(page, "Title", "Thyroid teaching");
  await fillField(page, "Procedure", "Hemithyroidectomy");
  await fillDateField(page, "Date", date);
  await fillDateField(page, "Start", time);
}
