import { expect } from "@playwright/test";
import { createAccount, getSeededAccount } from "../helpers/accounts";
import { fillField, getButton } from "../helpers/actions";
import { captureLoadedScreen, captureScreen } from "../helpers/capture";
import { test } from "../helpers/fixtures";
import { createGroup } from "../helpers/groups";
import { stallRequests } from "../helpers/network";
import { createSession } from "../helpers/sessions";

function createProvider() {
  return createAccount({ displayName: "Ruth Mwale", verification: "verified" });
}

test("submitting", async ({ openPhone }) => {
  const page = await openPhone(null, "/sign-in");
  await captureLoadedScreen(page, "sign-in", "Welcome back");

  await stallRequests(page, "/auth/login");
  await fillField(page, "Email", "amara@example.com");
  await fillField(page, "Password", "any password");
  await getButton(page, "Sign in").click();
  await captureScreen(page, "sign-in-submitting");
});

test("length limit", async ({ openPhone }) => {
  const page = await openPhone(await createProvider(), "/profile/edit");
  await fillField(page, "Name", "Ruth Mwale ".repeat(8));
  await getButton(page, "Save").click();
  await captureLoadedScreen(page, "profile-edit-invalid", "88 / 80");
});

test("offline", async ({ openPhone }) => {
  const page = await openPhone(await createProvider(), "/posts/new");
  await fillField(page, "Your post", "Which suture for a child’s face?");
  await page.context().setOffline(true);
  await captureLoadedScreen(page, "composer-offline", "You’re offline.");
});

test("invitees", async ({ openPhone }) => {
  const page = await openPhone(
    await getSeededAccount("provider"),
    "/sessions/new"
  );
  await getButton(page, "Invite people").click();
  await page.getByRole("checkbox").first().click();
  await expect(getButton(page, "Done")).toBeVisible();
  await captureScreen(page, "session-invitees");
});

test("editors that are not allowed", async ({ openPhone }) => {
  const [owner, member] = await Promise.all([
    createProvider(),
    createProvider(),
  ]);
  const groupPath = await createGroup(owner, {
    name: "Zomba trainees",
    visibility: "private",
  });
  const session = await createSession(owner, { inviteeIds: [member.userId] });

  const page = await openPhone(member, `${groupPath}/edit`);
  await captureLoadedScreen(
    page,
    "group-edit-not-allowed",
    "For managers only"
  );
  await page.goto(`/sessions/${session.id}/edit`);
  await captureLoadedScreen(
    page,
    "session-edit-not-allowed",
    "For the host only"
  );
});
