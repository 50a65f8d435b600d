import { defineConfig } from "@playwright/test";
import { WEB_ORIGIN, WEB_SERVERS } from "../helpers/servers";
import baseConfig from "../playwright.config";

// The development entry point of the web app imports the video library, so the release build is measured.
const WEB_COMMAND = "cd apps/web && npm run build && npx vite preview";

export default defineConfig({
  ...baseConfig,
  workers: 1,
  projects: [{ name: "performance" }],
  webServer: WEB_SERVERS.map((server) =>
    server.url === WEB_ORIGIN ? { ...server, command: WEB_COMMAND } : server
  ),
});
