import { readFile } from "node:fs/promises";
import { expect, type Page } from "@playwright/test";
import { readData } from "@sutura/api/client";
import { createAccount } from "../helpers/accounts";
import {
  fillField,
  getButton,
  getVisibleText,
  openTab,
} from "../helpers/actions";
import { fillDateField } from "../helpers/date-picker";
import { test } from "../helpers/fixtures";
import { abortRequests } from "../helpers/network";
import { createSession, getTimeAfter } from "../helpers/sessions";

// No profile in these tests has the device's time zone, unless a test says so.
const NEW_YORK_DEVICE = { timezoneId: "America/New_York" };

function createProvider(timezone = "Asia/Tokyo") {
  return createAccount({
    displayName: "Haruto Mori",
    verification: "verified",
    timezone,
  });
}

function createInvitee(displayName = "Bisi Afolabi") {
  return createAccount({ displayName, timezone: "Africa/Lagos" });
}

async function fillSessionForm(page: Page, date: string, time: string) {
  await fillField(page, "Title", "Thyroid teaching");
  await fillField(page, "Procedure", "Hemithyroidectomy");
  await fillDateField(page, "Date", date);
  await fillDateField(page, "Start", time);
}

test("acceptance 7: a session at 09:00 in UTC+9 shows at 01:00 to an invitee in UTC+1", async ({
  openPhone,
}) => {
  const surname = `Z${Date.now()}`;
  const invitee = await createInvitee(`Bisi ${surname}`);
  const hostPage = await openPhone(
    await createProvider(),
    "/",
    NEW_YORK_DEVICE
  );
  await openTab(hostPage, "Calendar");
  await getButton(hostPage, "New session or event").click();
  await getButton(hostPage, "Surgical session").click();

  await fillSessionForm(hostPage, "2099-01-12", "09:00");
  await getButton(hostPage, "Invite people").click();
  await hostPage.getByRole("searchbox").fill(surname);
  await hostPage.getByRole("checkbox", { name: surname }).click();
  await getButton(hostPage, "Done").click();
  await expect(getVisibleText(hostPage, "01:00 in Lagos")).toBeVisible();
  await getButton(hostPage, "Schedule session").click();
  await expect(
    getVisibleText(hostPage, "Mon 12 Jan, 09:00 – 10:00")
  ).toBeVisible();

  const inviteePage = await openPhone(invitee, "/", NEW_YORK_DEVICE);
  await getVisibleText(inviteePage, "Thyroid teaching").click();
  await expect(
    getVisibleText(inviteePage, "Mon 12 Jan, 01:00 – 02:00")
  ).toBeVisible();
});

test("acceptance 8: Join is disabled 11 minutes before the start and enabled at 9 minutes", async ({
  openPhone,
}) => {
  const invitee = await createInvitee();
  const session = await createSession(await createProvider(), {
    startAt: getTimeAfter(20),
    inviteeIds: [invitee.userId],
  });
  const page = await openPhone(
    invitee,
    `/sessions/${session.id}`,
    NEW_YORK_DEVICE
  );
  const joinButton = page.getByRole("button", { name: "Join" });

  await page.clock.setFixedTime(getTimeAfter(-11, session.startAt));
  await page.reload();
  await expect(joinButton).toBeDisabled();

  await page.clock.setFixedTime(getTimeAfter(-9, session.startAt));
  await expect(joinButton).toBeEnabled();
});

test("an open session screen follows the other person's changes", async ({
  openPhone,
}) => {
  const [host, invitee] = await Promise.all([
    createProvider(),
    createInvitee(),
  ]);
  const session = await createSession(host, {
    startAt: "2099-01-12T00:00:00Z",
    inviteeIds: [invitee.userId],
  });
  const hostPage = await openPhone(host, `/sessions/${session.id}`);
  const inviteePage = await openPhone(invitee, `/sessions/${session.id}`);

  await getButton(inviteePage, "Accept").click();
  await expect(getVisibleText(hostPage, "Accepted")).toBeVisible();

  await getButton(hostPage, "Session options").click();
  await getButton(hostPage, "Extend").click();
  await getButton(hostPage, "30 more minutes, until 10:30").click();
  await expect(getVisibleText(inviteePage, "01:00 – 02:30")).toBeVisible();

  await getButton(hostPage, "Session options").click();
  await getButton(hostPage, "Edit or reschedule").click();
  await fillDateField(hostPage, "Start", "10:00");
  await getButton(hostPage, "Save changes").click();
  await expect(getVisibleText(inviteePage, "02:00 – 03:30")).toBeVisible();

  await getButton(hostPage, "Session options").click();
  await getButton(hostPage, "Cancel session").click();
  await getButton(
    hostPage.getByRole("dialog", { name: "Cancel this session?" }),
    "Cancel session"
  ).click();
  await expect(
    getVisibleText(inviteePage, "This session was cancelled.")
  ).toBeVisible();
});

test("an overlapping session is saved only after a warning", async ({
  openPhone,
}) => {
  const host = await createProvider();
  await createSession(host, { startAt: "2099-01-12T00:00:00Z" });
  const page = await openPhone(host, "/sessions/new");
  await fillSessionForm(page, "2099-01-12", "09:30");

  await getButton(page, "Schedule session").click();
  await expect(
    page.getByRole("dialog", { name: "This time overlaps" })
  ).toContainText("Hernia case review");
  await getButton(page, "Save anyway").click();

  await expect(
    page.getByRole("heading", { name: "Thyroid teaching" })
  ).toBeVisible();
});

test("a start in the profile zone's DST gap is refused", async ({
  openPhone,
}) => {
  const page = await openPhone(
    await createProvider("America/New_York"),
    "/sessions/new",
    NEW_YORK_DEVICE
  );
  await fillSessionForm(page, "2027-03-14", "02:30");

  await getButton(page, "Schedule session").click();

  await expect(page.getByRole("alert").first()).toContainText(
    "This time doesn’t exist in New York"
  );
});

test("23:30 UTC shows at 05:15 on the next day's cell in Kathmandu", async ({
  openPhone,
}) => {
  const host = await createProvider("Asia/Kathmandu");
  await createSession(host, { startAt: "2099-01-31T23:30:00Z" });
  const page = await openPhone(host, "/", NEW_YORK_DEVICE);
  await page.clock.setFixedTime("2099-02-10T12:00:00Z");

  await openTab(page, "Calendar");
  await page.getByRole("radio", { name: "Sunday 1 February, 1 entry" }).click();

  await expect(
    page.getByRole("button", { name: "05:15 60 min Hernia case review" })
  ).toBeVisible();
});

test("a group member adds themselves from the group's screen", async ({
  openPhone,
}) => {
  const [host, member] = await Promise.all([
    createProvider(),
    createProvider(),
  ]);
  const group = await readData(
    host.api.POST("/groups", {
      body: { name: "Goitre Camp Team", visibility: "public" },
    })
  );
  await member.api.PUT("/groups/{group_id}/membership", {
    params: { path: { group_id: group.id } },
  });
  await createSession(host, { groupId: group.id });
  const page = await openPhone(member, `/groups/${group.id}`);

  await getVisibleText(page, "Hernia case review").click();
  await getButton(page, "Add me to this session").click();

  await expect(getVisibleText(page, "2 of 16")).toBeVisible();
});

test("Add to phone calendar opens an .ics file", async ({ openPhone }) => {
  const host = await createProvider();
  const page = await openPhone(
    host,
    `/sessions/${(await createSession(host)).id}`
  );
  const download = page.waitForEvent("download");

  await getButton(page, "Add to phone calendar").click();

  expect(await readFile(await (await download).path(), "utf8")).toContain(
    "SUMMARY:Hernia case review"
  );
});

test("the editor disables scheduling once the server is unreachable", async ({
  openPhone,
}) => {
  const page = await openPhone(await createProvider(), "/sessions/new");
  await fillSessionForm(page, "2099-01-12", "09:00");

  await abortRequests(page);
  await getButton(page, "Schedule session").click();

  await expect(getVisibleText(page, "Reconnect to schedule.")).toBeVisible();
  await expect(getButton(page, "Schedule session")).toBeDisabled();
});

test("a private event stays in the agenda until it is deleted", async ({
  openPhone,
}) => {
  const page = await openPhone(await createProvider(), "/calendar");
  await page.getByRole("radio", { name: "Agenda" }).click();
  await getButton(page, "New session or event").click();
  await getButton(page, "Private event").click();
  await fillField(page, "Title", "Ward round");
  await getButton(page, "Save event").click();

  await page.getByRole("button", { name: "Ward round" }).click();
  await getButton(page, "Delete event").click();
  await getButton(page, "Delete").click();

  await expect(getVisibleText(page, "Nothing coming up")).toBeVisible();
});

test("a refused past start can be corrected without retyping", async ({
  openPhone,
}) => {
  const page = await openPhone(await createProvider(), "/sessions/new");
  await fillSessionForm(page, "2020-01-12", "09:00");
  await getButton(page, "Schedule session").click();
  await expect(page.getByRole("alert").first()).toHaveText(
    "Choose a start time in the future."
  );

  await fillDateField(page, "Date", "2099-01-12");
  await getButton(page, "Schedule session").click();

  await expect(
    page.getByRole("heading", { name: "Thyroid teaching" })
  ).toBeVisible();
});
