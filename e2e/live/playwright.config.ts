import { spawnSync } from "node:child_process";
import { defineConfig } from "@playwright/test";
import { FAKE_DEVICE_OPTIONS } from "../helpers/live-session";
import { WEB_SERVERS } from "../helpers/servers";
import baseConfig from "../playwright.config";
import { MEDIA_SERVER_ENVIRONMENT } from "./media-server";

if (spawnSync("livekit-server", ["--version"]).error) {
  throw new Error("npm run test:live needs livekit-server on PATH");
}

export default defineConfig({
  ...baseConfig,
  // Each test starts a media server on the same ports.
  workers: 1,
  use: { ...baseConfig.use, launchOptions: FAKE_DEVICE_OPTIONS },
  projects: [{ name: "live" }],
  webServer: WEB_SERVERS.map((server) => ({
    ...server,
    env: { ...server.env, ...MEDIA_SERVER_ENVIRONMENT },
  })),
});
