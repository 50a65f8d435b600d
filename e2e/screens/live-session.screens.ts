import { expect } from "@playwright/test";
import { createVerifiedProvider } from "../helpers/accounts";
import { getButton } from "../helpers/actions";
import { captureLoadedScreen, captureScreen } from "../helpers/capture";
import { PHONE_VIEWPORT, test } from "../helpers/fixtures";
import {
  changeScript,
  createOpenSession,
  drawKeptStroke,
  FAKE_DEVICE_OPTIONS,
  getStrokes,
  joinCall,
  refuseNextJoin,
  reloadWithDeniedMicrophone,
} from "../helpers/live-session";
import { getTimeAfter } from "../helpers/sessions";

test.use({ launchOptions: FAKE_DEVICE_OPTIONS });

test("live session", async ({ openPhone }) => {
  const { host, livePath } = await createOpenSession();
  const page = await openPhone(host, livePath);
  await expect(page.locator("video")).toBeVisible();
  await captureScreen(page, "live-pre-join");

  await getButton(page, "Turn camera off").click();
  await joinCall(page);
  await expect(getStrokes(page)).toHaveCount(2);
  await captureScreen(page, "live-call");

  await getButton(page, "Participants: 4").click();
  await captureScreen(page, "live-participants");
  await getButton(page, "Close").click();
  await getButton(page, "Audio options").click();
  await captureScreen(page, "live-audio");
  await getButton(page, "Close").click();

  await changeScript(page, { remoteParticipantCount: 15 });
  await drawKeptStroke(page);
  await captureScreen(page, "live-drawing");
  await page.setViewportSize({ width: 844, height: 390 });
  await captureScreen(page, "live-phone-landscape");
  await page.setViewportSize(PHONE_VIEWPORT);

  await changeScript(page, { status: "poor" });
  await captureScreen(page, "live-poor-connection");
  await getButton(page, "Audio only").click();
  await captureScreen(page, "live-audio-only");
  await changeScript(page, { status: "reconnecting" });
  await captureScreen(page, "live-reconnecting");

  await getButton(page, "Leave").click();
  await captureScreen(page, "live-end-confirmation");
  await getButton(page, "Stay").click();
  await changeScript(page, { stopReason: "replaced" });
  await captureScreen(page, "live-stopped");
});

test("live session without a microphone", async ({ openPhone }) => {
  const { invitee, livePath } = await createOpenSession();
  const page = await openPhone(invitee, livePath);
  await reloadWithDeniedMicrophone(page);
  await refuseNextJoin(page);
  await getButton(page, "Turn camera off").click();
  await getButton(page, "Join now").click();
  await expect(getButton(page, "Retry")).toBeVisible();
  await captureScreen(page, "live-pre-join-failed");

  await getButton(page, "Retry").click();
  await expect(getButton(page, "Leave")).toBeVisible();
  await changeScript(page, { remoteParticipantCount: 0 });
  await captureScreen(page, "live-alone");
});

test("live session near its end", async ({ openPhone }) => {
  const { host, livePath } = await createOpenSession();
  const page = await openPhone(host, livePath);
  await page.clock.setFixedTime(getTimeAfter(55));
  await joinCall(page);
  await captureLoadedScreen(page, "live-ending", "Nobody new can join");
});

test("pre-join check with a blocked invitee", async ({
  openPhone,
  openWeb,
}) => {
  const blockedUser = await createVerifiedProvider("Noah Jensen");
  const { invitee, livePath } = await createOpenSession([blockedUser.userId]);
  await invitee.api.PUT("/users/{user_id}/block", {
    params: { path: { user_id: blockedUser.userId } },
  });

  for (const openApp of [openPhone, openWeb]) {
    await captureLoadedScreen(
      await openApp(invitee, livePath),
      "live-pre-join-blocked",
      "Someone you’ve blocked"
    );
  }
});
