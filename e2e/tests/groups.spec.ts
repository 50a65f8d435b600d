import { expect } from "@playwright/test";
import { type Account, createVerifiedProvider } from "../helpers/accounts";
import { fillField, getButton, getVisibleText } from "../helpers/actions";
import { test } from "../helpers/fixtures";
import { createGroup } from "../helpers/groups";
import { waitUntilSaved } from "../helpers/storage";

const GROUP_NAME = "Fistula Repair Circle";
const PUBLIC_GROUP = { name: GROUP_NAME, visibility: "public" } as const;
const PRIVATE_GROUP = { name: GROUP_NAME, visibility: "private" } as const;
const POST_TEXT = "A repair that did not go to plan";

let owner: Account;
let colleague: Account;

test.beforeEach(async () => {
  owner = await createVerifiedProvider("Chikondi Banda");
  colleague = await createVerifiedProvider("Ruth Mwale");
});

test("a post to a new group links from the feed to that group", async ({
  openPhone,
}) => {
  const page = await openPhone(owner, "/groups/new");
  await fillField(page, "Name", GROUP_NAME);
  await getButton(page, "Create").click();
  await getButton(page, "Post to this group").click();
  await fillField(page, "Your post", POST_TEXT);
  await getButton(page, "Post").click();
  await expect(page.getByRole("article")).toContainText(POST_TEXT);
  await getButton(page, "Back").click();

  await getButton(page.getByRole("article"), GROUP_NAME).click();

  await expect(page.getByRole("heading", { name: GROUP_NAME })).toBeVisible();
});

test("an approved join request opens a private group", async ({
  openPhone,
}) => {
  const groupPath = await createGroup(owner, PRIVATE_GROUP);
  const requesterPage = await openPhone(colleague, groupPath);
  await getButton(requesterPage, "Request to join").click();
  await expect(getButton(requesterPage, "Cancel request")).toBeVisible();
  const ownerPage = await openPhone(owner, groupPath);

  await ownerPage.getByRole("button", { name: "1 join request" }).click();
  await getButton(ownerPage, "Approve Ruth Mwale").click();
  await expect(getVisibleText(ownerPage, "Nobody is waiting")).toBeVisible();

  await requesterPage.reload();
  await expect(getButton(requesterPage, "Post to this group")).toBeVisible();
});

test("a draft keeps its private group after a restart", async ({
  openPhone,
}) => {
  await createGroup(owner, PRIVATE_GROUP);
  const page = await openPhone(owner, "/posts/new");
  await getButton(page, "Post to: Your profile").click();
  await page.getByRole("button", { name: GROUP_NAME }).click();
  await fillField(page, "Your post", POST_TEXT);
  await getButton(page, "Back").click();
  await waitUntilSaved(page, "drafts", POST_TEXT);

  await page.goto("/posts/new");

  await expect(getButton(page, `Post to: ${GROUP_NAME}`)).toBeVisible();
});

test("the owner leaves after transferring the group", async ({ openPhone }) => {
  const page = await openPhone(
    owner,
    await createGroup(owner, PUBLIC_GROUP, [colleague])
  );
  await getButton(page, "Joined. Leave group").click();
  await getButton(page, "Choose a new owner").click();
  await getButton(page, "Options for Ruth Mwale").click();
  await getButton(page, "Make owner").click();
  await getButton(page, "Transfer group").click();
  await expect(page.getByRole("button", { name: "Owner" })).toContainText(
    "Ruth Mwale"
  );
  await getButton(page, "Back").click();

  await getButton(page, "Joined. Leave group").click();
  await getButton(page, "Leave group").click();

  await expect(getButton(page, "Join")).toBeVisible();
});

test("a manager removes a member", async ({ openPhone }) => {
  const page = await openPhone(
    owner,
    await createGroup(owner, PUBLIC_GROUP, [colleague])
  );
  await page.getByRole("radio", { name: "Members" }).click();

  await getButton(page, "Options for Ruth Mwale").click();
  await getButton(page, "Remove from group").click();
  await getButton(page, "Remove member").click();

  await expect(getVisibleText(page, "Public · 1 member")).toBeVisible();
});

test("a private group becomes public after a confirmation", async ({
  openPhone,
}) => {
  const page = await openPhone(owner, await createGroup(owner, PRIVATE_GROUP));
  await getButton(page, "Group options").click();
  await getButton(page, "Edit group").click();

  await page.getByRole("radio", { name: "Public" }).click();
  await getButton(page, "Save").click();
  await getButton(page, "Make public").click();

  await expect(getVisibleText(page, "Public · 1 member")).toBeVisible();
});

test("a deleted group leaves the owner's list", async ({ openPhone }) => {
  await createGroup(owner, PRIVATE_GROUP);
  const page = await openPhone(owner, "/groups");
  await page.getByRole("button", { name: GROUP_NAME }).click();

  await getButton(page, "Group options").click();
  await getButton(page, "Delete group").click();
  await getButton(
    page.getByRole("dialog", { name: "Delete this group?" }),
    "Delete group"
  ).click();

  await expect(getVisibleText(page, "No groups yet")).toBeVisible();
});

test("joining a suggested group fills an empty feed", async ({ openPhone }) => {
  const page = await openPhone(colleague);

  await getButton(page, "Join Surgical Skills Lab").click();

  await expect(page.getByRole("article").first()).toContainText(
    "Surgical Skills Lab"
  );
});
