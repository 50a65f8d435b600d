import { expect, type Page } from "@playwright/test";
import { getButton, getVisibleText } from "../helpers/actions";
import { createOpenSession, joinCall } from "../helpers/live-session";
import { test } from "./media-server";
import { expectAudioAndVideo, joinObservedCall } from "./webrtc";

const REMOVED_TITLE = "You’re no longer in this session";
const ENDED_TITLE = "This session has ended";
const UNAVAILABLE_MESSAGE = "Live video is unavailable";

// The SDK logs an error, with its room as context, when the server closes a connection.
test.use({ expectedErrorPattern: /\{room: / });

/** Joins on page, and returns a second page whose "Join now" reuses that token instead of asking the API. */
async function joinAndCopyToken(page: Page): Promise<Page> {
  const joinResponse = page.waitForResponse("**/join");
  await joinCall(page);
  const json = await (await joinResponse).json();
  const secondPage = await page.context().newPage();
  await secondPage.route("**/join", (route) => route.fulfill({ json }));
  await secondPage.goto(page.url());
  await expect(getButton(secondPage, "Join now")).toBeVisible();
  return secondPage;
}

test("an uninvited participant who reconnects with their token is removed again", async ({
  openPhone,
}) => {
  const { host, invitee, livePath, params } = await createOpenSession();
  await joinCall(await openPhone(host, livePath));
  const page = await openPhone(invitee, livePath);
  const secondPage = await joinAndCopyToken(page);
  await host.api.PATCH("/sessions/{session_id}", {
    params,
    body: { inviteeIds: [] },
  });
  await expect(getVisibleText(page, REMOVED_TITLE)).toBeVisible();

  await getButton(secondPage, "Join now").click();

  await expect(getVisibleText(secondPage, REMOVED_TITLE)).toBeVisible();
});

test("a token is refused after cancellation", async ({ openPhone }) => {
  const { host, invitee, livePath, params } = await createOpenSession();
  const page = await openPhone(invitee, livePath);
  const secondPage = await joinAndCopyToken(page);
  await host.api.POST("/sessions/{session_id}/cancel", { params });
  await expect(getVisibleText(page, ENDED_TITLE)).toBeVisible();

  await getButton(secondPage, "Join now").click();

  await expect(getVisibleText(secondPage, UNAVAILABLE_MESSAGE)).toBeVisible();
});

test("the host's Leave ends the call for everyone", async ({ openPhone }) => {
  const { host, invitee, livePath } = await createOpenSession();
  const hostPage = await joinCall(await openPhone(host, livePath));
  const inviteePage = await joinCall(await openPhone(invitee, livePath));

  await getButton(hostPage, "Leave").click();
  await getButton(hostPage, "End for everyone").click();

  await expect(getVisibleText(inviteePage, ENDED_TITLE)).toBeVisible();
});

test("joining on a second device stops the call on the first", async ({
  openPhone,
  openWeb,
}) => {
  const { host, livePath } = await createOpenSession();
  const phonePage = await joinCall(await openPhone(host, livePath));

  await joinCall(await openWeb(host, livePath));

  await expect(
    getVisibleText(phonePage, "You joined on another device")
  ).toBeVisible();
});

test("a call resumes after the media server restarts", async ({
  openPhone,
  mediaServer,
}) => {
  const { host, invitee, livePath, getStatus } = await createOpenSession();
  const hostPage = await joinObservedCall(await openPhone(host, livePath));
  const inviteePage = await joinObservedCall(
    await openPhone(invitee, livePath)
  );
  await expectAudioAndVideo([hostPage, inviteePage]);

  await mediaServer.stop();
  await expect(getVisibleText(hostPage, "Reconnecting")).toBeVisible();
  await mediaServer.start();

  await expectAudioAndVideo([hostPage, inviteePage]);
  await expect(getVisibleText(hostPage, "Reconnecting")).toBeHidden();
  expect(await getStatus()).toBe("live");
});

test("an unreachable media server leaves the session scheduled until Retry succeeds", async ({
  openPhone,
  mediaServer,
}) => {
  const { host, livePath, getStatus } = await createOpenSession();
  const page = await openPhone(host, livePath);
  await mediaServer.stop();

  await getButton(page, "Join now").click();
  await expect(getVisibleText(page, UNAVAILABLE_MESSAGE)).toBeVisible();
  expect(await getStatus()).toBe("scheduled");

  await mediaServer.start();
  await getButton(page, "Retry").click();
  await expect(getVisibleText(page, "Good connection")).toBeVisible();
});
