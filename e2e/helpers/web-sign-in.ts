import { mkdir, rmdir } from "node:fs/promises";
import path from "node:path";
import { expect, request, test } from "@playwright/test";
import { type Account, readMailedCode } from "./accounts";
import { WEB_ORIGIN } from "./servers";

const LOGIN_URL = `${WEB_ORIGIN}/api/v1/auth/browser/login`;

export type Credentials = Pick<Account, "email" | "password">;

/** Creating a directory is atomic, so it serves as a lock between worker processes. */
async function runExclusively(lockName: string, task: () => Promise<void>) {
  const { outputDir } = test.info().project;
  const lockPath = path.join(outputDir, `${lockName}.lock`);
  await mkdir(outputDir, { recursive: true });
  await expect(() => mkdir(lockPath)).toPass();
  try {
    await task();
  } finally {
    await rmdir(lockPath);
  }
}

/** Signs in as the web app does, and returns the storage state that holds the refresh cookie. */
export async function createWebStorageState({ email, password }: Credentials) {
  const client = await request.newContext();

  // A staff sign-in replaces the account's previous code, so only one may be in progress.
  await runExclusively(email, async () => {
    let response = await client.post(LOGIN_URL, { data: { email, password } });
    if ((await response.json()).code === "code_required") {
      const code = await readMailedCode(email);
      response = await client.post(LOGIN_URL, {
        data: { email, password, code },
      });
    }
    await expect(response).toBeOK();
  });

  const storageState = await client.storageState();
  await client.dispose();
  return storageState;
}
