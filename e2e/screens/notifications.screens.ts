import { expect } from "@playwright/test";
import { createAccount, getSeededAccount } from "../helpers/accounts";
import { getButton } from "../helpers/actions";
import { captureLoadedScreen, captureScreen } from "../helpers/capture";
import { test } from "../helpers/fixtures";

test("notifications", async ({ openPhone }) => {
  const page = await openPhone(
    await getSeededAccount("provider"),
    "/notifications"
  );
  await captureLoadedScreen(page, "notifications", "Started following you");

  await getButton(page, "Notification settings").click();
  await captureScreen(page, "notification-settings");
  await page.evaluate(() => localStorage.setItem("push/permission", "denied"));
  await page.reload();
  await expect(getButton(page, "Open settings")).toBeVisible();
  await captureScreen(page, "notification-settings-denied");
});

test("no notifications", async ({ openPhone }) => {
  const page = await openPhone(
    await createAccount({ displayName: "Ruth Mwale" }),
    "/notifications"
  );
  await captureLoadedScreen(page, "notifications-empty", "Nothing new yet");
});
