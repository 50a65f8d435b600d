import { existsSync } from "node:fs";
import path from "node:path";
import type { LaunchOptions } from "@playwright/test";

const executablePath =
  process.env.CHROMIUM_PATH ??
  process.env.PATH?.split(path.delimiter)
    .map((directory) => path.join(directory, "chromium"))
    .find(existsSync);

export const BROWSER_OPTIONS: LaunchOptions = executablePath
  ? { executablePath }
  : { channel: "chrome" };
