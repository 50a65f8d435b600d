import { readFile } from "node:fs/promises";
import { basename } from "node:path";
import { expect, type Page } from "@playwright/test";
import { createVerifiedProvider } from "../helpers/accounts";
import { getButton, getVisibleText, openTab } from "../helpers/actions";
import { fillDateField } from "../helpers/date-picker";
import { test } from "../helpers/fixtures";
import { createGroup } from "../helpers/groups";
import {
  createHost,
  createInvitee,
  createSession,
  fillSessionForm,
  getTimeAfter,
  NEW_YORK_DEVICE,
} from "../helpers/sessions";

test("acceptance 7: a session at 09:00 in UTC+9 shows at 01:00 to an invitee in UTC+1", async ({
  openPhone,
}) => {
  const surname = `Z${Date.now()}`;
  const invitee = await createInvitee(`Bisi ${surname}`);
  const hostPage = await openPhone(await createHost(), "/", NEW_YORK_DEVICE);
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
  const session = await createSession(await createHost(), {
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

test.describe("an open session screen", () => {
  let hostPage: Page;
  let inviteePage: Page;

  test.beforeEach(async ({ openPhone }) => {
    const [host, invitee] = await Promise.all([createHost(), createInvitee()]);
    const session = await createSession(host, {
      startAt: "2099-01-12T00:00:00Z",
      inviteeIds: [invitee.userId],
    });
    hostPage = await openPhone(host, `/sessions/${session.id}`);
    inviteePage = await openPhone(invitee, `/sessions/${session.id}`);
    await expect(getButton(hostPage, "Session options")).toBeVisible();
    await expect(getVisibleText(inviteePage, "01:00 – 02:00")).toBeVisible();
  });

  test("follows an invitee's reply", async () => {
    await getButton(inviteePage, "Accept").click();

    await expect(getVisibleText(hostPage, "Accepted")).toBeVisible();
  });

  test("follows an extension", async () => {
    await getButton(hostPage, "Session options").click();
    await getButton(hostPage, "Extend").click();
    await getButton(hostPage, "30 more minutes, until 10:30").click();

    await expect(getVisibleText(inviteePage, "01:00 – 02:30")).toBeVisible();
  });

  test("follows a new start", async () => {
    await getButton(hostPage, "Session options").click();
    await getButton(hostPage, "Edit or reschedule").click();
    await fillDateField(hostPage, "Start", "10:00");
    await getButton(hostPage, "Save changes").click();

    await expect(getVisibleText(inviteePage, "02:00 – 03:00")).toBeVisible();
  });

  test("follows a cancellation", async () => {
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
});

test("a group member adds themselves from the group's screen", async ({
  openPhone,
}) => {
  const [host, member] = await Promise.all([
    createHost(),
    createVerifiedProvider("Ruth Mwale"),
  ]);
  const groupPath = await createGroup(
    host,
    { name: "Goitre Camp Team", visibility: "public" },
    [member]
  );
  await createSession(host, { groupId: basename(groupPath) });
  const page = await openPhone(member, groupPath);

  await getVisibleText(page, "Hernia case review").click();
  await getButton(page, "Add me to this session").click();

  await expect(getVisibleText(page, "2 of 16")).toBeVisible();
});

test("Add to phone calendar opens an .ics file", async ({ openPhone }) => {
  const host = await createHost();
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
