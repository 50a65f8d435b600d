import type { Page } from "@playwright/test";

const offlinePages = new WeakSet<Page>();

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

/** Reloads the page with the API and the socket cut off, until restoreRequests. */
export async function restartOffline(page: Page): Promise<void> {
  offlinePages.add(page);
  await abortRequests(page);
  await page.routeWebSocket("**/api/v1/ws", (socket) =>
    offlinePages.has(page) ? socket.close() : socket.connectToServer()
  );
  await page.reload();
}

export async function restoreRequests(page: Page): Promise<void> {
  offlinePages.delete(page);
  await page.unrouteAll({ behavior: "ignoreErrors" });
}

/** Opens path with every request intercepted, except those that sign the user in. */
export async function openIntercepted(
  page: Page,
  path: string,
  interceptRequests: typeof stallRequests
): Promise<void> {
  await interceptRequests(page, "/**");
  await page.route("**/api/v1/{me,health,auth/**}", (route) =>
    route.continue()
  );
  await page.goto(path);
}
