import { expect, type Page } from "@playwright/test";
import { createAccount } from "../helpers/accounts";
import { getButton } from "../helpers/actions";
import { captureLoadedScreen, captureScreen } from "../helpers/capture";
import { test } from "../helpers/fixtures";
import { searchByName } from "../helpers/groups";
import {
  abortRequests,
  failRequests,
  openIntercepted,
  stallRequests,
} from "../helpers/network";

// No row has this id.
const ID = "00000000-0000-4000-8000-000000000000";

const PHONE_PATHS = {
  feed: "/feed",
  post: `/posts/${ID}`,
  profile: `/users/${ID}`,
  following: `/users/${ID}/following`,
  notifications: "/notifications",
  groups: "/groups",
  group: `/groups/${ID}`,
  "group-members": `/groups/${ID}/members`,
  "group-join-requests": `/groups/${ID}/join-requests`,
  organization: `/organizations/${ID}`,
  mentors: "/mentors",
  chats: "/chats",
  chat: `/chats/${ID}`,
  "chat-details": `/chats/${ID}/details`,
  calendar: "/calendar",
  "calendar-event": `/calendar/events/${ID}`,
  session: `/sessions/${ID}`,
  live: `/sessions/${ID}/live`,
  cases: "/cases",
  case: `/cases/${ID}`,
  "case-reviews": "/reviews",
  verification: "/verification",
  support: "/support",
  "support-ticket": `/support/${ID}`,
  "blocked-users": "/blocked-users",
  devices: "/account/devices",
  "inaccessible-content": "/account/inaccessible-content",
};

const EDITOR_PATHS = {
  "post-edit": `/posts/${ID}/edit`,
  "group-edit": `/groups/${ID}/edit`,
  "session-edit": `/sessions/${ID}/edit`,
  "case-edit": `/cases/${ID}/edit`,
};

const PROVIDER = {
  displayName: "Ruth Mwale",
  verification: "verified",
} as const;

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

for (const [name, path] of Object.entries(PHONE_PATHS)) {
  test(`${name} without data`, async ({ openPhone }) => {
    const page = await openPhone(await createAccount(PROVIDER), "about:blank");
    await captureLoadingAndError(page, name, path);

    await abortRequests(page);
    await getButton(page, "Retry").first().click();
    await captureLoadedScreen(page, `states/${name}-offline`, "You’re offline");
  });
}

test("editors without data", async ({ openPhone }) => {
  const page = await openPhone(await createAccount(PROVIDER), "about:blank");
  for (const [name, path] of Object.entries(EDITOR_PATHS)) {
    await openIntercepted(page, path, stallRequests);
    await expect(page.getByRole("progressbar").first()).toBeVisible();
    await captureScreen(page, `states/${name}-loading`);
  }
});

test("records that do not exist", async ({ openPhone }) => {
  const page = await openPhone(await createAccount(PROVIDER), "about:blank");
  for (const name of ["profile", "group", "chat", "session", "case"] as const) {
    await page.goto(PHONE_PATHS[name]);
    await captureLoadedScreen(
      page,
      `states/${name}-not-found`,
      "This isn’t available"
    );
  }
});

test("search without data", async ({ openPhone }) => {
  const page = await openPhone(await createAccount(PROVIDER), "/search");
  await searchByName(page, "Users", "m");
  await captureScreen(page, "states/search-too-short");

  await stallRequests(page, "/search/*");
  await searchByName(page, "Users", "mar");
  await expect(page.getByRole("progressbar")).toBeVisible();
  await captureScreen(page, "states/search-loading");

  await failRequests(page, "/search/*");
  await searchByName(page, "Groups", "car");
  await captureLoadedScreen(page, "states/search-error", "This didn’t load");

  await abortRequests(page);
  await getButton(page, "Retry").click();
  await captureLoadedScreen(page, "states/search-offline", "You’re offline");
});
