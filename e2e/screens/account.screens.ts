import { expect } from "@playwright/test";
import { createAccount } from "../helpers/accounts";
import { getButton, getVisibleText } from "../helpers/actions";
import { captureLoadedScreen, captureScreen } from "../helpers/capture";
import { test } from "../helpers/fixtures";

test("privacy and security", async ({ openPhone }) => {
  const account = await createAccount({ displayName: "Ruth Mwale" });
  await account.api.POST("/auth/login", {
    body: {
      email: account.email,
      password: account.password,
      deviceName: "Galaxy A15",
    },
  });
  const page = await openPhone(account, "/account");
  await expect(getButton(page, "Change password")).toBeVisible();
  await captureScreen(page, "account");

  await getButton(page, "Change password").click();
  await getButton(page, "Save").click();
  await captureScreen(page, "account-password-invalid");
  await getButton(page, "Back").click();

  await getButton(page, "Signed-in devices").click();
  await captureLoadedScreen(page, "account-devices", "This phone");
  await getButton(page, "Back").click();

  page.once("dialog", (prompt) => prompt.accept());
  await page.getByRole("switch").click();
  await captureScreen(page, "account-lock-on");
  await page.reload();
  await expect(getButton(page, "Unlock")).toBeEnabled();
  await captureScreen(page, "account-locked");
});

test("delete account", async ({ openPhone }) => {
  const page = await openPhone(
    await createAccount({ displayName: "Ruth Mwale" }),
    "/account/delete"
  );
  await expect(getButton(page, "Delete my account")).toBeVisible();
  await captureScreen(page, "account-delete");
});

test("crash", async ({ openPhone }) => {
  const page = await openPhone(
    await createAccount({ displayName: "Ruth Mwale" })
  );
  // The crash is logged, and here that is no failure.
  page.removeAllListeners("console");
  await page.route("**/api/v1/feed", (route) =>
    route.fulfill({ json: { items: [{ id: "malformed" }], nextCursor: null } })
  );
  await page.reload();
  await expect(getButton(page, "Restart")).toBeVisible();
  await captureScreen(page, "account-crash");

  await page.unrouteAll();
  await getButton(page, "Restart").click();
  await expect(getVisibleText(page, "Your feed starts here")).toBeVisible();
});

test("unreadable secure storage", async ({ openPhone }) => {
  const page = await openPhone(null);
  await page.addInitScript(() => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function (key) {
      if (key.startsWith("secure/")) {
        throw new Error(`decrypting ${key} failed`);
      }
      return getItem.call(this, key);
    };
  });
  await page.reload();
  await captureLoadedScreen(
    page,
    "account-storage-error",
    "Nothing has been lost"
  );

  await getButton(page, "Try again").click();
  await captureLoadedScreen(
    page,
    "account-storage-reset",
    "Reset secure storage"
  );
});
