import assert from "node:assert/strict";
import { expect, type Page } from "@playwright/test";
import { type Account, createVerifiedProvider } from "../helpers/accounts";
import { chooseFiles, fillField, getButton } from "../helpers/actions";
import { editCaseNotes, listCases, PROCEDURE } from "../helpers/cases";
import { createPhoto } from "../helpers/files";
import { test } from "../helpers/fixtures";
import { getCombobox, getTableRows, saveWebCase } from "../helpers/logbook";
import { stallRequests } from "../helpers/network";

let owner: Account;
let page: Page;

test.beforeEach(async ({ openWeb }) => {
  owner = await createVerifiedProvider("Amara Phiri");
  page = await openWeb(owner, "/cases");
  await getButton(page, "New case").click();
});

/** Returns the case that the server saved. */
async function saveCaseWithLostResponse() {
  await getCombobox(page, "Procedure").fill(PROCEDURE);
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
  const [caseLog] = await listCases(owner);
  assert(caseLog);
  return caseLog;
}

test("the fields are disabled while a case is being saved", async () => {
  await getCombobox(page, "Procedure").fill(PROCEDURE);
  await stallRequests(page, "/cases");

  await getButton(page, "Save case").click();

  await expect(page.getByRole("textbox", { name: "Notes" })).toBeDisabled();
});

test("a field that the server refuses receives focus", async () => {
  await getCombobox(page, "Procedure").fill(PROCEDURE);
  await page.route("**/api/v1/cases", (route) =>
    route.continue({
      postData: { ...route.request().postDataJSON(), date: "2999-01-01" },
    })
  );

  await getButton(page, "Save case").click();

  await expect(page.getByLabel("Date", { exact: true })).toBeFocused();
});

test("closing the editor during the first upload asks first", async () => {
  await stallRequests(page, "/media");
  await chooseFiles(page, "Attach photos or PDFs", await createPhoto());
  await expect(getButton(page, "Save case")).toBeDisabled();

  await page.keyboard.press("Escape");

  await expect(getButton(page, "Keep editing")).toBeVisible();
});

test("a retry after a lost response saves one case with the latest values", async () => {
  await saveCaseWithLostResponse();

  await getCombobox(page, "Procedure").fill("Thyroidectomy");
  await saveWebCase(page);

  await expect(getTableRows(page, "Cases").getByRole("link")).toHaveText([
    "Thyroidectomy",
  ]);
});

test("a retry after a lost response shows an edit made elsewhere as a conflict", async () => {
  const caseLog = await saveCaseWithLostResponse();
  await editCaseNotes(owner, caseLog, "Written on the phone");

  await getButton(page, "Save case").click();

  await expect(
    page.getByRole("dialog", { name: "This case was changed elsewhere" })
  ).toContainText("Written on the phone");
});

test("keeping the retried version omits an attachment that was removed elsewhere", async () => {
  await chooseFiles(page, "Attach photos or PDFs", await createPhoto());
  await expect(getButton(page, "Remove Photo 1")).toBeVisible();
  const caseLog = await saveCaseWithLostResponse();
  await owner.api.PUT("/cases/{case_id}", {
    params: { path: { case_id: caseLog.id } },
    body: { ...caseLog, notes: "Written on the phone", mediaKeys: [] },
  });

  await getButton(page, "Save case").click();
  await getButton(page, "Keep my version").click();

  await expect(page.getByText("Case saved.")).toBeVisible();
});

test("a photo over the size limit is downscaled in its orientation", async () => {
  const photo = await createPhoto({
    width: 4000,
    height: 3000,
    orientation: 6,
  });
  // Decoders ignore the bytes after a JPEG's end marker.
  const buffer = Buffer.concat([photo.buffer], 12 * 1024 * 1024);

  await chooseFiles(page, "Attach photos or PDFs", { ...photo, buffer });
  await getButton(page, "Open Photo 1").click();

  const image = page.getByRole("img", { name: "Photo 1" });
  await expect(image).toHaveJSProperty("naturalWidth", 1536);
  await expect(image).toHaveJSProperty("naturalHeight", 2048);
});

test("keeping the edited version omits an attachment that was removed elsewhere", async () => {
  await getCombobox(page, "Procedure").fill(PROCEDURE);
  await chooseFiles(page, "Attach photos or PDFs", await createPhoto());
  await expect(getButton(page, "Remove Photo 1")).toBeVisible();
  await saveWebCase(page);
  await page.getByRole("link", { name: PROCEDURE }).click();
  await getButton(page, "Edit").click();
  await fillField(page, "Notes (optional)", "Written on the web");
  const [caseLog] = await listCases(owner);
  assert(caseLog);
  await owner.api.PUT("/cases/{case_id}", {
    params: { path: { case_id: caseLog.id } },
    body: { ...caseLog, mediaKeys: [] },
  });

  await getButton(page, "Save case").click();
  await getButton(page, "Keep my version").click();

  await expect(page.getByRole("dialog", { name: PROCEDURE })).toContainText(
    "Written on the web"
  );
});
