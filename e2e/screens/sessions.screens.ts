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
import { captureLoadedScreen, captureScreen } from "../helpers/capture";
import { fillDateField } from "../helpers/date-picker";
import { test } from "../helpers/fixtures";
import {
  abortRequests,
  failRequests,
  restoreRequests,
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

test("calendar", async ({ openPhone }) => {
  const page = await openPhone(await getSeededAccount("provider"));
  await captureLoadedScreen(page, "session-banner", "4 people");

  await openTab(page, "Calendar");
  await captureLoadedScreen(page, "calendar-month", "Ward round");
  await getButton(page, "Previous month").click();
  await captureLoadedScreen(page, "calendar-empty-day", "Nothing planned");
  await page.getByRole("radio", { name: "Agenda" }).click();
  await captureLoadedScreen(page, "calendar-agenda", "Reply needed");
  await getVisibleText(page, "Outreach clinic").click();
  await captureLoadedScreen(page, "calendar-event", "Save event");

  await abortRequests(page);
  await page.goto("/calendar");
  await captureLoadedScreen(page, "calendar-offline", "You’re offline.");
});

test("calendar without entries", async ({ openPhone }) => {
  const page = await openPhone(
    await createAccount({ displayName: "Ruth Mwale", verification: "verified" })
  );
  await failRequests(page, "/calendar*");
  await openTab(page, "Calendar");
  await page.getByRole("radio", { name: "Agenda" }).click();
  await captureLoadedScreen(page, "calendar-error", "This didn’t load");

  await restoreRequests(page);
  await getButton(page, "Retry").click();
  await captureLoadedScreen(page, "calendar-empty", "Nothing coming up");

  await page.goto("/calendar/events/new");
  await captureLoadedScreen(page, "calendar-event-new", "Save event");
});

test("session detail", async ({ openPhone }) => {
  const account = await getSeededAccount("provider");
  const page = await openPhone(
    account,
    await findSessionPath(account, "Hernia case review")
  );
  await captureLoadedScreen(page, "session-invitation", "Decline");

  await page.goto(await findSessionPath(account, "First laparoscopic list"));
  await captureLoadedScreen(page, "session-accepted", "You’re going");
  await page.goto(
    await findSessionPath(
      await getSeededAccount("mentor"),
      "Knot tying on camera"
    )
  );
  await captureLoadedScreen(page, "session-group", "Add me to this session");
  await page.goto(await findSessionPath(account, "Sigmoid volvulus"));
  await captureLoadedScreen(page, "session-ended", "Log this case");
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
  await captureLoadedScreen(page, "session-joinable", "Join session");

  await getButton(page, "Session options").click();
  await captureScreen(page, "session-options");
  await getButton(page, "Cancel session").click();
  await captureLoadedScreen(page, "session-cancel", "Keep it");
  await getButton(page, "Cancel session").click();
  await captureLoadedScreen(
    page,
    "session-cancelled",
    "This session was cancelled."
  );
});

test("session editor", async ({ openPhone }) => {
  const account = await getSeededAccount("provider");
  const page = await openPhone(account, "/sessions/new");
  await captureLoadedScreen(page, "session-new", "Schedule session");
  await fillField(page, "Duration in minutes", "600");
  await getButton(page, "Schedule session").click();
  await captureLoadedScreen(
    page,
    "session-invalid",
    "Give the session a title."
  );

  const editPage = await openPhone(
    account,
    `${await findSessionPath(account, "Burn contracture release")}/edit`
  );
  await fillDateField(editPage, "Start", "15:00");
  await getButton(editPage, "Choose a group").scrollIntoViewIfNeeded();
  await captureScreen(editPage, "session-edit");
  await getButton(editPage, "Save changes").click();
  await captureLoadedScreen(editPage, "session-overlap", "This time overlaps");
});
