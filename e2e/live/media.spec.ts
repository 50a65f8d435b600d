import { expect } from "@playwright/test";
import { createAccount } from "../helpers/accounts";
import { getButton } from "../helpers/actions";
import {
  createOpenSession,
  getStage,
  HOST_NAME,
  INVITEE_NAME,
  joinCall,
} from "../helpers/live-session";
import { test } from "./media-server";
import { measureDelay, reportDelays } from "./timing";
import {
  expectAudioAndVideo,
  expectReceived,
  joinObservedCall,
  listIceServerUrls,
} from "./webrtc";

const JOIN_SAMPLE_COUNT = 5;

test("acceptance 9: two invitees hear and see each other, and muting works", async ({
  openPhone,
}) => {
  const colleague = await createAccount({ displayName: "Inês Costa" });
  const { invitee, livePath } = await createOpenSession([colleague.userId]);
  const speakerPage = await joinObservedCall(
    await openPhone(invitee, livePath)
  );
  const listenerPage = await joinObservedCall(
    await openPhone(colleague, livePath)
  );
  await expectAudioAndVideo([speakerPage, listenerPage]);

  await getButton(speakerPage, "Mute").click();
  await expectReceived(listenerPage, "totalAudioEnergy").toBeCloseTo(0, 7);

  await getButton(speakerPage, "Unmute").click();
  await expectAudioAndVideo([listenerPage]);
});

test("joining shows the first remote frame", async ({ openPhone }) => {
  const { host, invitee, livePath } = await createOpenSession();
  const hostPage = await joinCall(await openPhone(host, livePath));
  const page = await openPhone(invitee, livePath);
  const delaysMs: number[] = [];

  while (delaysMs.length < JOIN_SAMPLE_COUNT) {
    await expect(page.locator("video")).toBeVisible();
    delaysMs.push(
      await measureDelay({
        inputPage: page,
        performInput: () => getButton(page, "Join now").click(),
        outputPage: page,
        // The drawing surface appears once a decoded frame has given the video its size.
        outputSelector: `[aria-label="Stage: ${HOST_NAME}"] [aria-label="Drawings"]`,
      })
    );
    // LiveKit logs an error on the host's page if the invitee leaves while the host subscribes to their tracks.
    await expect(
      getStage(hostPage, INVITEE_NAME).getByRole("img", { name: "Drawings" })
    ).toBeVisible();
    await page.reload();
    await expect(getStage(hostPage, "You")).toBeVisible();
  }

  reportDelays("Time to the first remote frame", delaysMs);
});

test("clients receive no third party's STUN address", async ({ openPhone }) => {
  const { host, livePath } = await createOpenSession();

  const page = await joinObservedCall(await openPhone(host, livePath));

  expect(new Set(await listIceServerUrls(page))).toEqual(
    new Set(["stun:127.0.0.1:3478"])
  );
});

test("the others follow a camera that is turned off, turned on and flipped", async ({
  openPhone,
}) => {
  const { host, invitee, livePath } = await createOpenSession();
  const senderPage = await joinCall(await openPhone(host, livePath));
  const viewerPage = await joinObservedCall(await openPhone(invitee, livePath));
  await expectAudioAndVideo([viewerPage]);

  await getButton(senderPage, "Turn camera off").click();
  await expect(getStage(viewerPage, "You")).toBeVisible();
  await getButton(senderPage, "Turn camera on").click();
  await getButton(senderPage, "Flip to back camera").click();

  await expectAudioAndVideo([viewerPage]);
  await expect(getStage(viewerPage, HOST_NAME)).toBeVisible();
});

test("audio only stops the incoming video", async ({ openPhone }) => {
  const { host, invitee, livePath } = await createOpenSession();
  await joinCall(await openPhone(host, livePath));
  const page = await joinObservedCall(await openPhone(invitee, livePath));
  await expectAudioAndVideo([page]);

  await getButton(page, "Audio options").click();
  await page.getByRole("switch", { name: "Audio only" }).click();

  await expectReceived(page, "framesDecoded").toBe(0);
  await expectReceived(page, "totalAudioEnergy").toBeGreaterThan(0);
});

test("a screen shared from the web app takes the phone's stage", async ({
  openPhone,
  openWeb,
}) => {
  const { host, invitee, livePath } = await createOpenSession();
  const phonePage = await joinObservedCall(await openPhone(host, livePath));
  const webPage = await openWeb(invitee, livePath);
  await getButton(webPage, "Turn camera off").click();
  await joinCall(webPage);

  await getButton(webPage, "Share screen").click();

  await expect(getStage(phonePage, `${INVITEE_NAME}’s screen`)).toBeVisible();
  await expectAudioAndVideo([phonePage]);
});
