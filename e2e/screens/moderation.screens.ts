import { expect } from "@playwright/test";
import { createAccount, getSeededAccount } from "../helpers/accounts";
import { getButton } from "../helpers/actions";
import { captureLoadedScreen, captureScreen } from "../helpers/capture";
import { test } from "../helpers/fixtures";

test("report and block", async ({ openPhone }) => {
  const { userId } = await getSeededAccount("mentor");
  const page = await openPhone(
    await getSeededAccount("provider"),
    `/users/${userId}`
  );
  await getButton(page, "Profile options").click();
  await captureScreen(page, "profile-options");
  await getButton(page, "Block").click();
  await captureScreen(page, "block-confirmation");
  await getButton(page, "Cancel").click();

  await getButton(page, "Report post").first().click();
  await captureScreen(page, "report-reasons");
  await page.getByRole("button", { name: "Patient identifiers" }).click();
  await captureScreen(page, "report-note");

  await page.goto("/blocked-users");
  await expect(page.getByRole("button", { name: "Unblock" })).toBeVisible();
  await captureScreen(page, "blocked-users");
});

test("no blocked users", async ({ openPhone }) => {
  const page = await openPhone(
    await createAccount({ displayName: "Ruth Mwale" }),
    "/blocked-users"
  );
  await captureLoadedScreen(page, "blocked-users-empty", "Nobody is blocked");
});
