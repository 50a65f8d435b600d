import { expect } from "@playwright/test";
import { createAccount } from "../helpers/accounts";
import { chooseFiles, getButton, getVisibleText } from "../helpers/actions";
import { createPhoto } from "../helpers/files";
import { test } from "../helpers/fixtures";

test("a country chosen by search shows on the profile", async ({
  openPhone,
}) => {
  const account = await createAccount({ displayName: "Chikondi Banda" });
  const page = await openPhone(account, `/users/${account.userId}`);
  await getButton(page, "Edit profile").click();

  await getButton(page, "Country: Malawi").click();
  await page.getByRole("searchbox").fill("cote");
  await page.getByRole("radio", { name: "Côte d’Ivoire" }).click();
  await getButton(page, "Save").click();

  await expect(getButton(page, "Edit profile")).toBeVisible();
  await expect(getVisibleText(page, "Côte d’Ivoire")).toBeVisible();
});

test("a new photo shows on the profile", async ({ openPhone }) => {
  const account = await createAccount({ displayName: "Chikondi Banda" });
  const page = await openPhone(account, `/users/${account.userId}`);
  await getButton(page, "Edit profile").click();

  await getButton(page, "Add a photo").click();
  await chooseFiles(page, "Gallery", await createPhoto());
  await expect(getButton(page, "Remove photo")).toBeVisible();
  await getButton(page, "Save").click();

  await expect(getButton(page, "Edit profile")).toBeVisible();
  await expect(page.locator("img").filter({ visible: true })).toHaveJSProperty(
    "naturalWidth",
    384
  );
});
