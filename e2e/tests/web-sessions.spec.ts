import { expect } from "@playwright/test";
import { getButton, getVisibleText } from "../helpers/actions";
import { test } from "../helpers/fixtures";
import {
  createOpenSession,
  drawKeptStroke,
  FAKE_DEVICE_OPTIONS,
  getStage,
  getStrokes,
  joinCall,
  measureStrokeError,
  SCRIPTED_STROKE_COUNT,
  simulateOverrun,
} from "../helpers/live-session";
import { getTimeAfter } from "../helpers/sessions";

test.use({ launchOptions: FAKE_DEVICE_OPTIONS });

test("the host clears everyone's strokes", async ({ openWeb }) => {
  const { host, livePath } = await createOpenSession();
  const page = await joinCall(await openWeb(host, livePath));
  await expect(getStrokes(page)).toHaveCount(SCRIPTED_STROKE_COUNT);

  await getButton(page, "Clear drawings").click();

  await expect(getStrokes(page)).toHaveCount(0);
});

test("a participant draws on a shared screen", async ({ openWeb }) => {
  const { invitee, livePath } = await createOpenSession();
  const page = await joinCall(await openWeb(invitee, livePath));
  await getButton(page, "Share screen").click();
  // The scripted mentor's strokes would hold the stage for another 15 s.
  await getButton(page, "Pin Your screen").click();
  await expect(getStage(page, "Your screen")).toBeVisible();

  await drawKeptStroke(page);

  await expect.poll(() => measureStrokeError(page)).toBeLessThan(0.01);
});

test("the host ends the session from the web app", async ({ openWeb }) => {
  const { host, getStatus } = await createOpenSession();
  const page = await openWeb(host, "/sessions");
  await page.getByRole("link", { name: "Join Cleft lip repair" }).click();
  await joinCall(page);

  await getButton(page, "Leave").click();
  await getButton(page, "End for everyone").click();

  await expect(getVisibleText(page, "No upcoming sessions")).toBeVisible();
  expect(await getStatus()).toBe("ended");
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

test("the web app offers to rejoin a call that runs over", async ({
  openWeb,
}) => {
  const { invitee } = await createOpenSession();
  const page = await openWeb(invitee, "about:blank");
  await simulateOverrun(page, invitee);

  await page.goto("/sessions");

  await expect(
    page.getByRole("link", { name: "Rejoin Cleft lip repair" })
  ).toBeVisible();
});
