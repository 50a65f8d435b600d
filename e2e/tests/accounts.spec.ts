import { expect } from "@playwright/test";
import { createAccount, readMailedCode } from "../helpers/accounts";
import {
  fillField,
  getButton,
  getVisibleText,
  openTab,
} from "../helpers/actions";
import { test } from "../helpers/fixtures";
import { createPost } from "../helpers/posts";
import {
  chooseRole,
  confirmRegistration,
  finishProfileSetup,
  signInOnPhone,
  startRegistration,
} from "../helpers/registration";

test("a new user reaches the feed through registration", async ({
  openPhone,
}) => {
  const page = await openPhone(null);

  await confirmRegistration(page, await startRegistration(page));
  await chooseRole(page, "Supporter");
  await finishProfileSetup(page, "Chikondi Banda");

  await expect(
    page.getByRole("heading", { name: "Your feed starts here" })
  ).toBeVisible();
});

test("onboarding resumes after a restart", async ({ openPhone }) => {
  const page = await openPhone(null);
  await confirmRegistration(page, await startRegistration(page));
  await chooseRole(page, "Supporter");
  await expect(getButton(page, "Finish")).toBeVisible();

  await page.goto("/");

  await expect(
    page.getByRole("heading", { name: "Introduce yourself" })
  ).toBeVisible();
});

test("a password reset signs the user in", async ({ openPhone }) => {
  const { email } = await createAccount({ displayName: "Chikondi Banda" });
  const page = await openPhone(null, "/sign-in");

  await fillField(page, "Email", email);
  await getButton(page, "Forgot password?").click();
  await getButton(page, "Send code").click();
  await fillField(page, "New password", "a brand new password");
  await fillField(page, "6-digit code", await readMailedCode(email));
  await getButton(page, "Save and sign in").click();

  await expect(page.getByRole("tab", { name: "Feed" })).toBeVisible();
});

test("an expired access token is refreshed silently", async ({ openPhone }) => {
  const account = await createAccount({ displayName: "Chikondi Banda" });

  const page = await openPhone({ ...account, accessToken: "expired" });

  await expect(
    page.getByRole("heading", { name: "Your feed starts here" })
  ).toBeVisible();
});

test("a revoked sign-in returns to Welcome", async ({ openPhone }) => {
  const account = await createAccount({ displayName: "Chikondi Banda" });
  await account.api.POST("/auth/logout", {
    body: { refreshToken: account.refreshToken },
  });

  const page = await openPhone(account);

  await expect(getButton(page, "Create account")).toBeVisible();
});

test("the next user of a phone sees nothing of the previous one", async ({
  openPhone,
}) => {
  const firstAccount = await createAccount({ displayName: "First User" });
  const secondAccount = await createAccount({ displayName: "Second User" });
  await createPost(firstAccount, "A post of the first user");
  const page = await openPhone(firstAccount, "/posts/new");
  await fillField(page, "Your post", "A draft of the first user");
  await getButton(page, "Back").click();
  await openTab(page, "Menu");
  await getButton(page, "Sign out").click();
  await expect(
    getVisibleText(page, "1 unsent item on this phone will be deleted.")
  ).toBeVisible();
  await getButton(page.getByRole("dialog"), "Sign out").click();

  await signInOnPhone(page, secondAccount);

  await expect(
    page.getByRole("heading", { name: "Your feed starts here" })
  ).toBeVisible();
  await getButton(page, "Write a post").click();
  await expect(page.getByRole("textbox", { name: "Your post" })).toBeEmpty();
});
