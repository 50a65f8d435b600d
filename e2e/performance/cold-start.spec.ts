import { expect, type Page } from "@playwright/test";
import { getSeededAccount } from "../helpers/accounts";
import { test } from "../helpers/fixtures";
import { API_ORIGIN } from "../helpers/servers";
import { waitUntilSaved } from "../helpers/storage";

const THROUGHPUT_BYTES_PER_SECOND = 400_000 / 8;
const LATENCY_MS = 400;
const IDLE_DURATION_MS = 3000;

interface RequestRecord {
  endTime: number;
  method: string;
  path: string;
  sizeBytes: number;
  startTime: number;
}

/** Throttles only the API, because a phone has the bundle installed. */
async function throttleApi(page: Page): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send("Network.enable");
  await session.send("Network.emulateNetworkConditionsByRule", {
    offline: false,
    matchedNetworkConditions: [
      {
        urlPattern: `*://${new URL(API_ORIGIN).host}/*`,
        latency: LATENCY_MS,
        downloadThroughput: THROUGHPUT_BYTES_PER_SECOND,
        uploadThroughput: THROUGHPUT_BYTES_PER_SECOND,
      },
    ],
  });
}

/** Starts the app and prints its API requests, with times from the end of the bundle's evaluation. */
async function measureStart(page: Page, title: string) {
  const requests: RequestRecord[] = [];
  page.on("requestfinished", async (request) => {
    const { origin, pathname } = new URL(request.url());
    if (origin === API_ORIGIN) {
      const timing = request.timing();
      const sizes = await request.sizes();
      requests.push({
        method: request.method(),
        path: pathname,
        startTime: timing.startTime,
        endTime: timing.startTime + timing.responseEnd,
        sizeBytes: sizes.responseHeadersSize + sizes.responseBodySize,
      });
    }
  });

  await page.goto("/", { waitUntil: "commit" });
  const feedTime = await page
    .waitForFunction(() => (document.querySelector("article") ? Date.now() : 0))
    .then((handle) => handle.jsonValue());
  const startTime = await page.evaluate(
    () => performance.timing.domContentLoadedEventStart
  );
  await expect
    .poll(() => Date.now() - (requests.at(-1)?.endTime ?? feedTime), {
      timeout: 60_000,
    })
    .toBeGreaterThan(IDLE_DURATION_MS);
  page.removeAllListeners("requestfinished");

  const sizeBytes = requests.reduce((sum, item) => sum + item.sizeBytes, 0);
  console.log(
    `${title}: first post at ${feedTime - startTime} ms; ${requests.length} requests, ${sizeBytes} bytes`
  );
  console.table(
    requests.map((request) => ({
      route: `${request.method} ${request.path}`,
      startMs: Math.round(request.startTime - startTime),
      endMs: Math.round(request.endTime - startTime),
      sizeBytes: request.sizeBytes,
    }))
  );
  return requests;
}

test("the phone app requests the feed once for each start", async ({
  openPhone,
}) => {
  // A static file gives the page its origin without starting the app.
  const page = await openPhone(
    await getSeededAccount("provider"),
    "/metadata.json"
  );
  await throttleApi(page);

  for (const title of ["Without a cache", "With a cache"]) {
    const requests = await measureStart(page, title);
    expect(requests.filter(({ path }) => path.endsWith("/feed"))).toHaveLength(
      1
    );
    await waitUntilSaved(page, "query-cache", "/feed");
  }
});
