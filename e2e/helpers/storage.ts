import { createDecipheriv } from "node:crypto";
import { expect, type Page } from "@playwright/test";

const NONCE_SIZE_BYTES = 12;
const TAG_SIZE_BYTES = 16;

async function readUserStore(page: Page, storeName: string): Promise<string> {
  const items: Record<string, string> = await page.evaluate(() => ({
    ...localStorage,
  }));
  const encryptionKey = items["secure/storage_encryption_key"];
  const [, value] =
    Object.entries(items).find(([name]) => name.endsWith(`/${storeName}`)) ??
    [];
  if (!(encryptionKey && value)) {
    return "";
  }
  const sealedData = Buffer.from(value, "base64");
  return createDecipheriv(
    "aes-256-gcm",
    Buffer.from(encryptionKey, "hex"),
    sealedData.subarray(0, NONCE_SIZE_BYTES)
  )
    .update(sealedData.subarray(NONCE_SIZE_BYTES, -TAG_SIZE_BYTES))
    .toString();
}

/** Waits until the phone app has written text to one of its encrypted stores, so that a reload finds it. */
export async function waitUntilSaved(
  page: Page,
  storeName: string,
  text: string
): Promise<void> {
  await expect.poll(() => readUserStore(page, storeName)).toContain(text);
}
