import { expect } from "@playwright/test";
import { createAccount, getSeededAccount } from "../helpers/accounts";
import {
  chooseFiles,
  fillField,
  getButton,
  getVisibleText,
} from "../helpers/actions";
import { captureLoadedScreen, captureScreen } from "../helpers/capture";
import {
  createCase,
  editCaseNotes,
  getCaseCard,
  PROCEDURE,
} from "../helpers/cases";
import { createPdf } from "../helpers/files";
import { test } from "../helpers/fixtures";

function createProvider() {
  return createAccount({ displayName: "Ruth Mwale", verification: "verified" });
}

test("cases", async ({ openPhone }) => {
  const page = await openPhone(await getSeededAccount("provider"), "/cases");
  await expect(getButton(page, "2 to review")).toBeVisible();
  await captureScreen(page, "cases");

  await getCaseCard(page).first().click();
  await expect(getButton(page, "Withdraw access")).toBeVisible();
  await captureScreen(page, "case");
  await getVisibleText(page, "I divided the lateral").scrollIntoViewIfNeeded();
  await captureScreen(page, "case-comments");
  await getButton(page, "Back").click();

  await getCaseCard(page, "Caesarean section").first().click();
  await getButton(page, "Case options").click();
  await getButton(page, "Edit").click();
  await captureScreen(page, "case-edit-signed");
});

test("case editor", async ({ openPhone }) => {
  const page = await openPhone(
    await getSeededAccount("provider"),
    "/cases/new"
  );
  await expect(getButton(page, PROCEDURE)).toBeVisible();
  await captureScreen(page, "case-editor");

  await fillField(page, "Diagnosis (optional)", "obstructed labour");
  await getButton(page, "Save case").click();
  await expect(page.getByRole("button", { name: "O66.9" })).toBeVisible();
  await captureScreen(page, "case-editor-invalid");

  await getButton(page, PROCEDURE).click();
  await fillField(page, "Diagnosis (optional)", "K35.80");
  await fillField(
    page,
    "Notes (optional)",
    "Perforated at the base. MRN 4471902. Washout and drain."
  );
  await getButton(page, "Add supervision and hospital").click();
  await getButton(page, "Add a photo or PDF").click();
  await chooseFiles(page, "PDF", await createPdf("Operation note.pdf"));
  await expect(getButton(page, "Remove Operation note.pdf")).toBeVisible();
  await getVisibleText(page, "The full dashboard").scrollIntoViewIfNeeded();
  await captureScreen(page, "case-editor-details");

  await getButton(page, "Save case").click();
  await expect(page.getByRole("dialog")).toBeVisible();
  await captureScreen(page, "case-identifier-warning");
});

test("unsynced cases", async ({ openPhone }) => {
  const owner = await createProvider();
  const caseLog = await createCase(owner);
  await createCase(owner, { procedure: "Fasciotomy", notes: "Two incisions." });
  const page = await openPhone(owner, "/cases");
  await expect(getCaseCard(page)).toBeVisible();
  await page.context().setOffline(true);

  await getCaseCard(page).click();
  await expect(getVisibleText(page, "You’re offline.")).toBeVisible();
  await getButton(page, "Case options").click();
  await getButton(page, "Edit").click();
  await fillField(page, "Notes (optional)", "Wound infection on day 4.");
  await page.getByRole("radio", { name: "Complication" }).click();
  await getButton(page, "Save case").click();
  await captureScreen(page, "case-offline");
  await getButton(page, "Back").click();
  await captureScreen(page, "cases-offline");

  await editCaseNotes(owner, caseLog, "Home on day 2.");
  await page.context().setOffline(false);
  await captureLoadedScreen(page, "cases-refused", "Needs your attention");
  await getCaseCard(page).click();
  await expect(page.getByRole("dialog")).toBeVisible();
  await captureScreen(page, "case-conflict");
});

test("cases without content", async ({ openPhone }) => {
  const page = await openPhone(await createProvider(), "/reviews");
  await captureLoadedScreen(page, "case-reviews-empty", "Nothing to review");

  await page.goto("/cases");
  await expect(getButton(page, "Log your first case")).toBeVisible();
  await captureScreen(page, "cases-empty");
});

test("case reviews on the phone", async ({ openPhone }) => {
  const page = await openPhone(await getSeededAccount("provider"), "/reviews");
  await expect(getCaseCard(page, "Chest drain")).toBeVisible();
  await captureScreen(page, "case-reviews");

  await getCaseCard(page, "Chest drain").click();
  await captureLoadedScreen(page, "case-review", "Logged this case");
});
