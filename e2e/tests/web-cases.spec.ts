import { expect, type Page } from "@playwright/test";
import { readData } from "@sutura/api/client";
import { type Account, createAccount } from "../helpers/accounts";
import { chooseFiles, fillField, getButton } from "../helpers/actions";
import { createPhoto } from "../helpers/files";
import { test } from "../helpers/fixtures";
import {
  chooseLogbook,
  getCombobox,
  getTableRows,
  saveWebCase,
} from "../helpers/logbook";

const CASE_FIELDS = {
  date: "2026-01-08",
  procedure: "Laparotomy",
  role: "primary",
} as const;

let owner: Account;

test.beforeEach(async () => {
  owner = await createAccount({
    displayName: "Amara Phiri",
    verification: "verified",
  });
});

function createCase(procedure: string = CASE_FIELDS.procedure) {
  const body = { ...CASE_FIELDS, procedure, clientId: crypto.randomUUID() };
  return readData(owner.api.POST("/cases", { body }));
}

function getCasePanel(page: Page) {
  return page.getByRole("dialog", { name: CASE_FIELDS.procedure });
}

async function editNotes(page: Page, notes: string) {
  await getButton(page, "Edit").click();
  await fillField(page, "Notes (optional)", notes);
}

test("a case created on the web shows its photo", async ({ openWeb }) => {
  const page = await openWeb(owner, "/cases");

  await getButton(page, "New case").click();
  await getCombobox(page, "Procedure").fill(CASE_FIELDS.procedure);
  await chooseFiles(page, "Attach photos or PDFs", await createPhoto());
  await saveWebCase(page);
  await page.getByRole("link", { name: CASE_FIELDS.procedure }).click();
  await getButton(page, "Open Photo 1").click();

  await expect(page.getByRole("img", { name: "Photo 1" })).toHaveJSProperty(
    "naturalWidth",
    1200
  );
});

test("a retry after a lost response saves one case with the latest values", async ({
  openWeb,
}) => {
  const page = await openWeb(owner, "/cases");
  await getButton(page, "New case").click();
  await getCombobox(page, "Procedure").fill("Laparotomy");
  await page.route(
    "**/api/v1/cases",
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 }
  );
  await getButton(page, "Save case").click();
  await expect(page.getByText("We can’t reach Sutura")).toBeVisible();

  await getCombobox(page, "Procedure").fill("Thyroidectomy");
  await saveWebCase(page);

  await expect(getTableRows(page, "Cases").getByRole("link")).toHaveText([
    "Thyroidectomy",
  ]);
});

test("the case table restores its state from the URL", async ({ openWeb }) => {
  const procedures = Array.from(
    { length: 21 },
    (_, index) => `Skin graft ${index + 10}`
  );
  await Promise.all([...procedures, "Thyroidectomy"].map(createCase));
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
  const page = await openWeb(owner, `/cases?caseId=${(await createCase()).id}`);

  await editNotes(page, "Dense adhesions. MRN 4471902");
  await getButton(page, "Save case").click();
  await getButton(page, "Remove it and save").click();

  await expect(
    getCasePanel(page).getByText("Dense adhesions.", { exact: true })
  ).toBeVisible();
});

test("the user keeps their version after a conflicting edit", async ({
  openWeb,
}) => {
  const { id, version } = await createCase();
  const page = await openWeb(owner, `/cases?caseId=${id}`);
  await editNotes(page, "Written on the web");
  await owner.api.PUT("/cases/{case_id}", {
    params: { path: { case_id: id } },
    body: { ...CASE_FIELDS, version, notes: "Written on the phone" },
  });

  await getButton(page, "Save case").click();
  await expect(page.getByText("Written on the phone")).toBeVisible();
  await getButton(page, "Keep my version").click();

  await expect(getCasePanel(page)).toContainText("Written on the web");
});

test("going back from a changed case asks first", async ({ openWeb }) => {
  await createCase();
  const page = await openWeb(owner, "/cases");
  await page.getByRole("link", { name: CASE_FIELDS.procedure }).click();
  await editNotes(page, "Unsaved");

  await page.evaluate(() => history.back());
  await getButton(page, "Keep editing").click();

  await expect(page.getByRole("textbox", { name: "Notes" })).toHaveValue(
    "Unsaved"
  );
});

test("deleting the only case leaves an empty logbook", async ({ openWeb }) => {
  const page = await openWeb(owner, `/cases?caseId=${(await createCase()).id}`);

  await getButton(page, "Delete").click();
  await getButton(page, "Delete case").click();

  await expect(
    page.getByRole("heading", { name: "Your logbook starts here" })
  ).toBeVisible();
});

test("an import follows the user's corrections", async ({ openWeb }) => {
  const page = await openWeb(owner, "/import");
  await chooseLogbook(page, [
    "Date;Acte;Role",
    "01/02/2026;Laparotomy;Aide",
    ";Skin graft;Primary",
  ]);

  await page.getByRole("radio", { name: "Day first: 1 February" }).click();
  await getCombobox(page, "Acte").selectOption("Procedure");
  await getCombobox(page, "Aide").selectOption("Assistant");
  await expect(getTableRows(page, "Rows with a problem")).toHaveCount(1);
  await getButton(page, "Import 1 case").click();
  await expect(page.getByText("1 case imported.")).toBeVisible();
  await page.getByRole("link", { name: "Cases" }).click();

  await expect(getTableRows(page, "Cases").getByRole("cell")).toContainText([
    "1 Feb 2026",
    "Laparotomy",
    "Assistant",
    "Not recorded",
  ]);
});

test("an import can be undone", async ({ openWeb }) => {
  const page = await openWeb(owner, "/import");
  await chooseLogbook(page, [
    "Date,Procedure,Role",
    "2026-01-08,Laparotomy,Primary",
  ]);
  await getButton(page, "Import 1 case").click();

  await getButton(page, "Undo").click();
  await getButton(page, "Undo import").click();

  await expect(page.getByText("1 case removed.")).toBeVisible();
});

test("a downloaded export is recognized as already in the logbook", async ({
  openWeb,
}) => {
  await createCase();
  const page = await openWeb(owner, "/reports");

  const download = page.waitForEvent("download");
  await getButton(page, "Export").click();
  await page.getByRole("menuitem", { name: "Excel" }).click();
  const exportPath = await (await download).path();
  await page.getByRole("link", { name: "Import" }).click();
  await chooseFiles(page, "Choose a file", exportPath);

  await expect(
    page.getByRole("region", { name: "Already in your logbook" })
  ).toContainText("1");
});
