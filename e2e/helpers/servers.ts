import { fileURLToPath } from "node:url";
import type { PlaywrightTestConfig } from "@playwright/test";

const API_PORT = Number(process.env.E2E_BASE_PORT ?? 8100);
const PREVIEW_PORT = API_PORT + 1;
const WEB_PORT = API_PORT + 2;

export const API_ORIGIN = `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_ORIGIN = `http://localhost:${PREVIEW_PORT}`;
export const WEB_ORIGIN = `http://localhost:${WEB_PORT}`;

const SERVER_OPTIONS = {
  cwd: fileURLToPath(new URL("../..", import.meta.url)),
  timeout: 600_000,
  env: {
    API_PORT: String(API_PORT),
    PREVIEW_PORT: String(PREVIEW_PORT),
    WEB_PORT: String(WEB_PORT),
    DEV_SERVER_HOST: "",
    LIVEKIT_URL: "",
    EXPO_PUBLIC_API_URL: API_ORIGIN,
  },
};

/** The dev server on a database of its own, and static builds of the apps. */
export const WEB_SERVERS = [
  {
    ...SERVER_OPTIONS,
    command: "poetry -C apps/server run python -m dev.e2e_server",
    url: `${API_ORIGIN}/api/v1/ready`,
  },
  {
    ...SERVER_OPTIONS,
    command: `npm run build -w @sutura/preview && npx sirv dev/preview/dist --single --quiet --port ${PREVIEW_PORT}`,
    url: PREVIEW_ORIGIN,
  },
  {
    ...SERVER_OPTIONS,
    command: "npm run preview -w @sutura/web",
    url: WEB_ORIGIN,
  },
] satisfies PlaywrightTestConfig["webServer"];
