import type { Page } from "@playwright/test";

interface DelayOptions {
  inputPage: Page;
  outputPage: Page;
  outputSelector: string;
  performInput: () => Promise<void>;
}

/** Returns the milliseconds from the input's pointerdown until one more element matches outputSelector. */
export async function measureDelay({
  inputPage,
  performInput,
  outputPage,
  outputSelector,
}: DelayOptions): Promise<number> {
  const input = await inputPage.evaluateHandle(() => ({
    timeMs: new Promise<number>((resolve) =>
      window.addEventListener("pointerdown", () => resolve(Date.now()), {
        capture: true,
        once: true,
      })
    ),
  }));
  const output = await outputPage.evaluateHandle(
    (selector) => ({
      timeMs: new Promise<number>((resolve) => {
        const initialCount = document.querySelectorAll(selector).length;
        new MutationObserver((_mutations, observer) => {
          if (document.querySelectorAll(selector).length > initialCount) {
            observer.disconnect();
            resolve(Date.now());
          }
        }).observe(document.body, { childList: true, subtree: true });
      }),
    }),
    outputSelector
  );

  await performInput();
  return (
    (await output.evaluate(({ timeMs }) => timeMs)) -
    (await input.evaluate(({ timeMs }) => timeMs))
  );
}

/** Timings depend on the machine's load, so they are printed and never asserted. */
export function reportDelays(label: string, delaysMs: number[]): void {
  const sortedMs = delaysMs.toSorted((a, b) => a - b);
  const medianMs = sortedMs[Math.floor(sortedMs.length / 2)];
  process.stdout.write(
    `${label}: median ${medianMs} ms of [${sortedMs.join(", ")}]\n`
  );
}
