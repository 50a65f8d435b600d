import { expect } from "@playwright/test";
import { createAccount } from "../helpers/accounts";
import { fillField, getButton, openTab } from "../helpers/actions";
import { test } from "../helpers/fixtures";

test("deleting the account on the phone returns to Welcome", async ({
  openPhone,
}) => {
  const account = await createAccount({ displayName: "Chikondi Banda" });
  const page = await openPhone(account);

  await openTab(page, "Menu");
  await getButton(page, "Delete account").click();
  await fillField(page, "Password", account.password);
  await getButton(page, "Delete my account").click();
  await getButton(page, "Delete for good").click();

  await expect(getButton(page, "Create account")).toBeVisible();
});

test("deleting the account on the public page signs out the phone", async ({
  openPhone,
  openWeb,
}) => {
  const account = await createAccount({ displayName: "Chikondi Banda" });
  const phone = await openPhone(account);
  const web = await openWeb(null, "/delete-account");

  await fillField(web, "Email", account.email);
  await fillField(web, "Password", account.password);
  await getButton(web, "Delete my account").click();
  await getButton(web, "Delete for good").click();

  await expect(
    web.getByRole("heading", { name: "Your account is closed" })
  ).toBeVisible();
  await expect(getButton(phone, "Create account")).toBeVisible();
});

test("Download my data saves a zip", async ({ openPhone }) => {
  const page = await openPhone(
    await createAccount({ displayName: "Chikondi Banda" }),
    "/account"
  );

  const download = page.waitForEvent("download");
  await page.getByRole("button", { name: "Download my data" }).click();

  expect((await download).suggestedFilename()).toBe("sutura-data.zip");
});
