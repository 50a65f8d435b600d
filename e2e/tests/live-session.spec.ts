import { expect } from "@playwright/test";
import { getButton, getVisibleText } from "../helpers/actions";
import { test } from "../helpers/fixtures";
import {
  changeScript,
  createOpenSession,
  drawKeptStroke,
  drawStroke,
  FAKE_DEVICE_OPTIONS,
  getStage,
  getStrokes,
  joinCall,
  measureStrokeError,
  refuseNextJoin,
  reloadWithDeniedMicrophone,
} from "../helpers/live-session";
import { getTimeAfter } from "../helpers/sessions";

// The scripted mentor has drawn these when a call opens.
const SCRIPTED_STROKE_COUNT = 2;

test.use({ launchOptions: FAKE_DEVICE_OPTIONS });

test("the host runs a call from the pre-join check to its end", async ({
  openPhone,
}) => {
  const { host, livePath, getStatus } = await createOpenSession();
  const page = await openPhone(host, livePath);

  await test.step("retries while the media server is unavailable", async () => {
    await refuseNextJoin(page);
    await getButton(page, "Mute").click();
    await getButton(page, "Join now").click();
    await expect(
      getVisibleText(page, "Live video is unavailable")
    ).toBeVisible();
    await getButton(page, "Retry").click();
    await expect(getStage(page, "Grace Banda")).toBeVisible();
    expect(await getStatus()).toBe("live");
  });

  await test.step("joins muted, as chosen in the check", async () => {
    await getButton(page, "Participants: 4").click();
    await expect(page.getByRole("dialog")).toContainText("You · Host · Muted");
    await getButton(page, "Close").click();
  });

  await test.step("flips the camera and turns it off", async () => {
    await getButton(page, "Pin You").click();
    await getButton(page, "Flip to back camera").click();
    await expect(getButton(page, "Flip to front camera")).toBeVisible();
    await expect(getStage(page, "You").locator("video")).toBeVisible();
    await getButton(page, "Turn camera off").click();
    await expect(getStage(page, "You").locator("video")).toBeHidden();
  });

  await test.step("ends the session by leaving", async () => {
    await getButton(page, "Leave").click();
    await getButton(page, "End for everyone").click();
    await expect(getStage(page)).toBeHidden();
    await expect.poll(getStatus).toBe("ended");
  });
});

test("a denied microphone joins muted, with a notice", async ({
  openPhone,
}) => {
  const { invitee, livePath } = await createOpenSession();
  const page = await openPhone(invitee, livePath);
  await reloadWithDeniedMicrophone(page);

  await joinCall(page);

  await expect(getVisibleText(page, "Microphone access is off")).toBeVisible();
  await expect(getButton(page, "Unmute")).toBeVisible();
});

test("a poor connection offers audio only", async ({ openPhone }) => {
  const { invitee, livePath } = await createOpenSession();
  const page = await joinCall(await openPhone(invitee, livePath));
  await changeScript(page, { status: "poor" });

  await getButton(page, "Audio only").click();

  await expect(page.locator("video")).toHaveCount(0);
});

test("a participant draws on the stage video", async ({ openPhone }) => {
  const { invitee, livePath } = await createOpenSession();
  const page = await joinCall(await openPhone(invitee, livePath));

  await test.step("a stroke fades unless it is kept", async () => {
    await drawKeptStroke(page);
    await getButton(page, "Keep drawings: on").click();
    await Promise.all([
      drawStroke(page),
      expect(getStrokes(page)).toHaveCount(SCRIPTED_STROKE_COUNT + 2),
    ]);
    await expect(getStrokes(page)).toHaveCount(SCRIPTED_STROKE_COUNT + 1);
  });

  await test.step("it keeps its frame position in landscape", async () => {
    await page.setViewportSize({ width: 844, height: 390 });
    await expect(getVisibleText(page, "Flip")).toBeHidden();
    await expect.poll(() => measureStrokeError(page)).toBeLessThan(0.01);
  });

  await test.step("an invitee clears only their own strokes", async () => {
    await getButton(page, "Clear drawings").click();
    await expect(getStrokes(page)).toHaveCount(SCRIPTED_STROKE_COUNT);
  });
});

test("the host joins from a laptop", async ({ openWeb }) => {
  const { host, getStatus } = await createOpenSession();
  const page = await openWeb(host, "/sessions");
  await page.getByRole("link", { name: "Join Cleft lip repair" }).click();
  await joinCall(page);

  await test.step("clears everyone's strokes", async () => {
    await expect(getStrokes(page)).toHaveCount(SCRIPTED_STROKE_COUNT);
    await getButton(page, "Clear drawings").click();
    await expect(getStrokes(page)).toHaveCount(0);
  });

  await test.step("draws on a shared screen", async () => {
    await getButton(page, "Share screen").click();
    await expect(getStage(page, "Your screen")).toBeVisible();
    await drawKeptStroke(page);
    await expect.poll(() => measureStrokeError(page)).toBeLessThan(0.01);
  });

  await test.step("ends the session by leaving", async () => {
    await getButton(page, "Leave").click();
    await getButton(page, "End for everyone").click();
    await expect(getVisibleText(page, "No upcoming sessions")).toBeVisible();
    expect(await getStatus()).toBe("ended");
  });
});

test("an invitee accepts a later session in the web app", async ({
  openWeb,
}) => {
  const { host, invitee, params } = await createOpenSession();
  await host.api.PATCH("/sessions/{session_id}", {
    params,
    body: { startAt: getTimeAfter(120) },
  });
  const page = await openWeb(invitee, "/sessions");

  await getButton(page, "Accept Cleft lip repair").click();

  await expect(getVisibleText(page, "Join opens")).toBeVisible();
});

test("a call counts as activity for the web app's idle timeout", async ({
  openWeb,
}) => {
  const { invitee, livePath } = await createOpenSession();
  const page = await openWeb(invitee, "/sessions");
  await expect(getVisibleText(page, "Cleft lip repair")).toBeVisible();
  await page.clock.install();
  await page.goto(livePath);
  await joinCall(page);

  for (let minute = 0; minute < 20; minute++) {
    await page.clock.fastForward("01:00");
  }

  await expect(page.locator("header")).toContainText("20:");
});
