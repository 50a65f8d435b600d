import type { FileChooser, Locator, Page } from "@playwright/test";

export function getButton(
  scope: Page | Locator,
  name: string | RegExp
): Locator {
  return scope.getByRole("button", { name, exact: true });
}

export function getHeading(scope: Page | Locator, name: string): Locator {
  return scope.getByRole("heading", { name, exact: true });
}

/** Screens lower in the stack stay in the document, hidden. */
export function getVisibleText(
  scope: Page | Locator,
  text: string | RegExp
): Locator {
  return scope.getByText(text).filter({ visible: true });
}

export async function fillField(
  scope: Page | Locator,
  name: string,
  value: string
): Promise<void> {
  await scope.getByRole("textbox", { name, exact: true }).fill(value);
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole("tab", { name }).click();
}

/** Presses a button that opens the file chooser, and answers the chooser. */
export async function chooseFiles(
  page: Page,
  buttonName: string,
  files: Parameters<FileChooser["setFiles"]>[0]
): Promise<void> {
  const fileChooser = page.waitForEvent("filechooser");
  await getButton(page, buttonName).click();
  await (await fileChooser).setFiles(files);
}
