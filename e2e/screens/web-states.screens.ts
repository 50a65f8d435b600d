import { expect, type Page } from "@playwright/test";
import { createAccount } from "../helpers/accounts";
import { getButton } from "../helpers/actions";
import { captureScreen } from "../helpers/capture";
import { test } from "../helpers/fixtures";
import { failRequests, stallRequests } from "../helpers/network";

// No request for this id reaches the server, so no such row has to exist.
const ID = "00000000-0000-4000-8000-000000000000";

const WEB_PATHS = {
  overview: "/",
  cases: "/cases",
  report: "/reports",
  reviews: "/reviews",
  sessions: "/sessions",
  live: `/sessions/${ID}/live`,
  verifications: "/staff/verifications",
  "staff-reports": "/staff/reports",
  support: "/staff/support",
  members: "/staff/members",
  organizations: "/staff/organizations",
  "legal-holds": "/staff/legal-holds",
  "audit-log": "/staff/audit-log",
};

const PROVIDER = {
  displayName: "Ruth Mwale",
  verification: "verified",
} as const;

/** Opens path with every request intercepted, except those that sign the user in. */
async function openIntercepted(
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

async function captureLoadingAndError(
  page: Page,
  name: string,
  path: string
): Promise<void> {
  await openIntercepted(page, path, stallRequests);
  await expect(page.getByRole("progressbar").first()).toBeVisible();
  await captureScreen(page, `states/${name}-loading`);

  await openIntercepted(page, path, failRequests);
  await expect(getButton(page, "Retry").first()).toBeVisible();
  await captureScreen(page, `states/${name}-error`);
}

for (const [name, path] of Object.entries(WEB_PATHS)) {
  test(`web ${name} without data`, async ({ openWeb }) => {
    const isStaff = path.startsWith("/staff");
    const account = await createAccount({ ...PROVIDER, isStaff });
    const page = await openWeb(account, "about:blank");
    await captureLoadingAndError(page, name, path);
  });
}
