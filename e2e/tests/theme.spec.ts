import { expect, type Page } from "@playwright/test";
import sharp from "sharp";
import { createVerifiedProvider } from "../helpers/accounts";
import { openTab } from "../helpers/actions";
import { test } from "../helpers/fixtures";

// On a scale to 255. A light screen measures over 180.
const MAX_DARK_BRIGHTNESS = 100;

async function measureBrightness(page: Page): Promise<number | undefined> {
  const { channels } = await sharp(await page.screenshot()).stats();
  return channels[1]?.mean;
}

test("acceptance 12: the dark theme covers every screen and survives a restart", async ({
  openPhone,
}) => {
  const account = await createVerifiedProvider("Chikondi Banda");
  const page = await openPhone(account, "/", { colorScheme: "light" });

  await openTab(page, "Menu");
  await page.getByRole("radio", { name: "Dark" }).click();

  await expect
    .poll(() => measureBrightness(page))
    .toBeLessThan(MAX_DARK_BRIGHTNESS);
  for (const path of [
    "/feed",
    "/search",
    "/chats",
    "/calendar",
    "/cases",
    "/verification",
    "/support",
    "/account",
    "/groups/new",
    "/posts/new",
    `/users/${account.userId}`,
    "/profile/edit",
    "/terms",
  ]) {
    await page.goto(path);
    await expect(page.getByRole("heading").first()).toBeVisible();
    expect(await measureBrightness(page), path).toBeLessThan(
      MAX_DARK_BRIGHTNESS
    );
  }
});
