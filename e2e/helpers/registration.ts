import { randomUUID } from "node:crypto";
import { expect, type Page } from "@playwright/test";
import { type Account, readMailedCode } from "./accounts";
import { fillField, getButton } from "./actions";

/** Goes from Welcome through the sign-in form. */
export async function signInOnPhone(
  page: Page,
  { email, password }: Account
): Promise<void> {
  await getButton(page, "Sign in").click();
  await fillField(page, "Email", email);
  await fillField(page, "Password", password);
  await getButton(page, "Sign in").click();
}

/** Goes from Welcome to the code screen, and returns the new address. */
export async function startRegistration(page: Page): Promise<string> {
  const email = `${randomUUID().slice(0, 8)}@example.com`;
  await getButton(page, "Create account").click();
  await fillField(page, "Email", email);
  await fillField(page, "Password", randomUUID());
  await page.getByRole("checkbox").click();
  await getButton(page, "Continue").click();
  await expect(
    page.getByRole("heading", { name: "Check your email" })
  ).toBeVisible();
  return email;
}

export async function confirmRegistration(
  page: Page,
  email: string
): Promise<void> {
  await fillField(page, "6-digit code", await readMailedCode(email));
  await getButton(page, "Confirm").click();
}

export async function chooseRole(
  page: Page,
  role: "Provider" | "Supporter"
): Promise<void> {
  await page.getByRole("radio", { name: role }).click();
  await getButton(page, "Continue").click();
}

export async function finishProfileSetup(
  page: Page,
  displayName: string
): Promise<void> {
  await fillField(page, "Name", displayName);
  await getButton(page, "Finish").click();
}
