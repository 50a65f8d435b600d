import { expect, type Page } from "@playwright/test";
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
  SCRIPTED_STROKE_COUNT,
  simulateOverrun,
} from "../helpers/live-session";

test.use({ launchOptions: FAKE_DEVICE_OPTIONS });

test("joining can be retried while the media server is unavailable", async ({
  openPhone,
}) => {
  const { host, livePath } = await createOpenSession();
  const page = await openPhone(host, livePath);
  await refuseNextJoin(page);
  await getButton(page, "Join now").click();
  await expect(getVisibleText(page, "Live video is unavailable")).toBeVisible();

  await getButton(page, "Retry").click();

  await expect(getStage(page, "Grace Banda")).toBeVisible();
});

test("muting in the pre-join check joins muted", async ({ openPhone }) => {
  const { host, livePath } = await createOpenSession();
  const page = await openPhone(host, livePath);

  await getButton(page, "Mute").click();
  await joinCall(page);

  await getButton(page, "Participants: 4").click();
  await expect(page.getByRole("dialog")).toContainText("You · Host · Muted");
});

test("flipping the camera keeps the video on", async ({ openPhone }) => {
  const { invitee, livePath } = await createOpenSession();
  const page = await joinCall(await openPhone(invitee, livePath));
  await getButton(page, "Pin You").click();

  await getButton(page, "Flip to back camera").click();

  await expect(getButton(page, "Flip to front camera")).toBeVisible();
  await expect(getStage(page, "You").locator("video")).toBeVisible();
});

test("turning the camera off removes the video", async ({ openPhone }) => {
  const { invitee, livePath } = await createOpenSession();
  const page = await joinCall(await openPhone(invitee, livePath));
  await getButton(page, "Pin You").click();
  await expect(getStage(page, "You").locator("video")).toBeVisible();

  await getButton(page, "Turn camera off").click();

  await expect(getStage(page, "You").locator("video")).toBeHidden();
});

test("the host ends the session by leaving", async ({ openPhone }) => {
  const { host, livePath, getStatus } = await createOpenSession();
  const page = await joinCall(await openPhone(host, livePath));

  await getButton(page, "Leave").click();
  await getButton(page, "End for everyone").click();

  await expect(getStage(page)).toBeHidden();
  await expect.poll(getStatus).toBe("ended");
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

test.describe("after an invitee draws a kept stroke", () => {
  let page: Page;

  test.beforeEach(async ({ openPhone }) => {
    const { invitee, livePath } = await createOpenSession();
    page = await joinCall(await openPhone(invitee, livePath));
    await drawKeptStroke(page);
    await expect(getStrokes(page)).toHaveCount(SCRIPTED_STROKE_COUNT + 1);
  });

  test("only a stroke that is not kept fades", async () => {
    await getButton(page, "Keep drawings: on").click();

    await Promise.all([
      drawStroke(page),
      expect(getStrokes(page)).toHaveCount(SCRIPTED_STROKE_COUNT + 2),
    ]);

    await expect(getStrokes(page)).toHaveCount(SCRIPTED_STROKE_COUNT + 1);
  });

  test("it keeps its frame position in landscape", async () => {
    await page.setViewportSize({ width: 844, height: 390 });

    await expect(getVisibleText(page, "Flip")).toBeHidden();
    await expect.poll(() => measureStrokeError(page)).toBeLessThan(0.01);
  });

  test("clearing removes only their own strokes", async () => {
    await getButton(page, "Clear drawings").click();

    await expect(getStrokes(page)).toHaveCount(SCRIPTED_STROKE_COUNT);
  });
});

test("the feed offers to join a call that runs over", async ({ openPhone }) => {
  const { invitee } = await createOpenSession();
  const page = await openPhone(invitee, "about:blank");
  await simulateOverrun(page, invitee);

  await page.goto("/");

  await expect(getButton(page, "Join Cleft lip repair")).toBeVisible();
});
