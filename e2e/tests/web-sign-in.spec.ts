import { expect, type Page } from "@playwright/test";
import {
  createAccount,
  createStaffAccount,
  createVerifiedProvider,
  readMailedCode,
} from "../helpers/accounts";
import { fillField, getButton, getHeading } from "../helpers/actions";
import { test } from "../helpers/fixtures";
import type { Credentials } from "../helpers/web-sign-in";

async function submitCredentials(page: Page, { email, password }: Credentials) {
  await fillField(page, "Email", email);
  await fillField(page, "Password", password);
  await getButton(page, "Sign in").click();
}

async function signOut(page: Page) {
  await page.getByRole("button", { name: "Account:" }).click();
  await page.getByRole("menuitem", { name: "Sign out" }).click();
}

async function openOverviewTab(page: Page) {
  const tab = await page.context().newPage();
  await tab.goto("/");
  await expect(getHeading(tab, "Overview")).toBeVisible();
  return tab;
}

test("staff reach the requested page after the emailed code", async ({
  openWeb,
}) => {
  const staff = await createStaffAccount();
  const page = await openWeb(null, "/staff/members");

  await submitCredentials(page, staff);
  await expect(getHeading(page, "Check your email")).toBeVisible();
  await fillField(page, "6-digit code", await readMailedCode(staff.email));
  await getButton(page, "Confirm").click();

  await expect(getHeading(page, "Members")).toBeVisible();
});

test("a Supporter gets an explanation instead of the logbook", async ({
  openWeb,
}) => {
  const page = await openWeb(
    await createAccount({ displayName: "Ruth Mwale" }),
    "/cases"
  );

  await expect(
    getHeading(page, "The logbook is for verified Providers")
  ).toBeVisible();
});

test("signing out ends the session in every tab", async ({ openWeb }) => {
  const page = await openWeb(await createVerifiedProvider("Amara Phiri"));
  const otherTab = await openOverviewTab(page);

  await signOut(page);

  await expect(getHeading(otherTab, "Welcome back")).toBeVisible();
});

test("a sign-out holds after a reload when the logout request fails", async ({
  openWeb,
}) => {
  const page = await openWeb(await createVerifiedProvider("Amara Phiri"));
  await page.route("**/auth/browser/logout", (route) => route.abort());

  await signOut(page);
  await page.goto("/");

  await expect(getHeading(page, "Welcome back")).toBeVisible();
});

test("the web app signs out after 15 idle minutes", async ({ openWeb }) => {
  const page = await openWeb(null, "/reports");
  await page.clock.install();
  await page.reload();
  await submitCredentials(page, await createVerifiedProvider("Amara Phiri"));
  await expect(getHeading(page, "Reports")).toBeVisible();

  await page.clock.fastForward("14:00");
  await expect(getHeading(page, "Reports")).toBeVisible();
  await page.clock.fastForward("01:01");

  await expect(page.getByText("You were away for 15 minutes")).toBeVisible();
  await expect(page).toHaveURL("/sign-in?redirect=%2Freports");
});

test("input in another tab postpones the idle sign-out", async ({
  openWeb,
}) => {
  const page = await openWeb(await createVerifiedProvider("Amara Phiri"));
  await page.clock.install();
  await page.reload();
  await expect(getHeading(page, "Overview")).toBeVisible();
  const otherTab = await openOverviewTab(page);

  await page.clock.fastForward("10:00");
  await otherTab.getByRole("link", { name: "Cases" }).click();
  await expect(getHeading(otherTab, "Cases")).toBeVisible();
  await page.clock.fastForward("10:00");
  await page.getByRole("link", { name: "Reports" }).click();

  await expect(getHeading(page, "Reports")).toBeVisible();
});

test("a Provider gets an explanation instead of the staff console", async ({
  openWeb,
}) => {
  const page = await openWeb(
    await createVerifiedProvider("Amara Phiri"),
    "/staff/members"
  );

  await expect(getHeading(page, "This is for Sutura staff")).toBeVisible();
});
