import { defineConfig } from "@playwright/test";
import { BROWSER_OPTIONS } from "./helpers/browser";
import { WEB_SERVERS } from "./helpers/servers";

export default defineConfig({
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: BROWSER_OPTIONS,
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
  },
  projects: [
    { name: "tests", testDir: "tests" },
    {
      name: "screenshots",
      testDir: "screens",
      testMatch: "*.screens.ts",
      timeout: 240_000,
    },
  ],
  webServer: WEB_SERVERS,
});
