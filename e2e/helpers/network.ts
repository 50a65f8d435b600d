import type { Page } from "@playwright/test";

/** Leaves matching API requests unanswered, which shows loading states. pathPattern is a glob. */
export async function stallRequests(
  page: Page,
  pathPattern: string
): Promise<void> {
  await page.route(`**/api/v1${pathPattern}`, () => undefined);
}

export async function failRequests(
  page: Page,
  pathPattern: string
): Promise<void> {
  await page.route(`**/api/v1${pathPattern}`, (route) =>
    route.fulfill({
      status: 500,
      json: { code: "internal_error", message: "failed by the test" },
    })
  );
}

/** Cuts off the API only, so that the page can still be reloaded, as an installed app can be restarted. */
export async function abortRequests(
  page: Page,
  pathPattern = "/**"
): Promise<void> {
  await page.route(`**/api/v1${pathPattern}`, (route) => route.abort());
}

export async function restoreRequests(page: Page): Promise<void> {
  await page.unrouteAll({ behavior: "ignoreErrors" });
}
