import {
  expect,
  type LaunchOptions,
  type Locator,
  type Page,
} from "@playwright/test";
import { readData } from "@sutura/api/client";
import {
  SCRIPT_EVENT_TYPE,
  type ScriptChange,
} from "../../packages/live-session/dev/script-event";
import { type Account, createVerifiedProvider } from "./accounts";
import { getButton, getVisibleText } from "./actions";
import { BROWSER_OPTIONS } from "./browser";
import { createSession } from "./sessions";

const CONNECTED_PATTERN = /(Good|Poor) connection/;

export const HOST_NAME = "Amara Phiri";
export const INVITEE_NAME = "Kenji Sato";
/** The scripted mentor has drawn these when a call opens. */
export const SCRIPTED_STROKE_COUNT = 2;

/** A browser with a synthetic camera, microphone and screen, which grants access to them. */
export const FAKE_DEVICE_OPTIONS: LaunchOptions = {
  ...BROWSER_OPTIONS,
  args: [
    // Encoding the default 20 frames per second starves a busy machine.
    "--use-fake-device-for-media-stream=fps=5",
    "--use-fake-ui-for-media-stream",
  ],
};

/** Fractions of the video frame. */
interface FrameBox {
  bottom: number;
  left: number;
  right: number;
  top: number;
}

const STROKE_BOX: FrameBox = {
  left: 0.2,
  top: 0.3,
  right: 0.7,
  bottom: 0.6,
};

/** Creates a session whose join window is open. */
export async function createOpenSession(otherInviteeIds: string[] = []) {
  const host = await createVerifiedProvider(HOST_NAME);
  const invitee = await createVerifiedProvider(INVITEE_NAME);
  const { id } = await createSession(host, {
    title: "Cleft lip repair",
    procedure: "Unilateral cheiloplasty",
    inviteeIds: [invitee.userId, ...otherInviteeIds],
  });
  const params = { path: { session_id: id } };
  return {
    host,
    invitee,
    params,
    livePath: `/sessions/${id}/live`,
    getStatus: async () =>
      (await readData(host.api.GET("/sessions/{session_id}", { params })))
        .status,
  };
}

/** The shortest session lasts 15 minutes, so a changed response stands in for an overrun. */
export async function simulateOverrun(
  page: Page,
  account: Account
): Promise<void> {
  const { items } = await readData(account.api.GET("/sessions/upcoming"));
  await page.route("**/sessions/upcoming*", (route) =>
    route.fulfill({ json: { items: [{ ...items[0], status: "ended" }] } })
  );
}

export async function joinCall(page: Page): Promise<Page> {
  await getButton(page, "Join now").click();
  await expect(getVisibleText(page, CONNECTED_PATTERN)).toBeVisible();
  return page;
}

export async function changeScript(
  page: Page,
  change: ScriptChange
): Promise<void> {
  await page.evaluate(
    ({ type, detail }) =>
      window.dispatchEvent(new CustomEvent(type, { detail })),
    { type: SCRIPT_EVENT_TYPE, detail: change }
  );
}

export async function reloadWithDeniedMicrophone(page: Page): Promise<void> {
  await page.addInitScript(() => {
    const { mediaDevices } = navigator;
    const getUserMedia = mediaDevices.getUserMedia.bind(mediaDevices);
    mediaDevices.getUserMedia = (constraints) =>
      constraints?.audio
        ? Promise.reject(
            new DOMException("Permission denied", "NotAllowedError")
          )
        : getUserMedia(constraints);
  });
  await page.reload();
}

export async function refuseNextJoin(page: Page): Promise<void> {
  await page.route(
    "**/join",
    (route) =>
      route.fulfill({
        status: 503,
        json: { code: "media_server_unavailable" },
      }),
    { times: 1 }
  );
}

export function getStage(page: Page, tileLabel = ""): Locator {
  return page.getByRole("region", { name: `Stage: ${tileLabel}` });
}

export function getDrawingSurface(page: Page): Locator {
  return page.getByRole("img", { name: "Drawings" });
}

export function getStrokes(page: Page): Locator {
  return getDrawingSurface(page).locator("path:last-child");
}

/** Measures where the stage's video element shows its frame, independently of the drawing surface. */
function measureFrame(page: Page) {
  return getStage(page)
    .locator("video")
    .evaluate((video: HTMLVideoElement) => {
      const box = video.getBoundingClientRect();
      const scale = Math.min(
        box.width / video.videoWidth,
        box.height / video.videoHeight
      );
      const width = video.videoWidth * scale;
      const height = video.videoHeight * scale;
      return {
        width,
        height,
        x: box.x + (box.width - width) / 2,
        y: box.y + (box.height - height) / 2,
      };
    });
}

/** Draws the diagonal of STROKE_BOX. */
export async function drawStroke(page: Page): Promise<void> {
  await expect(getDrawingSurface(page)).toBeVisible();
  const { x, y, width, height } = await measureFrame(page);
  const { left, top, right, bottom } = STROKE_BOX;
  await page.mouse.move(x + left * width, y + top * height);
  await page.mouse.down();
  await page.mouse.move(x + right * width, y + bottom * height, { steps: 5 });
  await page.mouse.up();
}

export async function drawKeptStroke(page: Page): Promise<void> {
  await getButton(page, "Draw").click();
  await page.getByRole("button", { name: "Keep" }).click();
  await drawStroke(page);
}

/** Returns the largest distance of the last stroke's edges from STROKE_BOX, as a fraction of the frame. */
export async function measureStrokeError(page: Page): Promise<number> {
  const stroke = await getStrokes(page)
    .last()
    .evaluate((path): FrameBox => path.getBoundingClientRect().toJSON());
  const { x, y, width, height } = await measureFrame(page);
  return Math.max(
    Math.abs((stroke.left - x) / width - STROKE_BOX.left),
    Math.abs((stroke.right - x) / width - STROKE_BOX.right),
    Math.abs((stroke.top - y) / height - STROKE_BOX.top),
    Math.abs((stroke.bottom - y) / height - STROKE_BOX.bottom)
  );
}
