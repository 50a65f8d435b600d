import { expect } from "@playwright/test";
import {
  createAccount,
  createStaffAccount,
  createVerifiedProvider,
} from "../helpers/accounts";
import {
  chooseFiles,
  fillField,
  getButton,
  getVisibleText,
} from "../helpers/actions";
import { createPhoto } from "../helpers/files";
import { test } from "../helpers/fixtures";
import { createGroup } from "../helpers/groups";

const ORGANIZATION_NAME = "Zomba Mission Hospital";

test("an admin whom staff appoint publishes as a new organization", async ({
  openPhone,
  openWeb,
}) => {
  const admin = await createVerifiedProvider("Tiyamike Kalua");
  const staffUser = await createStaffAccount();
  const consolePage = await openWeb(staffUser, "/staff/organizations");
  await getButton(consolePage, "New organization").click();
  await fillField(consolePage, "Name", ORGANIZATION_NAME);
  await chooseFiles(
    consolePage,
    "Upload a logo",
    await createPhoto({ width: 200, height: 200 })
  );
  await expect(getButton(consolePage, "Change logo")).toBeVisible();
  await getButton(consolePage, "Save").click();
  await getButton(
    consolePage.getByRole("row", { name: ORGANIZATION_NAME }),
    "Add an admin"
  ).click();
  await consolePage
    .getByRole("dialog")
    .getByRole("searchbox")
    .fill("tiyamike kal");
  await getButton(consolePage, "Add Tiyamike Kalua").click();
  await expect(getButton(consolePage, "Remove Tiyamike Kalua")).toBeVisible();
  const page = await openPhone(admin, "/posts/new");

  await getButton(page, "Post to: Your profile").click();
  await page.getByRole("button", { name: ORGANIZATION_NAME }).click();
  await fillField(page, "Your post", "Our second theatre opens on Monday.");
  await getButton(page, "Post").click();

  await expect(page.getByRole("article")).toContainText(ORGANIZATION_NAME);
  await expect(page.getByRole("article").locator("img")).toHaveJSProperty(
    "naturalWidth",
    200
  );
});

test("a joined organization appears in the user's list", async ({
  openPhone,
}) => {
  const page = await openPhone(
    await createAccount({ displayName: "Ruth Mwale" }),
    "/groups"
  );
  await page.getByRole("radio", { name: "Organizations" }).click();
  await getButton(page, "Find organizations").click();

  await page.getByRole("searchbox").fill("lakes");
  await getButton(page, "Join Lakeside Teaching Hospital").click();
  await expect(getVisibleText(page, "Joined")).toBeVisible();

  await page.goto("/groups");
  await page.getByRole("radio", { name: "Organizations" }).click();
  await expect(
    page.getByRole("button", { name: "Lakeside Teaching Hospital" })
  ).toBeVisible();
});

test("staff assign an owner to the group of a suspended member", async ({
  openPhone,
  openWeb,
}) => {
  const owner = await createVerifiedProvider("Chikondi Banda");
  const successor = await createVerifiedProvider("Limbani Tembo");
  const staffUser = await createStaffAccount();
  await createGroup(owner, { name: "Burns Outreach", visibility: "private" });
  await staffUser.api.PUT("/staff/members/{user_id}/suspension", {
    params: { path: { user_id: owner.userId } },
  });
  const consolePage = await openWeb(
    staffUser,
    "/staff/organizations?view=groups"
  );

  await getButton(
    consolePage.getByRole("row", { name: "Burns Outreach" }),
    "Assign an owner"
  ).click();
  await consolePage.getByRole("searchbox").fill("limbani tem");
  await getButton(consolePage, "Choose Limbani Tembo").click();
  await getButton(consolePage, "Make owner").click();
  await expect(
    getVisibleText(consolePage, "Owner assigned.").first()
  ).toBeVisible();

  const page = await openPhone(successor, "/groups");
  await expect(
    page.getByRole("button", { name: "Burns Outreach" })
  ).toBeVisible();
});
