import { type ChildProcess, spawn } from "node:child_process";
import { once } from "node:events";
import { mkdir, readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { expect } from "@playwright/test";
import { test as baseTest } from "../helpers/fixtures";
import { API_ORIGIN } from "../helpers/servers";

const DEV_CONFIG_URL = new URL("../../dev/livekit.yaml", import.meta.url);
// These differ from the ports in dev/livekit.yaml, so that the tests can run beside a development server.
const HTTP_PORT = 7890;
const UDP_PORT = 7892;

export const MEDIA_SERVER_ENVIRONMENT = {
  LIVEKIT_URL: `ws://127.0.0.1:${HTTP_PORT}`,
  LIVEKIT_API_KEY: "sutura-dev",
  LIVEKIT_API_SECRET: "development-media-secret-not-for-production",
};

interface MediaServer {
  start(): Promise<void>;
  /** Kills the process, as a crash would. */
  stop(): Promise<void>;
}

async function writeConfig(outputDirectory: string): Promise<string> {
  const configPath = path.join(outputDirectory, "livekit.yaml");
  const config = (await readFile(DEV_CONFIG_URL, "utf8"))
    .replace("port: 7880", `port: ${HTTP_PORT}`)
    .replace("udp_port: 7882", `udp_port: ${UDP_PORT}`)
    .replace("http://127.0.0.1:8000", API_ORIGIN);
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(configPath, config);
  return configPath;
}

function createMediaServer(configPath: string): MediaServer {
  let serverProcess: ChildProcess | undefined;
  return {
    async start() {
      serverProcess = spawn("livekit-server", ["--config", configPath], {
        stdio: "ignore",
      });
      await expect(() => fetch(`http://127.0.0.1:${HTTP_PORT}`)).toPass();
    },
    async stop() {
      if (serverProcess?.kill("SIGKILL")) {
        await once(serverProcess, "exit");
      }
    },
  };
}

export const test = baseTest.extend<{ mediaServer: MediaServer }>({
  mediaServer: [
    // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's dependencies from this pattern.
    async ({}, use, { outputDir }) => {
      const mediaServer = createMediaServer(await writeConfig(outputDir));
      await mediaServer.start();
      await use(mediaServer);
      await mediaServer.stop();
    },
    { auto: true },
  ],
});
