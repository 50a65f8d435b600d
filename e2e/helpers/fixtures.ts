import {
  type BrowserContext,
  type BrowserContextOptions,
  test as baseTest,
  expect,
  type Page,
} from "@playwright/test";
import type { Account } from "./accounts";
import { PREVIEW_ORIGIN, WEB_ORIGIN } from "./servers";
import { type Credentials, createWebStorageState } from "./web-sign-in";

export const PHONE_VIEWPORT = { width: 390, height: 844 };
const WEB_VIEWPORT = { width: 1360, height: 860 };

// Chromium logs these for requests that a test refuses or cuts off on purpose.
const NETWORK_FAILURE_PATTERN =
  /^(Failed to load resource|WebSocket connection to)/;

interface Fixtures {
  /** Console errors that the tests of a file cause on purpose. */
  expectedErrorPattern: RegExp | null;
  /** Opens a page in a browser context of its own. The test fails if the page logs an error. */
  openPage: (url: string, options: BrowserContextOptions) => Promise<Page>;
  /** Opens the phone app, signed in as account unless that is null. */
  openPhone: (
    account: Account | null,
    path?: string,
    options?: BrowserContextOptions
  ) => Promise<Page>;
  /** Opens the web app with a sign-in of its own, unless account is null. */
  openWeb: (
    account: Credentials | null,
    path?: string,
    options?: BrowserContextOptions
  ) => Promise<Page>;
}

function buildSignedInState({ userId, accessToken, refreshToken }: Account) {
  const session = {
    name: "secure/auth_session",
    value: JSON.stringify({ userId, accessToken, refreshToken }),
  };
  return {
    cookies: [],
    origins: [{ origin: PREVIEW_ORIGIN, localStorage: [session] }],
  };
}

export const test = baseTest.extend<Fixtures>({
  expectedErrorPattern: [null, { option: true }],

  async openPage({ browser, expectedErrorPattern }, use) {
    const contexts: BrowserContext[] = [];
    const errorMessages: string[] = [];

    await use(async (url, options) => {
      const context = await browser.newContext({
        locale: "en-GB",
        reducedMotion: "reduce",
        ...options,
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on("pageerror", (error) => errorMessages.push(error.message));
      page.on("console", (message) => {
        if (
          message.type() === "error" &&
          !NETWORK_FAILURE_PATTERN.test(message.text()) &&
          !expectedErrorPattern?.test(message.text())
        ) {
          errorMessages.push(message.text());
        }
      });
      await page.goto(url);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(errorMessages).toEqual([]);
  },

  async openPhone({ openPage }, use) {
    await use((account, path = "/", options = {}) =>
      openPage(path, {
        baseURL: PREVIEW_ORIGIN,
        viewport: PHONE_VIEWPORT,
        storageState: account ? buildSignedInState(account) : undefined,
        ...options,
      })
    );
  },

  async openWeb({ openPage }, use) {
    await use(async (account, path = "/", options = {}) =>
      openPage(path, {
        baseURL: WEB_ORIGIN,
        viewport: WEB_VIEWPORT,
        storageState: account
          ? await createWebStorageState(account)
          : undefined,
        ...options,
      })
    );
  },
});
