import { fileURLToPath } from "node:url";
import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";
import { PREVIEW_ORIGIN } from "./servers";

const OUTPUT_DIRECTORY = fileURLToPath(
  new URL("../screenshots", import.meta.url)
);
const NARROW_VIEWPORTS = {
  phone: { width: 320, height: 640 },
  web: { width: 768, height: 1024 },
};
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

/** Saves the current screen in light, in dark and at its narrowest width. It also checks accessibility. */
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

  const viewport = page.viewportSize();
  if (viewport) {
    await page.setViewportSize(NARROW_VIEWPORTS[appName]);
    await saveScreenshot(page, `${filePrefix}-narrow`);
    await page.setViewportSize(viewport);
  }
}
