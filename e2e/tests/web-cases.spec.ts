import { expect, type Page } from "@playwright/test";
import { type Account, createVerifiedProvider } from "../helpers/accounts";
import { chooseFiles, fillField, getButton } from "../helpers/actions";
import { createCase, editCaseNotes, PROCEDURE } from "../helpers/cases";
import { createPhoto } from "../helpers/files";
import { test } from "../helpers/fixtures";
import { getCombobox, getTableRows, saveWebCase } from "../helpers/logbook";

let owner: Account;

test.beforeEach(async () => {
  owner = await createVerifiedProvider("Amara Phiri");
});

function getCasePanel(page: Page) {
  return page.getByRole("dialog", { name: PROCEDURE });
}

async function editNotes(page: Page, notes: string) {
  await getButton(page, "Edit").click();
  await fillField(page, "Notes (optional)", notes);
}

test("a case created on the web shows its photo", async ({ openWeb }) => {
  const page = await openWeb(owner, "/cases");

  await getButton(page, "New case").click();
  await getCombobox(page, "Procedure").fill(PROCEDURE);
  await chooseFiles(page, "Attach photos or PDFs", await createPhoto());
  await saveWebCase(page);
  await page.getByRole("link", { name: PROCEDURE }).click();
  await getButton(page, "Open Photo 1").click();

  await expect(page.getByRole("img", { name: "Photo 1" })).toHaveJSProperty(
    "naturalWidth",
    1200
  );
});

test("the case table restores its state from the URL", async ({ openWeb }) => {
  const procedures = Array.from(
    { length: 21 },
    (_, index) => `Skin graft ${index + 10}`
  );
  await Promise.all(
    [...procedures, "Thyroidectomy"].map((procedure) =>
      createCase(owner, { procedure })
    )
  );
  const page = await openWeb(owner, "/cases");

  await page.getByRole("searchbox").fill("graft");
  await expect(page.getByText("21 matching cases")).toBeVisible();
  await getButton(page, "Procedure").click();
  await expect(getTableRows(page, "Cases")).toContainText(
    procedures.slice(0, 20)
  );
  await getButton(page, "Next").click();
  await expect(page.getByText("Page 2")).toBeVisible();
  await page.reload();

  await expect(getTableRows(page, "Cases").getByRole("link")).toHaveText([
    "Skin graft 30",
  ]);
});

test("a record number is removed before the case is saved", async ({
  openWeb,
}) => {
  const page = await openWeb(
    owner,
    `/cases?caseId=${(await createCase(owner)).id}`
  );

  await editNotes(page, "Dense adhesions. MRN 4471902");
  await getButton(page, "Save case").click();
  await getButton(page, "Remove it and save").click();

  await expect(
    getCasePanel(page).getByText("Dense adhesions.", { exact: true })
  ).toBeVisible();
});

test("a record number in a case cannot be confirmed as harmless", async ({
  openWeb,
}) => {
  const page = await openWeb(
    owner,
    `/cases?caseId=${(await createCase(owner)).id}`
  );
  await editNotes(page, "MRN 4471902");

  await getButton(page, "Save case").click();

  await expect(getButton(page, "Remove it and save")).toBeVisible();
  await expect(getButton(page, "This doesn’t identify a patient")).toBeHidden();
});

test("the user keeps their version after a conflicting edit", async ({
  openWeb,
}) => {
  const caseLog = await createCase(owner);
  const page = await openWeb(owner, `/cases?caseId=${caseLog.id}`);
  await editNotes(page, "Written on the web");
  await editCaseNotes(owner, caseLog, "Written on the phone");

  await getButton(page, "Save case").click();
  await expect(page.getByText("Written on the phone")).toBeVisible();
  await getButton(page, "Keep my version").click();

  await expect(getCasePanel(page)).toContainText("Written on the web");
});

test("going back from a changed case asks first", async ({ openWeb }) => {
  await createCase(owner);
  const page = await openWeb(owner, "/cases");
  await page.getByRole("link", { name: PROCEDURE }).click();
  await editNotes(page, "Unsaved");

  await page.evaluate(() => history.back());
  await getButton(page, "Keep editing").click();

  await expect(page.getByRole("textbox", { name: "Notes" })).toHaveValue(
    "Unsaved"
  );
});

test("deleting the only case leaves an empty logbook", async ({ openWeb }) => {
  const page = await openWeb(
    owner,
    `/cases?caseId=${(await createCase(owner)).id}`
  );

  await getButton(page, "Delete").click();
  await getButton(page, "Delete case").click();

  await expect(
    page.getByRole("heading", { name: "Your logbook starts here" })
  ).toBeVisible();
});
