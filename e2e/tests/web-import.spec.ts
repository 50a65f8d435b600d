import { expect } from "@playwright/test";
import { type Account, createVerifiedProvider } from "../helpers/accounts";
import { chooseFiles, getButton } from "../helpers/actions";
import { createCase } from "../helpers/cases";
import { test } from "../helpers/fixtures";
import { chooseLogbook, getCombobox, getTableRows } from "../helpers/logbook";

let owner: Account;

test.beforeEach(async () => {
  owner = await createVerifiedProvider("Amara Phiri");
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
  await createCase(owner);
  const page = await openWeb(owner, "/reports");

  const download = page.waitForEvent("download");
  await getButton(page, "Export").click();
  await page.getByRole("menuitem", { name: "Excel" }).click();
  const exportPath = await (await download).path();
  await page.getByRole("link", { name: "Import" }).click();
  await chooseFiles(page, "Choose a file", exportPath);

  await expect(
    page.getByRole("region", { name: "Already logged" })
  ).toContainText("1");
});
