import { expect } from "@playwright/test";
import { createAccount, createVerifiedProvider } from "../helpers/accounts";
import { getButton, getVisibleText, openTab } from "../helpers/actions";
import { test } from "../helpers/fixtures";
import { createGroup, searchByName } from "../helpers/groups";

test("acceptance 10: a group is found by 3 letters of its name, but not by 1", async ({
  openPhone,
}) => {
  const owner = await createVerifiedProvider("Chikondi Banda");
  await createGroup(owner, {
    name: "Cardiac Surgery Forum",
    visibility: "public",
  });
  const page = await openPhone(
    await createAccount({ displayName: "Ruth Mwale" })
  );
  const result = getButton(page, "Cardiac Surgery Forum 1 member");
  await openTab(page, "Search");

  await searchByName(page, "Groups", "car");
  await expect(result).toBeVisible();

  await searchByName(page, "Groups", "c");
  await expect(getVisibleText(page, "Type at least 2 letters")).toBeVisible();
  await expect(result).toBeHidden();
});

test("a search without matches shows No results", async ({ openPhone }) => {
  const page = await openPhone(
    await createAccount({ displayName: "Ruth Mwale" }),
    "/search"
  );

  await searchByName(page, "Users", "a:* &");

  await expect(getVisibleText(page, "No results")).toBeVisible();
});
