import { expect, type Page } from "@playwright/test";
import { joinCall } from "../helpers/live-session";

// Chromium's synthetic microphone beeps at least once in this time.
const SAMPLE_DURATION_MS = 1500;
const MEDIA_TIMEOUT_MS = 45_000;

declare global {
  interface Window {
    peerConnections: RTCPeerConnection[];
  }
}

/** Joins the call, and keeps the peer connections that the page creates for inspection. */
export async function joinObservedCall(page: Page): Promise<Page> {
  await page.evaluate(() => {
    window.peerConnections = [];
    window.RTCPeerConnection = new Proxy(RTCPeerConnection, {
      construct(PeerConnection, [configuration]) {
        const connection = new PeerConnection(configuration);
        window.peerConnections.push(connection);
        return connection;
      },
    });
  });
  return joinCall(page);
}

type Counter = "framesDecoded" | "totalAudioEnergy";

function readCounter(page: Page, counter: Counter): Promise<number> {
  return page.evaluate(async (counterName) => {
    const reports = await Promise.all(
      window.peerConnections
        .filter(({ connectionState }) => connectionState === "connected")
        .map((connection) => connection.getStats())
    );
    return reports
      .flatMap((report) => [...report.values()])
      .filter(({ type }) => type === "inbound-rtp")
      .reduce((total, stats) => total + (stats[counterName] ?? 0), 0);
  }, counter);
}

/** Polls how much a counter of the received media grows in SAMPLE_DURATION_MS. */
export function expectReceived(page: Page, counter: Counter) {
  return expect.poll(
    async () => {
      const initialValue = await readCounter(page, counter);
      await page.waitForTimeout(SAMPLE_DURATION_MS);
      return (await readCounter(page, counter)) - initialValue;
    },
    { message: counter, timeout: MEDIA_TIMEOUT_MS }
  );
}

export async function expectAudioAndVideo(pages: Page[]): Promise<void> {
  await Promise.all(
    pages.flatMap((page) => [
      expectReceived(page, "framesDecoded").toBeGreaterThan(0),
      expectReceived(page, "totalAudioEnergy").toBeGreaterThan(0.001),
    ])
  );
}

export function listIceServerUrls(page: Page): Promise<string[]> {
  return page.evaluate(() =>
    window.peerConnections
      .flatMap((connection) => connection.getConfiguration().iceServers ?? [])
      .flatMap(({ urls }) => urls)
  );
}
