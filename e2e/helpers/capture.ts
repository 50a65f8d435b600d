import { fileURLToPath } from "node:url";
import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";
import { getVisibleText } from "./actions";
import { PREVIEW_ORIGIN } from "./servers";

const OUTPUT_DIRECTORY = fileURLToPath(
  new URL("../screenshots", import.meta.url)
);
const NARROW_VIEWPORTS = {
  phone: { width: 320, height: 640 },
  web: { width: 768, height: 1024 },
};
const LARGE_FONT_SCALE = 2;
// Images and sheets fade in over 220 ms, and no event marks the end.
const FADE_DURATION_MS = 350;
const COLOR_RULE_IDS = ["color-contrast", "link-in-text-block"];

async function saveScreenshot(page: Page, fileName: string): Promise<void> {
  await page.waitForTimeout(FADE_DURATION_MS);
  await page.screenshot({
    animations: "disabled",
    path: `${OUTPUT_DIRECTORY}/${fileName}.png`,
  });
}

/** Calls the emulation in dev/preview/font-scale.ts. */
async function setFontScale(page: Page, fontScale: number): Promise<void> {
  await page.evaluate(`setFontScale(${fontScale})`);
}

async function listSeriousViolations(
  page: Page,
  ruleIds?: string[]
): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ iframes: false, resultTypes: ["violations"], runOnly: ruleIds })
    .analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .map(({ id, nodes }) => `${id}: ${nodes[0]?.html.slice(0, 200)}`);
}

/**
 * Saves the current screen in light, in dark and at its narrowest width, and a phone screen also at 200% text size.
 * It also checks accessibility.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const appName = page.url().startsWith(PREVIEW_ORIGIN) ? "phone" : "web";
  const filePrefix = `${appName}/${name}`;

  for (const colorScheme of ["dark", "light"] as const) {
    await page.emulateMedia({ colorScheme });
    await saveScreenshot(page, `${filePrefix}-${colorScheme}`);
    // The themes differ only in colour, so the other rules run once.
    const violations = await listSeriousViolations(
      page,
      colorScheme === "dark" ? COLOR_RULE_IDS : undefined
    );
    expect
      .soft(violations, `accessibility of ${name}-${colorScheme}`)
      .toEqual([]);
  }

  if (appName === "phone") {
    await setFontScale(page, LARGE_FONT_SCALE);
    await saveScreenshot(page, `${filePrefix}-large-text`);
    await setFontScale(page, 1);
  }

  const viewport = page.viewportSize();
  if (viewport) {
    await page.setViewportSize(NARROW_VIEWPORTS[appName]);
    await saveScreenshot(page, `${filePrefix}-narrow`);
    await page.setViewportSize(viewport);
  }
}

/** Captures the screen once it shows expectedText. */
export async function captureLoadedScreen(
  page: Page,
  name: string,
  expectedText: string
): Promise<void> {
  await expect(getVisibleText(page, expectedText).first()).toBeVisible();
  await captureScreen(page, name);
}
