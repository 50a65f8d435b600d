import { gzipSync } from "node:zlib";
import { expect } from "@playwright/test";
import { getButton } from "../helpers/actions";
import { test } from "../helpers/fixtures";

const MAX_SIZE_BYTES = 250_000;
// Strings of the chart and video libraries that survive minification.
const LIBRARY_MARKERS = ["recharts-wrapper", "RTCPeerConnection"];

test("the sign-in page loads under 250 kB of JavaScript, without charts or video", async ({
  openWeb,
}) => {
  const page = await openWeb(null);
  await expect(getButton(page, "Sign in")).toBeVisible();

  const scripts = await page.evaluate(() =>
    Promise.all(
      performance
        .getEntriesByType("resource")
        .filter(({ name }) => name.endsWith(".js"))
        .map(async ({ name }) => (await fetch(name)).text())
    )
  );
  const sizeBytes = scripts.reduce(
    (sum, script) => sum + gzipSync(script).length,
    0
  );
  console.log(`Sign-in: ${scripts.length} scripts, ${sizeBytes} bytes gzipped`);

  expect(sizeBytes).toBeLessThan(MAX_SIZE_BYTES);
  expect(
    LIBRARY_MARKERS.filter((marker) => scripts.join().includes(marker))
  ).toEqual([]);
});
