import { expect } from "@playwright/test";
import {
  fillField,
  getButton,
  getVisibleText,
  openTab,
} from "../helpers/actions";
import { test } from "../helpers/fixtures";
import {
  createHost,
  createSession,
  NEW_YORK_DEVICE,
} from "../helpers/sessions";

test("23:30 UTC shows at 05:15 on the next day's cell in Kathmandu", async ({
  openPhone,
}) => {
  const host = await createHost("Asia/Kathmandu");
  await createSession(host, { startAt: "2099-01-31T23:30:00Z" });
  const page = await openPhone(host, "/", NEW_YORK_DEVICE);
  await page.clock.setFixedTime("2099-02-10T12:00:00Z");

  await openTab(page, "Calendar");
  await page.getByRole("radio", { name: "Sunday 1 February, 1 entry" }).click();

  await expect(
    page.getByRole("button", { name: "05:15 60 min Hernia case review" })
  ).toBeVisible();
});

test("a private event stays in the agenda until it is deleted", async ({
  openPhone,
}) => {
  const page = await openPhone(await createHost(), "/calendar");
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
