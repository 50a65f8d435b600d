import { expect } from "@playwright/test";
import { createAccount, createStaffAccount } from "../helpers/accounts";
import {
  chooseFiles,
  fillField,
  getButton,
  getVisibleText,
} from "../helpers/actions";
import { createPhoto } from "../helpers/files";
import { test } from "../helpers/fixtures";
import { createTicket } from "../helpers/support";

test("acceptance 11: a submitted ticket is listed as open, and as answered after a staff reply", async ({
  openPhone,
  openWeb,
}) => {
  const member = await createAccount({ displayName: "Chikondi Banda" });
  const message = "Sign-in codes arrive late.";
  const phonePage = await openPhone(member, "/support");

  await getButton(phonePage, "New ticket").click();
  await fillField(phonePage, "Message", message);
  await chooseFiles(phonePage, "Add a screenshot", await createPhoto());
  await expect(getButton(phonePage, "Remove photo 1")).toBeVisible();
  await getButton(phonePage, "Send ticket").click();
  const ticketCard = phonePage.getByRole("button", { name: message });
  await expect(ticketCard).toContainText("Open");

  const staffPage = await openWeb(await createStaffAccount(), "/staff/support");
  await staffPage.getByRole("button", { name: message }).click();
  await expect(
    getButton(staffPage, "Open Photo 1").locator("img")
  ).toHaveJSProperty("naturalWidth", 720);
  await fillField(staffPage, "Reply", "We have fixed the delay.");
  await getButton(staffPage, "Send reply").click();
  await expect(staffPage.getByText("Reply sent")).toBeVisible();

  await phonePage.reload();
  await expect(ticketCard).toContainText("Answered");
  await expect(ticketCard).toContainText("We have fixed the delay.");
});

test("a member's reply reopens a ticket that staff closed", async ({
  openPhone,
  openWeb,
}) => {
  const { member, ticket } = await createTicket();
  const staffPage = await openWeb(
    await createStaffAccount(),
    `/staff/support?id=${ticket.id}`
  );
  await getButton(staffPage, "Close ticket").click();
  await expect(staffPage.getByText("Ticket closed.")).toBeVisible();
  const phonePage = await openPhone(member, `/support/${ticket.id}`);
  await expect(
    getVisibleText(phonePage, "This ticket is closed.")
  ).toBeVisible();

  await fillField(phonePage, "Write a reply", "I still can’t find it.");
  await getButton(phonePage, "Send").click();

  await expect(phonePage.getByText("Open", { exact: true })).toBeVisible();
});

test("leaving the support queue asks before it discards a reply", async ({
  openWeb,
}) => {
  const { ticket } = await createTicket();
  const page = await openWeb(
    await createStaffAccount(),
    `/staff/support?id=${ticket.id}`
  );
  await fillField(page, "Reply", "Open the group first.");

  await page.getByRole("link", { name: "Members" }).click();
  await getButton(page, "Keep editing").click();

  await expect(page.getByRole("textbox", { name: "Reply" })).toHaveValue(
    "Open the group first."
  );
});
