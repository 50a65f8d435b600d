import { expect } from "@playwright/test";
import { createVerifiedProvider } from "../helpers/accounts";
import { getButton, getHeading } from "../helpers/actions";
import { PROCEDURE } from "../helpers/cases";
import { test } from "../helpers/fixtures";
import { getCombobox, saveWebCase } from "../helpers/logbook";

test("a case typed offline is saved after reconnecting", async ({
  openWeb,
}) => {
  const page = await openWeb(
    await createVerifiedProvider("Amara Phiri"),
    "/cases"
  );
  await getButton(page, "Log your first case").click();
  await page.context().setOffline(true);
  await getCombobox(page, "Procedure").fill(PROCEDURE);
  await expect(page.getByRole("dialog")).toContainText("You’re offline.");
  await expect(getButton(page, "Save case")).toBeDisabled();

  await page.context().setOffline(false);
  await saveWebCase(page);

  await expect(page.getByRole("link", { name: PROCEDURE })).toBeVisible();
});

test("a page opened offline loads when the connection returns", async ({
  openWeb,
}) => {
  const page = await openWeb(await createVerifiedProvider("Amara Phiri"));
  await expect(getHeading(page, "Overview")).toBeVisible();
  await page.waitForLoadState("networkidle");
  await page.context().setOffline(true);
  await page.getByRole("link", { name: "Sessions" }).click();
  await expect(getHeading(page, "This didn’t load")).toBeVisible();

  await page.context().setOffline(false);

  await expect(getHeading(page, "No upcoming sessions")).toBeVisible();
});
