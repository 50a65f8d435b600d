import { expect } from "@playwright/test";
import { getSeededAccount } from "../helpers/accounts";
import { getButton, getVisibleText } from "../helpers/actions";
import { captureLoadedScreen, captureScreen } from "../helpers/capture";
import { test } from "../helpers/fixtures";
import {
  chooseRole,
  confirmRegistration,
  startRegistration,
} from "../helpers/registration";
import { fillVerificationForm } from "../helpers/verification";

const LOGINS_BY_STATUS = {
  pending: "pending",
  verified: "provider",
  rejected: "viktor",
  revoked: "zoltan",
};

for (const [status, login] of Object.entries(LOGINS_BY_STATUS)) {
  test(`verification ${status}`, async ({ openPhone }) => {
    const page = await openPhone(
      await getSeededAccount(login),
      "/verification"
    );
    await captureLoadedScreen(page, `verification-${status}`, "Legal name");
  });
}

test("verification prompt and form", async ({ openPhone }) => {
  const page = await openPhone(
    await getSeededAccount("supporter"),
    "/calendar"
  );
  await expect(getButton(page, "Get verified")).toBeVisible();
  await captureScreen(page, "verification-prompt");

  await getButton(page, "Get verified").click();
  await expect(getButton(page, "Submit for review")).toBeVisible();
  await captureScreen(page, "verification-form");
  await getButton(page, "Submit for review").click();
  await getVisibleText(page, "Add a photo or PDF")
    .first()
    .scrollIntoViewIfNeeded();
  await captureScreen(page, "verification-form-invalid");
});

test("verification in onboarding", async ({ openPhone }) => {
  const page = await openPhone(null);
  await confirmRegistration(page, await startRegistration(page));
  await chooseRole(page, "Provider");
  await expect(getButton(page, "Skip for now")).toBeVisible();
  await captureScreen(page, "verification-setup");

  await fillVerificationForm(page, "1999999968");
  await getButton(page, "Submit for review").click();
  await expect(getButton(page, "Continue")).toBeVisible();
  await captureScreen(page, "verification-setup-submitted");
});
