import { expect } from "@playwright/test";
import { createAccount, getSeededAccount } from "../helpers/accounts";
import { chooseFiles, fillField, getButton, openTab } from "../helpers/actions";
import { captureLoadedScreen, captureScreen } from "../helpers/capture";
import { createPhoto } from "../helpers/files";
import { test } from "../helpers/fixtures";
import {
  abortRequests,
  failRequests,
  restoreRequests,
  stallRequests,
} from "../helpers/network";

test("feed", async ({ openPhone }) => {
  const page = await openPhone(await getSeededAccount("provider"));
  await expect(page.getByRole("article").first()).toBeVisible();
  await captureScreen(page, "feed");

  await openTab(page, "Menu");
  await captureScreen(page, "menu");
  await getButton(page, "Sign out").click();
  await captureScreen(page, "sign-out");

  await abortRequests(page);
  await page.reload();
  await captureLoadedScreen(page, "feed-offline", "You’re offline.");
});

test("feed without its photos", async ({ openPhone }) => {
  const page = await openPhone(
    await getSeededAccount("provider"),
    "about:blank"
  );
  await failRequests(page, "/media/*");
  await page.goto("/feed");
  await captureLoadedScreen(
    page,
    "feed-photo-failed",
    "This photo didn’t load"
  );
});

test("empty feed", async ({ openPhone }) => {
  const page = await openPhone(
    await createAccount({ displayName: "Ruth Mwale" })
  );
  await captureLoadedScreen(page, "feed-empty", "Your feed starts here");
});

test("composer", async ({ openPhone }) => {
  const page = await openPhone(
    await createAccount({ displayName: "Ruth Mwale" }),
    "/posts/new"
  );
  await expect(getButton(page, "Post")).toBeVisible();
  await captureScreen(page, "composer");

  await fillField(
    page,
    "Your post",
    "Is this spacing right? Patient MRN 4471902 is next."
  );
  await chooseFiles(page, "Gallery", [
    await createPhoto(),
    await createPhoto(),
  ]);
  await expect(getButton(page, "Remove photo 2")).toBeVisible();
  await failRequests(page, "/media");
  await getButton(page, "Post").click();
  await expect(getButton(page, "Retry")).toBeVisible();
  await captureScreen(page, "composer-failed");

  await restoreRequests(page);
  await getButton(page, "Retry").click();
  await expect(page.getByRole("dialog")).toBeVisible();
  await captureScreen(page, "composer-identifier-warning");

  await stallRequests(page, "/posts");
  await getButton(page, "Remove it and post").click();
  await captureScreen(page, "composer-submitting");
});

test("post", async ({ openPhone }) => {
  const mentor = await getSeededAccount("mentor");
  const page = await openPhone(mentor, `/users/${mentor.userId}`);
  await page.getByRole("button", { name: "My trainees space" }).click();
  await expect(getButton(page, "Comment options").first()).toBeVisible();
  await captureScreen(page, "post");

  await getButton(page, "Open photo 1 of 1").click();
  await captureScreen(page, "image-viewer");
  await getButton(page, "Back").click();

  await getButton(page, "Post options").click();
  await captureScreen(page, "post-options");
  await getButton(page, "Delete").click();
  await captureScreen(page, "post-delete");
  await getButton(page, "Cancel").click();
  await getButton(page, "Post options").click();
  await getButton(page, "Edit").click();
  await captureScreen(page, "post-edit");
  await fillField(page, "Your post", "Changed");
  await getButton(page, "Back").click();
  await captureScreen(page, "post-edit-discard");

  await page.goto(`/posts/${crypto.randomUUID()}`);
  await captureLoadedScreen(page, "post-not-found", "This isn’t available");
});

test("profile", async ({ openPhone }) => {
  const { userId } = await getSeededAccount("mariam");
  const page = await openPhone(
    await createAccount({ displayName: "Ruth Mwale" }),
    `/users/${userId}`
  );
  await expect(page.getByRole("article").first()).toBeVisible();
  await captureScreen(page, "profile");

  await page.getByRole("button", { name: "followers" }).click();
  await expect(page.getByRole("progressbar")).toBeHidden();
  await captureScreen(page, "followers");
});

test("own profile with a long name", async ({ openPhone }) => {
  const account = await getSeededAccount("maria");
  const page = await openPhone(account, `/users/${account.userId}`);
  await expect(getButton(page, "Edit profile")).toBeVisible();
  await captureScreen(page, "profile-own");
  await getButton(page, "Edit profile").click();
  await captureScreen(page, "profile-edit");
});
