import { expect, type Page } from "@playwright/test";
import { type Account, createVerifiedProvider } from "../helpers/accounts";
import { chooseFiles, getButton } from "../helpers/actions";
import { PROCEDURE } from "../helpers/cases";
import { createPhoto } from "../helpers/files";
import { test } from "../helpers/fixtures";
import { getCombobox } from "../helpers/logbook";
import { stallRequests } from "../helpers/network";

let owner: Account;
let page: Page;

test.beforeEach(async ({ openWeb }) => {
  owner = await createVerifiedProvider("Amara Phiri");
  page = await openWeb(owner, "/cases");
  await getButton(page, "New case").click();
});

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
