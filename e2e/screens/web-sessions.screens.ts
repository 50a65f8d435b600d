import { expect } from "@playwright/test";
import { getSeededCredentials } from "../../dev/logins";
import { createAccount } from "../helpers/accounts";
import { getButton, getVisibleText } from "../helpers/actions";
import { captureScreen } from "../helpers/capture";
import { test } from "../helpers/fixtures";
import {
  changeScript,
  createOpenSession,
  drawKeptStroke,
  FAKE_DEVICE_OPTIONS,
  joinCall,
  reloadWithDeniedMicrophone,
} from "../helpers/live-session";

test.use({ launchOptions: FAKE_DEVICE_OPTIONS });

test("web sessions", async ({ openWeb }) => {
  const page = await openWeb(getSeededCredentials("provider"), "/sessions");
  await expect(
    page.getByRole("list", { name: "Upcoming sessions" })
  ).toBeVisible();
  await captureScreen(page, "sessions");
});

test("empty web sessions", async ({ openWeb }) => {
  const page = await openWeb(
    await createAccount({ displayName: "Ruth Mwale" }),
    "/sessions"
  );
  await expect(getVisibleText(page, "No upcoming sessions")).toBeVisible();
  await captureScreen(page, "sessions-empty");
});

test("web call without a microphone", async ({ openWeb }) => {
  const { invitee, livePath } = await createOpenSession();
  const page = await openWeb(invitee, livePath);
  await reloadWithDeniedMicrophone(page);
  await expect(page.getByRole("alert")).toBeVisible();
  await captureScreen(page, "live-microphone-denied");
});

test("web call", async ({ openWeb }) => {
  const { invitee, livePath } = await createOpenSession();
  const page = await openWeb(invitee, livePath);
  await expect(page.locator("video")).toBeVisible();
  await captureScreen(page, "live-pre-join");

  await joinCall(page);
  await drawKeptStroke(page);
  await captureScreen(page, "live-call");
  await getButton(page, "Participants: 4").click();
  await captureScreen(page, "live-participants");
  await getButton(page, "Close").click();

  await changeScript(page, {
    status: "reconnecting",
    remoteParticipantCount: 15,
  });
  await captureScreen(page, "live-reconnecting");
  await changeScript(page, { stopReason: "ended" });
  await captureScreen(page, "live-stopped");
});
