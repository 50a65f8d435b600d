import { expect } from "@playwright/test";
import { getSeededCredentials } from "../../dev/logins";
import {
  createStaffAccount,
  createVerifiedProvider,
} from "../helpers/accounts";
import { getButton, getHeading } from "../helpers/actions";
import { captureScreen } from "../helpers/capture";
import { test } from "../helpers/fixtures";
import { getCombobox } from "../helpers/logbook";
import {
  abortRequests,
  failRequests,
  openIntercepted,
  stallRequests,
} from "../helpers/network";

// No request for this id finds a row.
const ID = "00000000-0000-4000-8000-000000000000";

const PATHS = {
  overview: "/",
  cases: "/cases",
  case: `/cases?caseId=${ID}`,
  import: "/import",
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

function createViewer(path: string) {
  return path.startsWith("/staff")
    ? createStaffAccount()
    : createVerifiedProvider("Ruth Mwale");
}

for (const [name, path] of Object.entries(PATHS)) {
  test(`web ${name} without data`, async ({ openWeb }) => {
    const page = await openWeb(await createViewer(path), "about:blank");

    await openIntercepted(page, path, stallRequests);
    await expect(page.getByRole("progressbar").first()).toBeVisible();
    await captureScreen(page, `states/${name}-loading`);

    await openIntercepted(page, path, failRequests);
    await expect(getButton(page, "Retry").first()).toBeVisible();
    await captureScreen(page, `states/${name}-error`);

    await abortRequests(page);
    await getButton(page, "Retry").first().click();
    await expect(page.getByText("We can’t reach Sutura").first()).toBeVisible();
    await captureScreen(page, `states/${name}-offline`);
  });
}

for (const name of ["case", "live"] as const) {
  test(`web ${name} not found`, async ({ openWeb }) => {
    const page = await openWeb(await createViewer(PATHS[name]), PATHS[name]);
    await expect(getHeading(page, "This isn’t available")).toBeVisible();
    await captureScreen(page, `states/${name}-not-found`);
  });
}

for (const name of ["cases", "report", "reviews"] as const) {
  test(`web ${name} empty`, async ({ openWeb }) => {
    const page = await openWeb(await createViewer(PATHS[name]), PATHS[name]);
    await expect(page.getByRole("heading", { level: 2 })).toBeVisible();
    await captureScreen(page, `states/${name}-empty`);
  });
}

test("web pages offline with loaded content", async ({ openWeb }) => {
  const page = await openWeb(getSeededCredentials("provider"));
  await expect(page.getByText("Cases by month")).toBeVisible();
  await abortRequests(page);
  await page.context().setOffline(true);
  await captureScreen(page, "states/overview-offline-loaded");

  await getButton(page, "New case").click();
  await captureScreen(page, "states/case-editor-offline");
});

test("web case editor while saving", async ({ openWeb }) => {
  const page = await openWeb(await createViewer(PATHS.cases), PATHS.cases);
  await getButton(page, "Log your first case").click();
  await getCombobox(page, "Procedure").fill("Second-look laparotomy");
  await getButton(page, "Cancel").click();
  await captureScreen(page, "states/case-editor-discard");

  await getButton(page, "Keep editing").click();
  await stallRequests(page, "/cases");
  await getButton(page, "Save case").click();
  await captureScreen(page, "states/case-editor-submitting");
});
