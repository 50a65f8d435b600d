import { expect } from "@playwright/test";
import { getSeededCredentials } from "../../dev/logins";
import { createStaffAccount } from "../helpers/accounts";
import { fillField, getButton } from "../helpers/actions";
import { captureScreen } from "../helpers/capture";
import { test } from "../helpers/fixtures";

test("web sign-in", async ({ openWeb }) => {
  const staff = await createStaffAccount();
  const page = await openWeb(null);
  await expect(getButton(page, "Sign in")).toBeVisible();
  await captureScreen(page, "sign-in");

  await fillField(page, "Email", staff.email);
  await fillField(page, "Password", "incorrect password");
  await getButton(page, "Sign in").click();
  await expect(page.getByRole("alert")).toBeVisible();
  await captureScreen(page, "sign-in-invalid");

  await fillField(page, "Password", staff.password);
  await getButton(page, "Sign in").click();
  await expect(getButton(page, "Confirm")).toBeVisible();
  await captureScreen(page, "sign-in-code");
});

test("web shell for staff", async ({ openWeb }) => {
  const page = await openWeb(getSeededCredentials("staff"));
  await page.getByRole("button", { name: "Account:" }).click();
  await captureScreen(page, "account-menu");
});

test("web shell for a pending Provider", async ({ openWeb }) => {
  const page = await openWeb(getSeededCredentials("pending"));
  await expect(
    page.getByText("We’re reviewing your credentials")
  ).toBeVisible();
  await captureScreen(page, "verification-required");

  await page.goto("/staff");
  await expect(page.getByText("This is for Sutura staff")).toBeVisible();
  await captureScreen(page, "staff-required");

  await page.goto("/missing");
  await expect(page.getByText("Page not found")).toBeVisible();
  await captureScreen(page, "not-found");
});

test("web account deletion", async ({ openWeb }) => {
  const page = await openWeb(null, "/delete-account");
  await expect(getButton(page, "Delete my account")).toBeVisible();
  await captureScreen(page, "account-delete");
});
