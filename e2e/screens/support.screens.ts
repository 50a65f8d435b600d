import { expect } from "@playwright/test";
import { getSeededAccount } from "../helpers/accounts";
import {
  chooseFiles,
  fillField,
  getButton,
  getVisibleText,
} from "../helpers/actions";
import { captureScreen } from "../helpers/capture";
import { createPhoto } from "../helpers/files";
import { test } from "../helpers/fixtures";

test("support tickets", async ({ openPhone }) => {
  const page = await openPhone(await getSeededAccount("provider"), "/support");
  await expect(getVisibleText(page, "Your tickets")).toBeVisible();
  await captureScreen(page, "support");

  await page.getByRole("button", { name: "Video froze" }).click();
  await expect(getButton(page, "Send")).toBeVisible();
  await captureScreen(page, "support-ticket");
});

test("new support ticket", async ({ openPhone }) => {
  const page = await openPhone(await getSeededAccount("noah"), "/support");
  await expect(getVisibleText(page, "No tickets yet")).toBeVisible();
  await captureScreen(page, "support-empty");

  await getButton(page, "New ticket").click();
  await captureScreen(page, "support-new");

  await fillField(page, "Message", "The case with MRN 4829173 won’t save.");
  await chooseFiles(page, "Add a screenshot", await createPhoto());
  await expect(getButton(page, "Remove photo 1")).toBeVisible();
  await getButton(page, "Send ticket").click();
  await expect(getButton(page, "Remove it and send")).toBeVisible();
  await captureScreen(page, "support-new-identifier");
});
