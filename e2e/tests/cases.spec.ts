import { expect } from "@playwright/test";
import { type Account, createVerifiedProvider } from "../helpers/accounts";
import {
  chooseFiles,
  fillField,
  getButton,
  getVisibleText,
  openTab,
} from "../helpers/actions";
import {
  createCase,
  editCaseNotes,
  getCaseCard,
  listCases,
  PROCEDURE,
} from "../helpers/cases";
import { createPdf } from "../helpers/files";
import { test } from "../helpers/fixtures";
import { abortRequests, restoreRequests } from "../helpers/network";
import { waitUntilSaved } from "../helpers/storage";

let owner: Account;

test.beforeEach(async () => {
  owner = await createVerifiedProvider("Amara Phiri", "Africa/Blantyre");
});

test("a case logged on the phone is found on the web", async ({
  openPhone,
  openWeb,
}) => {
  await createCase(owner, { procedure: "Fasciotomy", role: "assistant" });
  const phone = await openPhone(owner);

  await openTab(phone, "Cases");
  await expect(getCaseCard(phone, "Fasciotomy")).toBeVisible();
  await getButton(phone, "New case").click();
  await fillField(phone, "Procedure", "open appendec");
  await getButton(phone, PROCEDURE).click();
  await phone.getByRole("radio", { name: "Uncomplicated" }).click();
  await fillField(phone, "Diagnosis (optional)", "acute appendicitis");
  await getButton(phone, "K35 · Acute appendicitis").click();
  await getButton(phone, "Save case").click();
  await expect(getCaseCard(phone)).toBeVisible();

  const web = await openWeb(owner, "/cases");
  await expect(
    web.getByRole("row", { name: `${PROCEDURE} K35 Assistant Uncomplicated` })
  ).toBeVisible();
});

test("a case logged at 00:30 in Blantyre has that day's date", async ({
  openPhone,
}) => {
  const phone = await openPhone(owner, "/cases", {
    timezoneId: "Africa/Blantyre",
  });
  await phone.clock.setSystemTime("2026-01-07T22:30:00Z");

  await getButton(phone, "New case").click();
  await getButton(phone, PROCEDURE).click();
  await getButton(phone, "Save case").click();

  await expect(getCaseCard(phone)).toContainText("8Jan");
  expect(await listCases(owner)).toMatchObject([{ date: "2026-01-08" }]);
});

test("a case saved offline survives a restart, then syncs with its attachment", async ({
  openPhone,
}) => {
  const phone = await openPhone(owner, "/cases");
  await getButton(phone, "Log your first case").click();
  await getButton(phone, PROCEDURE).click();
  await getButton(phone, "Add a photo or PDF").click();
  await chooseFiles(phone, "PDF", await createPdf("Operation note.pdf"));
  await expect(getButton(phone, "Remove Operation note.pdf")).toBeVisible();

  await abortRequests(phone);
  await getButton(phone, "Save case").click();
  await expect(getCaseCard(phone)).toContainText("Waiting to sync");
  await waitUntilSaved(phone, "case-outbox", "Operation note.pdf");
  await phone.reload();
  await expect(getCaseCard(phone)).toContainText("Waiting to sync");
  await restoreRequests(phone);

  await expect(getCaseCard(phone).filter({ hasText: "Primary" })).toBeVisible();
  expect(await listCases(owner)).toMatchObject([
    { media: [{ fileName: "Operation note.pdf" }] },
  ]);
});

test("a case written offline gets the identifier warning when it syncs", async ({
  openPhone,
}) => {
  const phone = await openPhone(owner, "/cases");
  await getButton(phone, "Log your first case").click();
  await phone.context().setOffline(true);
  await getButton(phone, PROCEDURE).click();
  await fillField(
    phone,
    "Notes (optional)",
    "Perforated. MRN 4471902 Washout."
  );
  await getButton(phone, "Save case").click();
  await expect(getCaseCard(phone)).toContainText("Waiting to sync");

  await phone.context().setOffline(false);
  await getCaseCard(phone).filter({ hasText: "may identify" }).click();
  await getButton(phone, "Remove it and save").click();

  await expect(getCaseCard(phone)).toContainText("Primary");
  expect(await listCases(owner)).toMatchObject([
    { notes: "Perforated. Washout." },
  ]);
});

for (const { choice, expectedNotes } of [
  { choice: "Keep this phone’s version", expectedNotes: "From the phone" },
  { choice: "Keep the other version", expectedNotes: "From the laptop" },
]) {
  test(`"${choice}" settles an edit conflict`, async ({ openPhone }) => {
    const caseLog = await createCase(owner);
    const phone = await openPhone(owner, `/cases/${caseLog.id}`);
    await getButton(phone, "Case options").click();
    await getButton(phone, "Edit").click();
    await fillField(phone, "Notes (optional)", "From the phone");
    await editCaseNotes(owner, caseLog, "From the laptop");

    await getButton(phone, "Save case").click();
    await getButton(phone, choice).click();

    await expect(getButton(phone, "Case options")).toBeVisible();
    await expect(getVisibleText(phone, expectedNotes)).toBeVisible();
  });
}

test("a deleted case leaves the list", async ({ openPhone }) => {
  await createCase(owner);
  const phone = await openPhone(owner, "/cases");

  await getCaseCard(phone).click();
  await getButton(phone, "Case options").click();
  await getButton(phone, "Delete").click();
  await getButton(phone, "Delete case").click();

  await expect(getVisibleText(phone, "Your logbook starts here")).toBeVisible();
});
