import { expect } from "@playwright/test";
import { createStaffAccount } from "../helpers/accounts";
import {
  fillField,
  getButton,
  getHeading,
  getVisibleText,
  openTab,
} from "../helpers/actions";
import { test } from "../helpers/fixtures";
import {
  chooseRole,
  confirmRegistration,
  finishProfileSetup,
  startRegistration,
} from "../helpers/registration";
import { waitUntilSaved } from "../helpers/storage";
import {
  attachLicence,
  createApplicant,
  fillVerificationForm,
} from "../helpers/verification";

test("acceptance 1: a new Supporter has no Calendar or Cases, and Create group shows the verification prompt", async ({
  openPhone,
}) => {
  const page = await openPhone(null);
  await confirmRegistration(page, await startRegistration(page));
  await chooseRole(page, "Supporter");
  await finishProfileSetup(page, "Ruth Mwale");

  await expect(page.getByRole("tab", { name: "Feed" })).toBeVisible();
  await expect(page.getByRole("tab", { name: "Calendar" })).toHaveCount(0);
  await expect(page.getByRole("tab", { name: "Cases" })).toHaveCount(0);

  await page.goto("/groups/new");
  await expect(getVisibleText(page, "Finish verification first")).toBeVisible();
});

test("acceptance 2: after a staff approval, one refresh shows the badge, Calendar, Cases and Create group", async ({
  openPhone,
  openWeb,
}) => {
  const applicant = await createApplicant("Chikondi Banda");
  const phonePage = await openPhone(applicant, "/groups/new");
  await expect(getButton(phonePage, "See your request")).toBeVisible();
  const staffPage = await openWeb(
    await createStaffAccount(),
    "/staff/verifications"
  );

  await staffPage.getByRole("searchbox").fill(applicant.email);
  await expect(
    staffPage.getByRole("heading", { name: "Chikondi Banda" })
  ).toBeVisible();
  await expect(
    staffPage.getByLabel("Licence document").locator("canvas")
  ).toBeVisible();
  await getButton(staffPage, "Approve").click();
  await getButton(staffPage.getByRole("dialog"), "Approve").click();
  await expect(staffPage.getByText("No results")).toBeVisible();
  await phonePage.reload();

  await expect(
    phonePage.getByRole("heading", { name: "Create group" })
  ).toBeVisible();
  await getButton(phonePage, "Back").click();
  await expect(phonePage.getByRole("tab", { name: "Calendar" })).toBeVisible();
  await expect(phonePage.getByRole("tab", { name: "Cases" })).toBeVisible();
  await openTab(phonePage, "Menu");
  await expect(
    getVisibleText(phonePage, "Chikondi Banda")
      .locator("..")
      .getByRole("img", { name: "Verified provider" })
  ).toBeVisible();
});

test("a Provider submits during onboarding after correcting a mistyped NPI", async ({
  openPhone,
}) => {
  const page = await openPhone(null);
  await confirmRegistration(page, await startRegistration(page));
  await chooseRole(page, "Provider");
  await fillVerificationForm(page, "1234567890");
  // The step and the form both survive a restart.
  await waitUntilSaved(page, "verification-form", "1234567890");
  await waitUntilSaved(page, "drafts", "Licence.pdf");
  await page.goto("/");

  await getButton(page, "Submit for review").click();
  await expect(page.getByRole("alert")).toContainText("typing error");
  await fillField(page, "NPI", "1999999943");
  await getButton(page, "Submit for review").click();
  await getButton(page, "Continue").click();

  await expect(getVisibleText(page, "Step 3 of 3")).toBeVisible();
  await expect(getButton(page, "Specialty (optional): Urology")).toBeVisible();
});

test("a rejected Provider resubmits after reading the reason", async ({
  openPhone,
  openWeb,
}) => {
  const applicant = await createApplicant("Chikondi Banda");
  const staffPage = await openWeb(
    await createStaffAccount(),
    `/staff/verifications?id=${applicant.requestId}`
  );
  await getButton(staffPage, "Reject with reason").click();
  await getButton(staffPage, "Expired").click();
  await getButton(staffPage, "Reject").click();
  await expect(staffPage.getByText("Rejected: Chikondi Banda")).toBeVisible();

  const phonePage = await openPhone(applicant, "/cases");
  await getButton(phonePage, "See why and resubmit").click();
  await expect(phonePage.getByRole("alert")).toContainText("has expired");
  await attachLicence(phonePage);
  await getButton(phonePage, "Submit for review").click();

  await expect(
    phonePage.getByRole("heading", { name: "We’re reviewing your licence" })
  ).toBeVisible();
});

test("a reviewer works through the queue with the keyboard alone", async ({
  openWeb,
}) => {
  const batchName = `batch-${crypto.randomUUID().slice(0, 8)}`;
  for (const name of ["Ada Eze", "Ben Ito", "Cai Wen"]) {
    await createApplicant(name, `${batchName} ${name}`);
  }
  const page = await openWeb(
    await createStaffAccount(),
    `/staff/verifications?q=${batchName}`
  );
  const expectHeading = (name: string) =>
    expect(getHeading(page, name)).toBeVisible();
  await expectHeading("Ada Eze");

  await page.keyboard.press("j");
  await expectHeading("Ben Ito");
  await page.keyboard.press("a");
  await expectHeading("Approve Ben Ito?");
  await page.keyboard.press("Enter");
  await expectHeading("Cai Wen");
  await page.keyboard.press("r");
  await expect(page.getByRole("textbox", { name: "Reason" })).toBeFocused();
  await page.keyboard.type("Too dark to read.");
  await page.keyboard.press("Control+Enter");

  await expectHeading("Ada Eze");
  await expect(
    page.getByRole("list", { name: "Requests" }).getByRole("listitem")
  ).toHaveCount(1);
});
