import { expect, type Locator, type Page } from "@playwright/test";
import { chooseFiles, getButton } from "./actions";

export function getCombobox(page: Page, name: string): Locator {
  return page.getByRole("combobox", { name, exact: true });
}

export function getTableRows(page: Page, tableName: string): Locator {
  return page
    .getByRole("table", { name: tableName, exact: true })
    .locator("tbody tr");
}

export async function chooseLogbook(
  page: Page,
  lines: string[]
): Promise<void> {
  await chooseFiles(page, "Choose a file", {
    name: "logbook.csv",
    mimeType: "text/csv",
    buffer: Buffer.from(lines.join("\n")),
  });
}

export async function saveWebCase(page: Page): Promise<void> {
  await getButton(page, "Save case").click();
  await expect(page.getByText("Case saved.")).toBeVisible();
}
