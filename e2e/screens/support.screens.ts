import { expect } from "@playwright/test";
import { getSeededAccount } from "../helpers/accounts";
import { chooseFiles, fillField, getButton } from "../helpers/actions";
import { captureLoadedScreen, captureScreen } from "../helpers/capture";
import { createPhoto } from "../helpers/files";
import { test } from "../helpers/fixtures";

test("support tickets", async ({ openPhone }) => {
  const page = await openPhone(await getSeededAccount("provider"), "/support");
  await captureLoadedScreen(page, "support", "Your tickets");

  await page.getByRole("button", { name: "Video froze" }).click();
  await expect(getButton(page, "Send")).toBeVisible();
  await captureScreen(page, "support-ticket");
});

test("new support ticket", async ({ openPhone }) => {
  const page = await openPhone(await getSeededAccount("noah"), "/support");
  await captureLoadedScreen(page, "support-empty", "No tickets yet");

  await getButton(page, "New ticket").click();
  await captureScreen(page, "support-new");

  await fillField(page, "Message", "The case with MRN 4829173 won’t save.");
  await chooseFiles(page, "Add a screenshot", await createPhoto());
  await expect(getButton(page, "Remove photo 1")).toBeVisible();
  await getButton(page, "Send ticket").click();
  await expect(getButton(page, "Remove it and send")).toBeVisible();
  await captureScreen(page, "support-new-identifier");
});
