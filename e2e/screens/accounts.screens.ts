import { expect } from "@playwright/test";
import { fillField, getButton } from "../helpers/actions";
import { captureScreen } from "../helpers/capture";
import { test } from "../helpers/fixtures";
import {
  chooseRole,
  confirmRegistration,
  startRegistration,
} from "../helpers/registration";

test("registration", async ({ openPhone }) => {
  const page = await openPhone(null, "/", { timezoneId: "Africa/Blantyre" });
  await expect(getButton(page, "Create account")).toBeVisible();
  await captureScreen(page, "welcome");

  await getButton(page, "Create account").click();
  await captureScreen(page, "register");
  await getButton(page, "Continue").click();
  await captureScreen(page, "register-invalid");
  await getButton(page, "Back").click();

  const email = await startRegistration(page);
  await captureScreen(page, "register-code");
  await confirmRegistration(page, email);
  await page.getByRole("radio", { name: "Provider" }).click();
  await captureScreen(page, "role-choice");

  await chooseRole(page, "Supporter");
  await expect(getButton(page, "Time zone: Blantyre, Malawi")).toBeVisible();
  await captureScreen(page, "profile-setup");
  await getButton(page, "Specialty (optional):  Choose").click();
  await captureScreen(page, "profile-setup-picker");
});

test("sign-in", async ({ openPhone }) => {
  const page = await openPhone(null, "/sign-in");
  await fillField(page, "Email", "amara@example.com");
  await fillField(page, "Password", "wrong password");
  await getButton(page, "Sign in").click();
  await expect(page.getByRole("alert")).toBeVisible();
  await captureScreen(page, "sign-in-refused");

  await getButton(page, "Forgot password?").click();
  await captureScreen(page, "reset-password");
  await getButton(page, "Send code").click();
  await expect(getButton(page, "Save and sign in")).toBeVisible();
  await captureScreen(page, "reset-password-code");
});

for (const name of ["terms", "privacy"]) {
  test(name, async ({ openPhone }) => {
    const page = await openPhone(null, `/${name}`);
    await expect(getButton(page, "Back")).toBeVisible();
    await captureScreen(page, name);
  });
}
