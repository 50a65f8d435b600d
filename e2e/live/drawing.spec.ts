import { expect } from "@playwright/test";
import { getButton } from "../helpers/actions";
import {
  createOpenSession,
  drawKeptStroke,
  drawStroke,
  getStage,
  getStrokes,
  HOST_NAME,
  joinCall,
  measureStrokeError,
} from "../helpers/live-session";
import { test } from "./media-server";
import { measureDelay, reportDelays } from "./timing";

const STROKE_SAMPLE_COUNT = 11;

test("a stroke from the web app appears on the phone within 1% of its frame position", async ({
  openPhone,
  openWeb,
}) => {
  const { host, invitee, livePath } = await createOpenSession();
  const phonePage = await joinCall(await openPhone(host, livePath));
  const webPage = await joinCall(await openWeb(invitee, livePath));
  await expect(getStage(webPage, HOST_NAME)).toBeVisible();

  await drawKeptStroke(webPage);

  await expect.poll(() => measureStrokeError(phonePage)).toBeLessThan(0.01);
  await expect(getStage(phonePage, "You")).toBeVisible();

  const delaysMs: number[] = [];
  while (delaysMs.length < STROKE_SAMPLE_COUNT) {
    delaysMs.push(
      await measureDelay({
        inputPage: webPage,
        performInput: () => drawStroke(webPage),
        outputPage: phonePage,
        outputSelector: '[aria-label="Drawings"] path',
      })
    );
  }
  reportDelays("Stroke latency", delaysMs);
});

test("a kept stroke reaches a later participant, until the host clears it", async ({
  openPhone,
}) => {
  const { host, invitee, livePath } = await createOpenSession();
  const inviteePage = await joinCall(await openPhone(invitee, livePath));
  await drawKeptStroke(inviteePage);

  const hostPage = await joinCall(await openPhone(host, livePath));
  await expect.poll(() => measureStrokeError(hostPage)).toBeLessThan(0.01);

  await getButton(hostPage, "Clear drawings").click();
  await expect(getStrokes(inviteePage)).toHaveCount(0);
});

test("kept strokes do not return when their author rejoins", async ({
  openPhone,
}) => {
  const { host, invitee, livePath } = await createOpenSession();
  const hostPage = await joinCall(await openPhone(host, livePath));
  const inviteePage = await joinCall(await openPhone(invitee, livePath));
  await expect(getStage(inviteePage, HOST_NAME)).toBeVisible();
  await drawKeptStroke(inviteePage);
  await expect(getStrokes(hostPage)).toHaveCount(1);
  await getButton(hostPage, "Draw").click();

  await inviteePage.reload();
  await expect(getButton(hostPage, "Participants: 1")).toBeVisible();
  await joinCall(inviteePage);

  await expect(getButton(hostPage, "Participants: 2")).toBeVisible();
  await expect(getStage(hostPage, "You")).toBeVisible();
  await expect(getStrokes(hostPage)).toHaveCount(0);
});
