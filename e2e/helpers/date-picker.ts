import type { Page } from "@playwright/test";
import { getButton } from "./actions";

/** Sets the DateField with this label to a yyyy-MM-dd or HH:mm value. */
export async function fillDateField(
  page: Page,
  label: string,
  value: string
): Promise<void> {
  await getButton(page, new RegExp(`^${label}: `)).click();
  const sheet = page.getByRole("dialog", { name: label });
  await sheet.getByLabel(label).fill(value);
  await getButton(sheet, "Done").click();
}
