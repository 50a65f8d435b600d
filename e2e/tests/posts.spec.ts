import { expect, type Page } from "@playwright/test";
import { type Account, createAccount } from "../helpers/accounts";
import {
  chooseFiles,
  fillField,
  getButton,
  getVisibleText,
} from "../helpers/actions";
import { createPdf, createPhoto } from "../helpers/files";
import { test } from "../helpers/fixtures";
import { failRequests, restoreRequests } from "../helpers/network";
import { createPost } from "../helpers/posts";
import { waitUntilSaved } from "../helpers/storage";

const POST_TEXT = "Tips for suture practice?";

let author: Account;

test.beforeEach(async () => {
  author = await createAccount({ displayName: "Chikondi Banda" });
});

async function postPhoto(
  page: Page,
  photo: Awaited<ReturnType<typeof createPhoto>>
): Promise<void> {
  await fillField(page, "Your post", POST_TEXT);
  await chooseFiles(page, "Gallery", photo);
  await expect(getButton(page, "Remove photo 1")).toBeVisible();
  await getButton(page, "Post").click();
}

test("acceptance 3: a post with a photo appears at the top of a follower's feed", async ({
  openPhone,
}) => {
  const follower = await createAccount({ displayName: "Ruth Mwale" });
  await createPost(follower, "An earlier post");
  const followerPage = await openPhone(follower, `/users/${author.userId}`);
  await getButton(followerPage, "Follow").click();
  const authorPage = await openPhone(author);

  await getButton(authorPage, "Write a post").click();
  await postPhoto(authorPage, await createPhoto());
  await expect(authorPage.getByRole("article")).toBeVisible();

  const topPost = (await openPhone(follower)).getByRole("article").first();
  await expect(topPost).toContainText(POST_TEXT);
  await expect(topPost.locator("img")).toHaveJSProperty("naturalWidth", 720);
});

test("a large sideways photo opens upright at 2,048 px", async ({
  openPhone,
}) => {
  const page = await openPhone(author, "/posts/new");
  await postPhoto(
    page,
    await createPhoto({ width: 4000, height: 2000, orientation: 6 })
  );

  await getButton(page, "Open photo 1 of 1").click();

  await expect(
    page.getByRole("img", { name: "Photo" }).locator("img").last()
  ).toHaveJSProperty("naturalHeight", 2048);
});

test("Retry publishes a post whose upload failed", async ({ openPhone }) => {
  const page = await openPhone(author, "/posts/new");
  await failRequests(page, "/media");
  await postPhoto(page, await createPhoto());
  await expect(getButton(page, "Retry")).toBeVisible();
  await restoreRequests(page);

  await getButton(page, "Retry").click();

  await expect(getButton(page, "Open photo 1 of 1")).toBeVisible();
});

test("a draft survives a restart", async ({ openPhone }) => {
  const page = await openPhone(author, "/posts/new");
  await fillField(page, "Your post", POST_TEXT);
  await chooseFiles(page, "PDF", await createPdf("Notes.pdf"));
  await expect(getButton(page, "Remove Notes.pdf")).toBeVisible();
  await waitUntilSaved(page, "drafts", "Notes.pdf");

  await page.reload();

  await expect(page.getByRole("textbox", { name: "Your post" })).toHaveValue(
    POST_TEXT
  );
  await expect(getButton(page, "Remove Notes.pdf")).toBeVisible();
});

test("a posted PDF opens under its name", async ({ openPhone }) => {
  const page = await openPhone(author, "/posts/new");
  await fillField(page, "Your post", POST_TEXT);
  await chooseFiles(page, "PDF", await createPdf("Notes.pdf"));
  await expect(getButton(page, "Remove Notes.pdf")).toBeVisible();
  await getButton(page, "Post").click();

  const download = page.waitForEvent("download");
  await page
    .getByRole("article")
    .getByRole("button", { name: "Notes.pdf" })
    .click();

  expect((await download).suggestedFilename()).toBe("Notes.pdf");
});

test("a comment shows in the feed's count", async ({ openPhone }) => {
  const page = await openPhone(author, await createPost(author, POST_TEXT));

  await fillField(page, "Add a comment", "Practise on banana peel.");
  await getButton(page, "Send").click();
  await expect(getButton(page, "Comment options")).toBeVisible();
  await getButton(page, "Back").click();

  await expect(getButton(page, "1 comment")).toBeVisible();
});

test("the author edits a post", async ({ openPhone }) => {
  const page = await openPhone(author, await createPost(author, POST_TEXT));

  await getButton(page, "Post options").click();
  await getButton(page, "Edit").click();
  await fillField(page, "Your post", "Tips for knot tying?");
  await getButton(page, "Save").click();

  await expect(page.getByRole("article")).toContainText("Tips for knot tying?");
});

test("the author deletes a post", async ({ openPhone }) => {
  const page = await openPhone(author, await createPost(author, POST_TEXT));

  await getButton(page, "Post options").click();
  await getButton(page, "Delete").click();
  await getButton(page, "Delete post").click();

  await expect(getVisibleText(page, "Your feed starts here")).toBeVisible();
});
