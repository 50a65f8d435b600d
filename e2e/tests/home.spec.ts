import { expect } from "@playwright/test";
import { type Account, createAccount } from "../helpers/accounts";
import { getButton, getVisibleText, openTab } from "../helpers/actions";
import { test } from "../helpers/fixtures";
import { stallRequests } from "../helpers/network";
import { createPost } from "../helpers/posts";
import { waitUntilSaved } from "../helpers/storage";

const POST_TEXT = "Which needle for a thin dermis?";

let account: Account;

test.beforeEach(async () => {
  account = await createAccount({ displayName: "Ruth Mwale" });
});

test("the cached feed shows before any request returns", async ({
  openPhone,
}) => {
  await createPost(account, POST_TEXT);
  const page = await openPhone(account);
  await waitUntilSaved(page, "query-cache", POST_TEXT);
  await stallRequests(page, "/**");

  await page.reload();

  await expect(getVisibleText(page, POST_TEXT)).toBeVisible();
});

test("pressing the Feed tab refetches a stale feed", async ({ openPhone }) => {
  const page = await openPhone(account);
  await page.clock.install();
  await page.reload();
  await expect(getVisibleText(page, "Your feed starts here")).toBeVisible();
  await createPost(account, POST_TEXT);

  await expect(async () => {
    await page.clock.fastForward("00:11");
    await openTab(page, "Feed");
    await expect(getVisibleText(page, POST_TEXT)).toBeVisible({
      timeout: 3000,
    });
  }).toPass();
});

test("the menu is closed on return from one of its screens", async ({
  openPhone,
}) => {
  const page = await openPhone(account);
  await openTab(page, "Menu");
  await getButton(page, "Support Center").click();

  await getButton(page, "Back").click();

  await expect(page.getByRole("tab", { name: "Feed" })).toBeVisible();
});
