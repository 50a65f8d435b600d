import { expect, type Page } from "@playwright/test";
import { readData } from "@sutura/api/client";
import {
  type Account,
  createAccount,
  getSeededAccount,
} from "../helpers/accounts";
import {
  fillField,
  getButton,
  getVisibleText,
  openTab,
} from "../helpers/actions";
import { captureScreen } from "../helpers/capture";
import { fillDateField } from "../helpers/date-picker";
import { test } from "../helpers/fixtures";
import {
  abortRequests,
  failRequests,
  restoreRequests,
  stallRequests,
} from "../helpers/network";
import { createSession, getTimeAfter } from "../helpers/sessions";

const WEEK_MIN = 7 * 24 * 60;

async function findSessionPath(
  account: Account,
  title: string
): Promise<string> {
  const { items } = await readData(
    account.api.GET("/calendar", {
      params: { query: { endsAfter: getTimeAfter(-WEEK_MIN) } },
    })
  );
  return `/sessions/${items.find((entry) => entry.title === title)?.id}`;
}

async function captureWithText(
  page: Page,
  text: string,
  name: string
): Promise<void> {
  await expect(getVisibleText(page, text).first()).toBeVisible();
  await captureScreen(page, name);
}

test("calendar", async ({ openPhone }) => {
  const page = await openPhone(await getSeededAccount("provider"));
  await captureWithText(page, "4 attending", "session-banner");

  await openTab(page, "Calendar");
  await captureWithText(page, "Ward round", "calendar-month");
  await getButton(page, "Previous month").click();
  await captureWithText(page, "Nothing planned", "calendar-empty-day");
  await page.getByRole("radio", { name: "Agenda" }).click();
  await captureWithText(page, "Reply needed", "calendar-agenda");
  await getVisibleText(page, "Outreach clinic").click();
  await captureWithText(page, "Save event", "calendar-event");

  await abortRequests(page);
  await page.goto("/calendar");
  await captureWithText(page, "You’re offline.", "calendar-offline");
});

test("calendar without entries", async ({ openPhone }) => {
  const page = await openPhone(
    await createAccount({ displayName: "Ruth Mwale", verification: "verified" })
  );
  await stallRequests(page, "/calendar*");
  await openTab(page, "Calendar");
  await captureScreen(page, "calendar-loading");

  await failRequests(page, "/calendar*");
  await page.getByRole("radio", { name: "Agenda" }).click();
  await captureWithText(page, "This didn’t load", "calendar-error");

  await restoreRequests(page);
  await getButton(page, "Retry").click();
  await captureWithText(page, "Nothing coming up", "calendar-empty");

  await page.goto("/calendar/events/new");
  await captureWithText(page, "Save event", "calendar-event-new");
});

test("session detail", async ({ openPhone }) => {
  const account = await getSeededAccount("provider");
  const page = await openPhone(
    account,
    await findSessionPath(account, "Hernia case review")
  );
  await captureWithText(page, "Decline", "session-invitation");

  await page.goto(await findSessionPath(account, "First laparoscopic list"));
  await captureWithText(page, "You’re going", "session-accepted");
  await page.goto(
    await findSessionPath(
      await getSeededAccount("mentor"),
      "Knot tying on camera"
    )
  );
  await captureWithText(page, "Add me to this session", "session-group");
  await page.goto(await findSessionPath(account, "Sigmoid volvulus"));
  await captureWithText(page, "Log this case", "session-ended");
});

test("session cancellation", async ({ openPhone }) => {
  const host = await createAccount({
    displayName: "Ruth Mwale",
    verification: "verified",
  });
  const page = await openPhone(
    host,
    `/sessions/${(await createSession(host)).id}`
  );
  await captureWithText(page, "Join session", "session-joinable");

  await getButton(page, "Session options").click();
  await captureScreen(page, "session-options");
  await getButton(page, "Cancel session").click();
  await captureWithText(page, "Keep it", "session-cancel");
  await getButton(page, "Cancel session").click();
  await captureWithText(
    page,
    "This session was cancelled.",
    "session-cancelled"
  );
});

test("session editor", async ({ openPhone }) => {
  const account = await getSeededAccount("provider");
  const page = await openPhone(account, "/sessions/new");
  await captureWithText(page, "Schedule session", "session-new");
  await fillField(page, "Duration in minutes", "600");
  await getButton(page, "Schedule session").click();
  await captureWithText(page, "Give the session a title.", "session-invalid");

  const editPage = await openPhone(
    account,
    `${await findSessionPath(account, "Burn contracture release")}/edit`
  );
  await fillDateField(editPage, "Start", "15:00");
  await getButton(editPage, "Choose a group").scrollIntoViewIfNeeded();
  await captureScreen(editPage, "session-edit");
  await getButton(editPage, "Save changes").click();
  await captureWithText(editPage, "This time overlaps", "session-overlap");
});
