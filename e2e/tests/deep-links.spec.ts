import { expect } from "@playwright/test";
import { createAccount } from "../helpers/accounts";
import { getButton, getVisibleText } from "../helpers/actions";
import { test } from "../helpers/fixtures";
import {
  chooseRole,
  confirmRegistration,
  finishProfileSetup,
  signInOnPhone,
  startRegistration,
} from "../helpers/registration";

test("a link opened while signed out opens after sign-in", async ({
  openPhone,
}) => {
  const account = await createAccount({ displayName: "Ruth Mwale" });
  const page = await openPhone(null, "/support");

  await signInOnPhone(page, account);

  await expect(getVisibleText(page, "How can we help?")).toBeVisible();
});

test("a link to an absent tab shows the verification prompt after onboarding", async ({
  openPhone,
}) => {
  const page = await openPhone(null, "/calendar");

  await confirmRegistration(page, await startRegistration(page));
  await chooseRole(page, "Provider");
  await getButton(page, "Skip for now").click();
  await finishProfileSetup(page, "Ruth Mwale");

  await expect(getVisibleText(page, "Finish verification first")).toBeVisible();
});
