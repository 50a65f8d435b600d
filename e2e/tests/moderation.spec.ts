import { expect } from "@playwright/test";
import {
  createAccount,
  createStaffAccount,
  followUser,
} from "../helpers/accounts";
import { fillField, getButton, getVisibleText } from "../helpers/actions";
import { test } from "../helpers/fixtures";
import { failRequests } from "../helpers/network";
import { createPost } from "../helpers/posts";

const POST_TEXT = "Cheap staplers, no paperwork.";

async function createAuthorAndFollower() {
  const author = await createAccount({ displayName: "Boris Quinn" });
  const follower = await createAccount({ displayName: "Ruth Mwale" });
  await followUser(follower, author);
  await createPost(author, POST_TEXT);
  return { author, follower };
}

test("a reported post that staff hide leaves the feed", async ({
  openPhone,
  openWeb,
}) => {
  const { author, follower } = await createAuthorAndFollower();
  const displayName = `Boris ${author.userId.slice(0, 8)}`;
  await author.api.PATCH("/me", { body: { displayName } });
  const phone = await openPhone(follower);
  await getButton(phone, "Report post").click();
  await phone.getByRole("button", { name: "Spam" }).click();
  await getButton(phone, "Send report").click();
  await expect(getVisibleText(phone, "Report sent.")).toBeVisible();

  const web = await openWeb(await createStaffAccount(), "/staff/reports");
  const queueRow = web.getByRole("button", { name: displayName });
  await queueRow.click();
  await expect(web.getByRole("article")).toContainText(displayName);
  await getButton(web, "Hide post").click();
  await getButton(web, "Hide").click();

  await expect(web.getByText("Hidden from everyone.")).toBeVisible();
  await expect(queueRow).toBeHidden();
  await phone.reload();
  await expect(getVisibleText(phone, "Your feed starts here")).toBeVisible();
});

test("a failed report keeps its note", async ({ openPhone }) => {
  const { follower } = await createAuthorAndFollower();
  const page = await openPhone(follower);
  await getButton(page, "Report post").click();
  await page.getByRole("button", { name: "Something else" }).click();
  await fillField(
    page,
    "Note for the reviewer (optional)",
    "Counterfeit devices"
  );
  await failRequests(page, "/reports");
  await getButton(page, "Send report").click();

  await expect(page.getByRole("dialog").getByRole("alert")).toBeVisible();
  await expect(page.getByRole("dialog").getByRole("textbox")).toHaveValue(
    "Counterfeit devices"
  );
});

test("an identifier in a report's note can be removed before sending", async ({
  openPhone,
}) => {
  const { follower } = await createAuthorAndFollower();
  const page = await openPhone(follower);
  await getButton(page, "Report post").click();
  await page.getByRole("button", { name: "Patient identifiers" }).click();
  await fillField(
    page,
    "Note for the reviewer (optional)",
    "The photo shows MRN 4471902"
  );

  await getButton(page, "Send report").click();
  await getButton(page, "Remove it and send").click();

  await expect(getVisibleText(page, "Report sent.")).toBeVisible();
});

test("blocking an author removes their posts from the feed", async ({
  openPhone,
}) => {
  const { follower } = await createAuthorAndFollower();
  const page = await openPhone(follower);
  await page.getByRole("button", { name: "Boris Quinn" }).click();

  await getButton(page, "Profile options").click();
  await getButton(page, "Block").click();
  await getButton(
    page.getByRole("dialog", { name: "Block Boris?" }),
    "Block"
  ).click();

  await expect(getVisibleText(page, "Your feed starts here")).toBeVisible();
});

test("unblocking removes the user from the blocked list", async ({
  openPhone,
}) => {
  const { author, follower } = await createAuthorAndFollower();
  await follower.api.PUT("/users/{user_id}/block", {
    params: { path: { user_id: author.userId } },
  });
  const page = await openPhone(follower, "/blocked-users");

  await getButton(page, "Unblock Boris Quinn").click();

  await expect(getVisibleText(page, "Nobody is blocked")).toBeVisible();
});

test("a suspension in the console signs the member's phone out", async ({
  openPhone,
  openWeb,
}) => {
  const { author } = await createAuthorAndFollower();
  const phone = await openPhone(author);
  await expect(getVisibleText(phone, POST_TEXT)).toBeVisible();
  const web = await openWeb(await createStaffAccount(), "/staff/members");

  await web.getByRole("searchbox").fill(author.email);
  await expect(web.getByRole("row")).toHaveCount(2);
  await getButton(web, `Suspend ${author.email}`).click();
  await getButton(web, "Suspend").click();

  await expect(getButton(web, `Restore ${author.email}`)).toBeVisible();
  await expect(getButton(phone, "Create account")).toBeVisible();
});
