import { expect } from "@playwright/test";
import { getSeededCredentials } from "../../dev/logins";
import { createVerifiedProvider } from "../helpers/accounts";
import { chooseFiles, fillField, getButton } from "../helpers/actions";
import { captureScreen } from "../helpers/capture";
import { listCases } from "../helpers/cases";
import { createPdf, createPhoto } from "../helpers/files";
import { test } from "../helpers/fixtures";
import { chooseLogbook, getCombobox, getTableRows } from "../helpers/logbook";
import { failRequests, stallRequests } from "../helpers/network";

// The printable area of an A4 page.
const PRINT_VIEWPORT = { width: 673, height: 1002 };
const LOGBOOK_LINES = [
  "Operation Date,Operation,Hospital,ASAGrade,Patient Years,CEPOD,Supervision,Consultant,Notes,Patient Sex",
  "03/02/2026,Open appendicectomy,Lakeside,1,24,Urgent,Performed,Mr Tembo,Lanz incision,F",
  "04/02/2026,Inguinal hernia repair,Lakeside,2,61,Elective,Supervised-trainer scrubbed,Mr Tembo,,M",
  "05/02/2026,Laparotomy,Lakeside,3,48,Urgent,Assisting,Ms Okafor,,M",
  "09/02/2026,Skin graft,Lakeside,1,9,Elective,Second operator,Ms Okafor,,F",
  "10/02/2026,Caesarean section,Lakeside,2,30,Urgent,Performed,,MRN 4471902,F",
  "11/02/2026,Caesarean section,Lakeside,2,27,Urgent,Performed,,See 943 476 5919,F",
  ",Hydrocelectomy,Lakeside,1,40,Elective,Performed,,,M",
];

test("web overview", async ({ openWeb }) => {
  const page = await openWeb(getSeededCredentials("provider"));
  await expect(page.getByText("Cases by month")).toBeVisible();
  await captureScreen(page, "overview");

  await getButton(page, "Last 12 months").click();
  await captureScreen(page, "overview-date-range");

  await stallRequests(page, "/{logbook/overview,cases}*");
  await page.reload();
  await expect(page.getByRole("progressbar")).toBeVisible();
  await captureScreen(page, "overview-loading");
});

test("web case list", async ({ openWeb }) => {
  const page = await openWeb(getSeededCredentials("provider"), "/cases");
  await expect(getButton(page, "Next")).toBeVisible();
  await captureScreen(page, "cases");

  await getTableRows(page, "Cases").getByRole("link").first().click();
  await expect(getButton(page, "Edit")).toBeVisible();
  await captureScreen(page, "case");

  await page.goto("/cases?q=craniotomy");
  await expect(page.getByText("No results")).toBeVisible();
  await captureScreen(page, "cases-no-results");

  await failRequests(page, "/cases*");
  await page.reload();
  await expect(getButton(page, "Retry")).toBeVisible();
  await captureScreen(page, "cases-error");
});

test("web case editor", async ({ openWeb }) => {
  const owner = await createVerifiedProvider("Grace Banda");
  const page = await openWeb(owner);
  await expect(getButton(page, "Log your first case")).toBeVisible();
  await captureScreen(page, "overview-empty");

  await getButton(page, "New case").click();
  await getButton(page, "Save case").click();
  await getCombobox(page, "Diagnosis code (optional)").fill("appendicitis");
  await expect(page.getByRole("listbox")).toBeVisible();
  await captureScreen(page, "case-editor-suggestions");

  await page.getByRole("listbox").getByRole("option").first().click();
  await getCombobox(page, "Procedure").fill("Open appendicectomy");
  await fillField(
    page,
    "Notes (optional)",
    "Perforated at the base. MRN 4471902"
  );
  await chooseFiles(page, "Attach photos or PDFs", [
    await createPhoto(),
    await createPdf("Operation note.pdf"),
  ]);
  await expect(getButton(page, "Remove Operation note.pdf")).toBeVisible();
  await captureScreen(page, "case-editor");

  await getButton(page, "Save case").click();
  await expect(getButton(page, "Remove it and save")).toBeVisible();
  await captureScreen(page, "case-identifier-warning");

  await getButton(page, "Remove it and save").click();
  await page.getByRole("link", { name: "Open appendicectomy" }).click();
  await getButton(page, "Edit").click();
  for (const caseLog of await listCases(owner)) {
    await owner.api.PUT("/cases/{case_id}", {
      params: { path: { case_id: caseLog.id } },
      body: { ...caseLog, outcome: "complication" },
    });
  }
  await getButton(page, "Save case").click();
  await expect(getButton(page, "Keep my version")).toBeVisible();
  await captureScreen(page, "case-conflict");
});

test("web report", async ({ openWeb }) => {
  const page = await openWeb(getSeededCredentials("provider"), "/reports");
  await expect(page.getByText("All procedures")).toBeVisible();
  await captureScreen(page, "report");

  await page.emulateMedia({ media: "print" });
  await page.setViewportSize(PRINT_VIEWPORT);
  await captureScreen(page, "report-print");
});

test("web import", async ({ openWeb }) => {
  const page = await openWeb(
    await createVerifiedProvider("Grace Banda"),
    "/import"
  );
  await chooseLogbook(page, LOGBOOK_LINES.slice(0, 1));
  await expect(getButton(page, "Try another file")).toBeVisible();
  await captureScreen(page, "import-refused");

  await getButton(page, "Try another file").click();
  await chooseLogbook(page, LOGBOOK_LINES);
  await expect(page.getByRole("radiogroup")).toBeVisible();
  await captureScreen(page, "import-date-order");

  await page.getByRole("radio", { name: "Day first" }).click();
  await expect(getButton(page, "Import 3 cases")).toBeEnabled();
  await captureScreen(page, "import-preview");

  await getButton(page, "Import 3 cases").click();
  await expect(getButton(page, "Undo")).toBeVisible();
  await captureScreen(page, "import");
});

test("case reviews on the web", async ({ openWeb }) => {
  const page = await openWeb(getSeededCredentials("mentor"), "/reviews");
  await expect(
    page.getByRole("link", { name: "Open appendicectomy" })
  ).toBeVisible();
  await captureScreen(page, "case-reviews");

  await page.getByRole("link", { name: "Open appendicectomy" }).click();
  await expect(page.getByText("I divided the lateral")).toBeVisible();
  await getButton(page, "Send comment").scrollIntoViewIfNeeded();
  await captureScreen(page, "case-review");

  await page.goto("/cases");
  await page.getByRole("link", { name: "Rotation flap" }).click();
  await getButton(page, "Ask for a review").click();
  await page
    .getByRole("searchbox", { name: "Search verified Providers" })
    .fill("ma");
  await expect(page.getByRole("button", { name: "Mariam" })).toBeVisible();
  await captureScreen(page, "case-reviewer-picker");
});
